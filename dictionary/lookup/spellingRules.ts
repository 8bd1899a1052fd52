/** A pattern and its replacement, as `String.replace` takes them. */
export type SpellingRule = [pattern: RegExp, replacement: string];

/** Returns the result of each rule that matches `word`, in the order of `rules`. */
export const applySpellingRules = (
  word: string,
  rules: SpellingRule[],
): string[] =>
  rules
    .map(rule => word.replace(rule[0], rule[1]))
    .filter(spelling => spelling !== word);

export const INFLECTION_SUFFIX_RULES: SpellingRule[] = [
  [/(...)ie[sd]$/, '$1y'],
  [/(..(?:[sxz]|[cs]h))es$/, '$1'],
  [/(..[^s'])s$/, '$1'],
  [/(...)(?:ed|ing)$/, '$1e'],
  [/(....)(?:ed|ing)$/, '$1'],
  [/([^aeiou][aeiou])([^aeiou])\2(?:ed|ing)$/, '$1$2'],
  [/(...)ily$/, '$1y'],
  [/(....)ly$/, '$1'],
];

export const PUNCTUATION_RULES: SpellingRule[] = [
  [/^["'“«([.…]+|["'”»)\].…,;:!?*]+$/g, ''],
  [/^([a-z]{2,5}|[a-z](?:\.[a-z])+)$/, '$1.'],
];

export const CLITIC_RULES: SpellingRule[] = [
  [/(.)'(?:s|d|ll|re|ve|m)$/, '$1'],
  [/(.)n't$/, '$1'],
];

export const WORD_SEPARATOR_RULES: SpellingRule[] = [
  [/\b[ -]\b/g, ''],
  [/\b-\b/g, ' '],
  [/ /g, '-'],
];

export const BRITISH_SPELLING_RULES: SpellingRule[] = [
  [/([aeiou].*[bcdghilmnprtv])our/, '$1or'],
  [/(...[iy])s(e[drs]?|ers|ing|ingly|ations?|able)$/, '$1z$2'],
  [/(..[bght])re(s?)$/, '$1er$2'],
  [/(fen|ten|cen)ce(s?|less)$/, '$1se$2'],
  [/(..[aeiou])ll(ed|ing|ers?|ous|ously)$/, '$1l$2'],
  [/[ao]e([dmost].)/, 'e$1'],
  [/exion(s?)$/, 'ection$1'],
];

export const ARCHAIC_ENDING_RULES: SpellingRule[] = [
  [/(..)ie(?:th|st)$/, '$1y'],
  [/(...)(?:eth|est|'st)$/, '$1e'],
  [/(..)(?:eth|est|'st)$/, '$1'],
  [/(..)([^aeiou])\2(?:eth|est)$/, '$1$2'],
];

export const ELISION_RULES: SpellingRule[] = [
  [/(...)'d$/, '$1ed'],
  [/(..)([^aeiou])'d$/, '$1$2$2ed'],
  [/(..)'([nr][^e']*|rs?)$/, '$1e$2'],
];

export const DROPPED_G_RULES: SpellingRule[] = [[/(..)in'?$/, '$1ing']];

const MIN_JOINED_PART_LENGTH = 2;

/** "icecream" gives "ic-ecream", "ic ecream", "ice-cream", "ice cream", and so on. */
export const listSplitSpellings = (word: string): string[] => {
  const spellings: string[] = [];
  const lastIndex = word.length - MIN_JOINED_PART_LENGTH;
  for (let index = MIN_JOINED_PART_LENGTH; index <= lastIndex; index++) {
    const start = word.slice(0, index);
    const end = word.slice(index);
    spellings.push(`${start}-${end}`, `${start} ${end}`);
  }
  return spellings;
};
