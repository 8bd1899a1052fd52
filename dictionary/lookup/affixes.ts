import type {PartOfSpeech} from '../types';

export interface Affix {
  /** A supplement headword, such as "un-" or "-ness". */
  headword: string;
  /** The parts of speech that the affix attaches to. */
  stemPos: PartOfSpeech[];
}

/** In matching order. Only productive affixes: the others match more misspellings than words. */
// prettier-ignore
const AFFIX_GROUPS: [stemPos: PartOfSpeech[], headwords: string[]][] = [
  [['adjective'], ['-ness', '-ly']],
  [['noun', 'adjective'], ['-ish', '-ism', '-ize']],
  [['noun'], ['-dom', '-esque', '-fold', '-ful', '-hood', '-less', '-like']],
  [['noun'], ['-proof', '-ship', '-ward', '-wise']],
  [['noun', 'adjective'], ['anti-', 'bio-', 'cyber-', 'eco-', 'hyper-', 'mega-']],
  [['noun', 'adjective'], ['micro-', 'mid-', 'mini-', 'multi-', 'neo-', 'non-']],
  [['noun', 'adjective'], ['post-', 'pseudo-', 'semi-', 'sub-', 'super-', 'ultra-']],
  [['noun', 'verb', 'adjective'], ['counter-', 'over-', 'pre-', 'under-']],
  [['verb'], ['mis-', 'out-', 're-']],
  [['verb', 'adjective', 'adverb'], ['un-']],
  [['verb'], ['-able', '-er']],
  [['noun'], ['-y']],
];

export const AFFIXES: Affix[] = AFFIX_GROUPS.flatMap(([stemPos, headwords]) =>
  headwords.map(headword => ({headword, stemPos})),
);

/** These also attach to a word that is itself derived: un- + explore + -able. */
export const STACKING_AFFIXES = AFFIXES.filter(({headword}) =>
  ['-ness', '-ly', 'un-', 'non-'].includes(headword),
);

const STARTS_WITH_VOWEL = /^[aeiouy]/;
const ENDS_IN_DOUBLE_CONSONANT = /([^aeiou])\1$/;

/** Undoes the spelling change that `suffix` makes: "happi" gives "happy", "runn" gives "run". */
const listStemSpellings = (stem: string, suffix: string): string[] => {
  if (stem.endsWith('i')) {
    return [`${stem.slice(0, -1)}y`];
  }
  if (!STARTS_WITH_VOWEL.test(suffix)) {
    return [stem];
  }
  if (ENDS_IN_DOUBLE_CONSONANT.test(stem)) {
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
  const ending = [suffix, `${suffix}s`].find(candidate =>
    word.endsWith(candidate),
  );
  return ending ? listStemSpellings(word.slice(0, -ending.length), suffix) : [];
};
