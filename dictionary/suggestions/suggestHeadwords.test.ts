import {loadDictionary} from '../loadDictionary';

const {suggestHeadwords} = loadDictionary();

it.each([
  ['transposition', 'recieve', 'receive'],
  ['wrong vowel', 'definately', 'definitely'],
  ['single for double letters', 'acomodate', 'accommodate'],
  ['misspelled form', 'stoped', 'stop'],
  ['rn for m', 'rnodern', 'modern'],
  ['m for rn', 'govemment', 'government'],
  ['li for h', 'tlie', 'the'],
  ['li for h twice', 'wliicli', 'which'],
  ['0 for o', '0nly', 'only'],
  ['1 for l', 'he1p', 'help'],
])('%s: suggests for %s first %s', (_mistake, word, expectedHeadword) => {
  expect(suggestHeadwords(word)[0]).toBe(expectedHeadword);
});

it('returns the three likeliest headwords', () => {
  expect(suggestHeadwords('teh')).toEqual(['the', 'ten', 'tea']);
});

it('ignores outer punctuation', () => {
  expect(suggestHeadwords('“recieve,”')[0]).toBe('receive');
});

it('suggests no offensive word', () => {
  expect(suggestHeadwords('shiit')).not.toContain('shit');
});

it.each(['', '42', 'zzqxzzqx'])('returns nothing for "%s"', word => {
  expect(suggestHeadwords(word)).toEqual([]);
});
