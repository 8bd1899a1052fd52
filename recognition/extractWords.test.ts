import fc from 'fast-check';
import {loadDictionary} from '../dictionary/loadDictionary';
import {extractWords} from './extractWords';

const dictionary = loadDictionary();

describe('extractWords', () => {
  it.each([
    [
      'keeps reading order',
      'The quick brown fox',
      ['the', 'quick', 'brown', 'fox'],
    ],
    ['drops duplicates in any case', 'Exit EXIT exit only', ['exit', 'only']],
    ['straightens a curly apostrophe', 'six o’clock', ['six', "o'clock"]],
    [
      'strips outer quotes',
      '“vexed,” ‘the curate’s’ boys’',
      ['vexed', 'the', "curate's", 'boys'],
    ],
    [
      'splits at dashes',
      'paused—aghast--then–left',
      ['paused', 'aghast', 'then', 'left'],
    ],
    [
      'splits at slashes and dot leaders',
      'Soup/salad.....$12.50 (2)',
      ['soup', 'salad'],
    ],
    ['splits at a no-break space', 'foie\u00a0gras', ['foie', 'gras']],
    ['keeps inner hyphens', '-mother-in-law-', ['mother-in-law']],
    [
      'unifies Unicode hyphens',
      'well\u2010known well\u2011known',
      ['well-known'],
    ],
    ['removes a soft hyphen', 'lan\u00adguid', ['languid']],
    ['removes a zero-width non-joiner', 'shelf\u200cful', ['shelfful']],
    [
      'removes invisible characters beside a hyphen',
      'well\u00ad-known well-\u200bknown',
      ['well-known'],
    ],
    ['expands a ligature', 'tri\ufb02e', ['trifle']],
    [
      'keeps accents, composed or not',
      'saut\u00e9 saute\u0301',
      ['saut\u00e9'],
    ],
    [
      'strips footnote marks',
      'Verus* father,‡ piety² edict¹⁴',
      ['verus', 'father', 'piety', 'edict'],
    ],
    ['counts only letters', `I a 1984 B12 mp3 ${'x'.repeat(31)}`, ['mp3']],
    ['keeps a misread digit', '0nly', ['0nly']],
    ['keeps 30 letters', `${'x'.repeat(29)}-y`, [`${'x'.repeat(29)}-y`]],
    ['finds nothing in punctuation and digits', ' \n... 42 -- ', []],
  ])('%s', (_, text, expectedWords) => {
    expect(extractWords(text, dictionary)).toEqual(expectedWords);
  });

  describe('at a line-end hyphen', () => {
    it.each([
      [
        'joins the halves of a headword',
        'her coun-\ntenance fell',
        ['her', 'countenance', 'fell'],
      ],
      ['joins the halves of an inflection', 'fre-\nquented', ['frequented']],
      ['joins the halves of a possessive', 'cur-\nate’s', ["curate's"]],
      [
        'joins inside an unlisted compound',
        'half-for-\ngotten',
        ['half-forgotten'],
      ],
      ['joins at a Unicode hyphen', 'coun\u2010\ntenance', ['countenance']],
      [
        'ignores whitespace around the break',
        'coun- \r\n  tenance',
        ['countenance'],
      ],
      ['prefers the joined spelling', 'to re-\ncover', ['to', 'recover']],
      [
        'keeps the hyphen of a listed compound',
        'add one-\nhalf cup',
        ['add', 'one-half', 'cup'],
      ],
      [
        'splits halves that make no word',
        'purple-\nteapot',
        ['purple', 'teapot'],
      ],
      [
        'splits halves that make only a derivation',
        'un-\nelected',
        ['un', 'elected'],
      ],
      ['always joins at a soft hyphen', 'Lune\u00ad\ndale', ['lunedale']],
      ['does not join at a dash', 'to--\nday', ['to', 'day']],
      [
        'keeps a first half on the last line',
        'crossed him-',
        ['crossed', 'him'],
      ],
    ])('%s', (_, text, expectedWords) => {
      expect(extractWords(text, dictionary)).toEqual(expectedWords);
    });
  });

  describe('on any string', () => {
    const anyText = fc.string({
      unit: fc.oneof(
        fc.string({unit: 'binary', maxLength: 2}),
        fc.string(),
        fc.constantFrom('-\n', '\u00ad\n', '’', 'É', '\ufb03', 'Countenance'),
      ),
    });
    const assertForAnyText = assertWords =>
      fc.assert(
        fc.property(anyText, text =>
          assertWords(extractWords(text, dictionary)),
        ),
        {seed: 1, numRuns: 500},
      );

    it('returns unique words', () => {
      assertForAnyText(words => {
        expect(words).toEqual([...new Set(words)]);
      });
    });

    it('returns lowercase words', () => {
      assertForAnyText(words => {
        expect(words).toEqual(words.map(word => word.toLowerCase()));
      });
    });

    it('returns words of 2 to 30 letters', () => {
      assertForAnyText(words => {
        words.forEach(word =>
          expect(word).toMatch(/^\P{L}*(?:\p{L}\P{L}*){2,30}$/u),
        );
      });
    });
  });
});
