import type {PartOfSpeech} from '../types';

export interface Affix {
  /** A supplement headword, such as "un-" or "-ness". */
  headword: string;
  /** The parts of speech that the affix attaches to. */
  stemPos: PartOfSpeech[];
}

const defineAffixes = (stemPos: PartOfSpeech[], headwords: string): Affix[] =>
  headwords.split(' ').map(headword => ({headword, stemPos}));

/** Only productive affixes: the others match more misspellings than words. */
export const AFFIXES: Affix[] = [
  ...defineAffixes(['adjective'], '-ness -ly'),
  ...defineAffixes(['noun', 'adjective'], '-ish -ism -ize'),
  ...defineAffixes(['noun'], '-dom -esque -fold -ful -hood -less -like'),
  ...defineAffixes(['noun'], '-proof -ship -ward -wise'),
  ...defineAffixes(
    ['noun', 'adjective'],
    'anti- bio- cyber- eco- hyper- mega-',
  ),
  ...defineAffixes(['noun', 'adjective'], 'micro- mid- mini- multi- neo- non-'),
  ...defineAffixes(
    ['noun', 'adjective'],
    'post- pseudo- semi- sub- super- ultra-',
  ),
  ...defineAffixes(['noun', 'verb', 'adjective'], 'counter- over- pre- under-'),
  ...defineAffixes(['verb'], 'mis- out- re-'),
  ...defineAffixes(['verb', 'adjective', 'adverb'], 'un-'),
  ...defineAffixes(['verb'], '-able -er'),
  ...defineAffixes(['noun'], '-y'),
];

/** These also attach to a word that is itself derived: un- + explore + -able. */
export const STACKING_AFFIXES = AFFIXES.filter(({headword}) =>
  ['-ness', '-ly', 'un-', 'non-'].includes(headword),
);

/** Undoes the spelling change that `suffix` makes: "happi" gives "happy", "runn" gives "run". */
const listStemSpellings = (stem: string, suffix: string): string[] => {
  if (stem.endsWith('i')) {
    return [`${stem.slice(0, -1)}y`];
  }
  if (!/^[aeiouy]/.test(suffix)) {
    return [stem];
  }
  if (/([^aeiou])\1$/.test(stem)) {
    return [stem, stem.slice(0, -1)];
  }
  // Before a vowel, a silent e is always dropped: "debateable" is a misspelling.
  return stem.endsWith('e') ? [] : [`${stem}e`, stem];
};

/** Returns the possible stems of `word` without `affix`. A plural -s may follow a suffix. */
export const listStems = (word: string, {headword}: Affix): string[] => {
  if (headword.endsWith('-')) {
    const prefix = headword.slice(0, -1);
    return word.startsWith(prefix) ? [word.slice(prefix.length)] : [];
  }
  const suffix = headword.slice(1);
  const ending = [suffix, `${suffix}s`].find(item => word.endsWith(item));
  return ending ? listStemSpellings(word.slice(0, -ending.length), suffix) : [];
};
