import fc from 'fast-check';
import {getCharacterCenter, layOutLines} from './__fixtures__/layOutLines';
import {
  dictionary,
  getSentenceText,
  getWords,
  readRows,
} from './__fixtures__/readRows';
import {extractWords} from './extractWords';
import {findPhrases} from './findPhrases';
import {findSentence} from './findSentence';
import {readPage} from './readPage';

const ROWS_OF_40_WORDS = [
  'anvil badger cobbler dagger easel ferret goblet heron ingot jackal',
  'kestrel ladle mallet nutmeg otter parsnip quiver radish sickle thimble',
  'urchin vellum walrus yeoman zephyr acorn bobbin chisel dormouse ember',
  'falcon gimlet hassock ibex juniper kiln lichen minnow nettle osprey',
];
const FORTY_WORDS = ROWS_OF_40_WORDS.join(' ').split(' ');
const insertThirdRow = row => [
  ...ROWS_OF_40_WORDS.slice(0, 2),
  row,
  ...ROWS_OF_40_WORDS.slice(2),
];

describe('readPage', () => {
  it('gives each word one chip, with the span of its first occurrence', () => {
    expect(readRows(['The dog saw', 'the dog'])).toEqual({
      text: 'The dog saw the dog',
      chips: [
        {word: 'the', isRare: false, span: {start: 0, end: 3}},
        {word: 'dog', isRare: false, span: {start: 4, end: 7}},
        {word: 'saw', isRare: false, span: {start: 8, end: 11}},
      ],
      tappedWord: null,
    });
  });

  it('returns an empty page for lines without words', () => {
    expect(readPage([{words: []}], {x: 0, y: 0}, dictionary, Infinity)).toEqual(
      {
        text: '',
        chips: [],
        tappedWord: null,
      },
    );
  });

  it('marks rare words', () => {
    const {chips} = readRows(['He was famished and tired']);

    expect(getWords(chips.filter(chip => chip.isRare))).toEqual(['famished']);
  });

  it.each([
    ['omits a bare price', 'Saffron risotto        17', 'Saffron risotto'],
    [
      'keeps a number that no gap sets apart',
      'Saffron Hill 17',
      'Saffron Hill 17',
    ],
  ])('%s in the sentence', (_, row, expectedText) => {
    expect(getSentenceText(readRows([row]), 'saffron')).toBe(expectedText);
  });

  describe('over 40 words', () => {
    it.each([
      ['the most common words', 'the house was good'],
      ['fragments of two or three letters', 'the ae qx vrr and'],
      ['unknown words at the ends of a line', 'ntenance and afraic'],
    ])('drops %s and keeps reading order', (_, row) => {
      expect(getWords(readRows(insertThirdRow(row)).chips)).toEqual(
        FORTY_WORDS,
      );
    });

    it('drops the words of an illegible line, however rare', () => {
      const rows = [
        'neath ih aa uot bier rvr.',
        ...ROWS_OF_40_WORDS,
        'The end.',
      ];

      expect(getWords(readRows(rows).chips)).toEqual(FORTY_WORDS);
    });

    it.each([
      ['a misread word inside a line', 'was famisheq and', 'famisheq'],
      ['a derivation at the end of a line', 'the unelected', 'unelected'],
    ])('keeps %s', (_, row, expectedWord) => {
      expect(getWords(readRows(insertThirdRow(row)).chips)).toContain(
        expectedWord,
      );
    });

    it('keeps the tapped word, however common', () => {
      const {chips} = readRows(
        insertThirdRow('of the house'),
        getCharacterCenter(2, 0),
      );

      expect(getWords(chips)).toContain('of');
    });

    it('drops the later of equally common words', () => {
      const uniformDictionary = {
        ...dictionary,
        getWordFrequency: () => ({score: 50, isRare: false}),
      };
      const lines = layOutLines([...ROWS_OF_40_WORDS, 'pelican quince']);

      expect(
        getWords(readPage(lines, null, uniformDictionary, Infinity).chips),
      ).toEqual(FORTY_WORDS);
    });
  });

  describe('on any recognizer output', () => {
    const coordinate = fc.nat(600);
    const anyWord = fc.record({
      text: fc.oneof(
        fc.string({unit: 'binary', maxLength: 4}),
        fc.string(),
        fc.constantFrom(...FORTY_WORDS),
        fc.constantFrom(
          'coun-',
          'tenance',
          'lan\u00ad',
          '\u00ad',
          'End.',
          '$12',
          '...',
        ),
      ),
      box: fc.record({
        x: coordinate,
        y: coordinate,
        width: fc.nat(200),
        height: fc.nat(60),
      }),
    });
    const anyLines = fc.array(fc.record({words: fc.array(anyWord)}), {
      maxLength: 30,
      size: 'max',
    });
    const assertForAnyPage = assertPage =>
      fc.assert(
        fc.property(
          anyLines,
          fc.record({x: coordinate, y: coordinate}),
          (lines, tapPoint) =>
            assertPage(readPage(lines, tapPoint, dictionary, Infinity)),
        ),
        {seed: 1, numRuns: 200},
      );

    it('returns at most 40 chips', () => {
      assertForAnyPage(({chips}) => {
        expect(chips.length).toBeLessThanOrEqual(40);
      });
    });

    it('returns no word twice', () => {
      assertForAnyPage(({chips}) => {
        expect(getWords(chips)).toEqual([...new Set(getWords(chips))]);
      });
    });

    it('has a chip for the tapped word', () => {
      assertForAnyPage(({chips, tappedWord}) => {
        fc.pre(chips.length > 0);
        expect(getWords(chips)).toContain(tappedWord);
      });
    });

    it('gives each chip the span of its word', () => {
      assertForAnyPage(({text, chips}) => {
        const spannedWords = chips.flatMap(({span}) =>
          extractWords(text.slice(span.start, span.end), dictionary),
        );
        expect(spannedWords).toEqual(getWords(chips));
      });
    });

    it('gives chips whose sentence and phrases can be searched', () => {
      assertForAnyPage(({text, chips}) => {
        expect(() =>
          chips
            .flatMap(chip => findSentence(text, chip.span) ?? [])
            .map(sentence => findPhrases(sentence, dictionary)),
        ).not.toThrow();
      });
    });
  });
});
