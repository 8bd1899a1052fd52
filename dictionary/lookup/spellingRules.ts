import type {PartOfSpeech} from '../types';

/**
 * A replacement whose result must be a stored word, with one of `partsOfSpeech` if given. The dots
 * in a pattern set the minimum length of the stem. The comment beside a rule is a word that needs it.
 */
export type SpellingRule = [
  pattern: RegExp,
  replacement: string,
  partsOfSpeech?: PartOfSpeech[],
];

/** The forms of every verb are stored, so -ed and -ing only need stripping from nouns. */
export const SUFFIX_STRIPPING_RULES: SpellingRule[] = [
  [/(...)ies$/, '$1y', ['noun', 'adjective']], // tinies
  [/(..(?:[sxz]|[cs]h))es$/, '$1', ['noun', 'adjective']], // freshes
  [/(..[^s'])s$/, '$1', ['noun', 'adjective', 'other']], // renewables
  [/(..ing)s$/, '$1', ['verb']], // imaginings
  [/(...)ied$/, '$1y', ['noun']], // sallied
  [/(...)(?:ed|ing)$/, '$1e', ['noun']], // moustached
  [/(...[^e])(?:ed|ing)$/, '$1', ['noun']], // turreted
  [/([^aeiou][aeiou])([^aeiou])\2(?:ed|ing)$/, '$1$2', ['noun']], // gigging
  [/(...)ily$/, '$1y', ['adjective']], // chalkily
  [/(..b)ly$/, '$1le', ['adjective']], // sustainably
  [/(..ic)ally$/, '$1', ['adjective']], // acrobatically
  [/(...[^cy])ly$/, '$1', ['adjective']], // festively
  [/(...(?:ed|ing))ly$/, '$1', ['verb']], // protectingly
];

export const ABBREVIATION_RULES: SpellingRule[] = [
  [/^([a-z]{2,5}|[a-z](?:\.[a-z])+)$/, '$1.'], // a.m
];

export const WORD_SEPARATOR_RULES: SpellingRule[] = [
  [/\b[ -]\b/g, ''], // arm-chair
  [/\b-\b/g, ' '], // post-office
  [/ /g, '-'], // mother in law
];

export const BRITISH_SPELLING_RULES: SpellingRule[] = [
  [/([aeiou].*[bcdghilmnprtv])our/, '$1or'], // colourfast
  [/(...[iy])s(e[drs]?|ers|ing|ingly|ations?|able)$/, '$1z$2'], // analysable
  [/(..[bght])re(s?)$/, '$1er$2'], // micrometre
  [/(..[aeiou])ll(ed|ing|ers?|ous|ously)$/, '$1l$2'], // mislabelled
  [/[ao]e([dmost].)/, 'e$1'], // oestrous
  [/exion(s?)$/, 'ection$1'], // disconnexion
  [/(..)ence(s?)$/, '$1ense$2'], // recompence
  [/gramme(s?)$/, 'gram$1'], // kilogramme
];

export const ARCHAIC_ENDING_RULES: SpellingRule[] = [
  [/(..)ie(?:th|st)$/, '$1y', ['verb', 'adjective']], // carrieth
  [/([^aeiou][aeiou][^aeiou])(?:eth|est|'st)$/, '$1e', ['verb', 'adjective']], // hopeth
  [/(..)(?:eth|est|'st)$/, '$1', ['verb', 'adjective']], // singeth
  [/(..)(?:eth|est|'st)$/, '$1e', ['verb', 'adjective']], // judgest
  [/(..)([^aeiou])\2(?:eth|est)$/, '$1$2', ['verb', 'adjective']], // sinneth
];

export const ELISION_RULES: SpellingRule[] = [
  [/(..)in$/, '$1ing'], // mornin
  [/(..)'d$/, '$1ed'], // hop'd
  [/(..)'d$/, '$1'], // somebody'd
  [/(..)'([nr])/, '$1e$2'], // wand'ring
];

const MIN_JOINED_PART_LENGTH = 3;

/** "coalmine" gives "coa-lmine", "coa lmine", "coal-mine", "coal mine", and so on. */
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
