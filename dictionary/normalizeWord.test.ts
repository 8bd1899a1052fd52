import {normalizeWord, removeAccents} from './normalizeWord';

describe('normalizeWord', () => {
  it.each([
    ['lowercases', 'POLISH', 'polish'],
    ['trims', '  fox\n', 'fox'],
    ['collapses spaces', 'give \u00a0 up', 'give up'],
    ['composes accents', 'saute\u0301', 'saut\u00e9'],
    ['straightens apostrophes', 'o’clock', "o'clock"],
    ['unifies hyphens', 'one\u2011half', 'one-half'],
    ['removes soft hyphens', 'lan\u00adguid', 'languid'],
    ['expands typographic ligatures', 'triﬂe', 'trifle'],
    ['replaces the long s', 'ſhall', 'shall'],
    ['expands æ', 'Cæsar', 'caesar'],
    ['expands œ', 'MANŒUVRE', 'manoeuvre'],
  ])('%s', (_rule, text, expectedWord) => {
    expect(normalizeWord(text)).toBe(expectedWord);
  });
});

describe('removeAccents', () => {
  it.each([
    ['crème brûlée', 'creme brulee'],
    ['jalapen\u0303o', 'jalapeno'],
    ['smørrebrød', 'smorrebrod'],
    ['kiełbasa', 'kielbasa'],
    ['rakı', 'raki'],
    ['weißwurst', 'weisswurst'],
    ['đậu', 'dau'],
    ['fox', 'fox'],
  ])('turns %s into %s', (text, expectedText) => {
    expect(removeAccents(text)).toBe(expectedText);
  });
});
