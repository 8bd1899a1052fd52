import {loadDictionary} from '../loadDictionary';

const {searchByPrefix} = loadDictionary();

it.each([
  ['a rare exact match before common words', 'wen', ['wen', 'went']],
  ['common words first', 'hous', ['house']],
  ['an inflected exact match', 'runs', ['runs']],
  ['a form whose headword does not match', 'runn', ['running', 'runner']],
  ['phrases', 'give u', ['give up']],
  ['an inflected phrase', 'gave up', ['gave up']],
  [
    'matches whatever the case, accents and spaces',
    ' CAFÉ',
    ['cafe', 'cafeteria'],
  ],
  ['a headword that its accent distinguishes', 'Rosé,', ['rosé']],
  ['a headword that ends with punctuation', 'a.m.', ['a.m.']],
  ['an offensive word typed in full', 'fuck', ['fuck']],
])('lists %s', (_behavior, prefix, expectedWords) => {
  expect(searchByPrefix(prefix).slice(0, expectedWords.length)).toEqual(
    expectedWords,
  );
});

it.each([
  ['a form beside its headword', 'run', 'running'],
  ['a second form of one headword', 'carri', 'carries'],
  ['an offensive word', 'fuc', 'fuck'],
])('omits %s', (_behavior, prefix, omittedWord) => {
  expect(searchByPrefix(prefix)).not.toContain(omittedWord);
});

it.each(['“laconic”', 'laconic,', '‘laconic’', '(laconic.)'])(
  'ignores the outer punctuation of %s',
  prefix => {
    expect(searchByPrefix(prefix)).toEqual([
      'laconic',
      'laconically',
      'laconicism',
    ]);
  },
);

it('returns 30 words for one letter', () => {
  expect(searchByPrefix('s')).toHaveLength(30);
});

it.each(['', '  ', '“”', 'zzqx'])('returns nothing for "%s"', prefix => {
  expect(searchByPrefix(prefix)).toEqual([]);
});
