import type {PartOfSpeech} from '../../../dictionary/types';

const ENDS_IN_CONSONANT_AND_Y = /[^aeiou]y$/;
const ENDS_IN_SIBILANT = /(?:[sxz]|sh)$/;
/** Excludes "be", "agree", "hoe" and "dye", which keep their e before -ing. */
const ENDS_IN_SILENT_E = /.[^eoy]e$/;
const ENDS_IN_SHORT_SYLLABLE = /(?:^|[^aeiou]|qu)[aeiou][^aeiouwxy]$/;
const ONE_SYLLABLE = /^(?:s?qu|y?[^aeiouy]*)[aeiou][^aeiou]$/;

const appendS = (base: string): string[] => {
  if (ENDS_IN_CONSONANT_AND_Y.test(base)) {
    return [`${base.slice(0, -1)}ies`];
  }
  if (ENDS_IN_SIBILANT.test(base)) {
    return [`${base}es`];
  }
  // The spelling does not decide: churches but stomachs, pianos but potatoes.
  if (base.endsWith('ch')) {
    return [`${base}es`, `${base}s`];
  }
  return base.endsWith('o') ? [`${base}s`, `${base}es`] : [`${base}s`];
};

const listPlurals = (base: string): string[] => {
  if (base.endsWith('man')) {
    return [`${base.slice(0, -3)}men`, `${base}s`];
  }
  return base.endsWith('sis') ? [`${base.slice(0, -2)}es`] : appendS(base);
};

/** A longer word doubles its last consonant only when stressed, or in British spelling. */
const listStems = (base: string): string[] => {
  if (!ENDS_IN_SHORT_SYLLABLE.test(base)) {
    return [base];
  }
  const doubledStem = base + base.slice(-1);
  return ONE_SYLLABLE.test(base) ? [doubledStem] : [base, doubledStem];
};

const appendSuffixWithE = (base: string, suffix: string): string[] => {
  if (base.endsWith('e')) {
    return [base.slice(0, -1) + suffix];
  }
  return ENDS_IN_CONSONANT_AND_Y.test(base)
    ? [`${base.slice(0, -1)}i${suffix}`]
    : listStems(base).map(stem => stem + suffix);
};

const appendIng = (base: string): string[] => {
  if (base.endsWith('ie')) {
    return [`${base.slice(0, -2)}ying`];
  }
  return ENDS_IN_SILENT_E.test(base)
    ? [`${base.slice(0, -1)}ing`, `${base}ing`]
    : listStems(base).map(stem => `${stem}ing`);
};

/** Returns the possible spellings of each regular form of `base`, the likeliest first. */
export const listRegularForms = (
  base: string,
  pos: PartOfSpeech,
): string[][] => {
  switch (pos) {
    case 'noun':
      return [listPlurals(base)];
    case 'verb':
      return [appendS(base), appendSuffixWithE(base, 'ed'), appendIng(base)];
    case 'adjective':
    case 'adverb':
      return [appendSuffixWithE(base, 'er'), appendSuffixWithE(base, 'est')];
    case 'other':
      return [];
  }
};
