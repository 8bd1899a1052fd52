import {removeDuplicates, sortBy} from '../collections';
import type {Lexicon, SourceSense} from '../types';
import {listRegularForms} from './regularForms';
import {isProperName, isSupplementSense, sumTagCounts} from './senseQueries';

const MIN_TAG_COUNT_RATIO = 0.1;
const MAX_COMMON_PLURAL_LEVEL = 35;

export const getSenses = (lexicon: Lexicon, word: string): SourceSense[] =>
  lexicon.sensesByHeadword.get(word) ?? [];

/** Returns the senses of `base` in the parts of speech that produce `form`. */
export const findProducingSenses = (
  lexicon: Lexicon,
  form: string,
  base: string,
): SourceSense[] => {
  const inflections = lexicon.inflectionsByForm.get(form) ?? [];
  return getSenses(lexicon, base).filter(sense =>
    inflections.some(
      inflection =>
        inflection.base === base && (inflection.pos ?? sense.pos) === sense.pos,
    ),
  );
};

/** Returns the words that `form` is a form of, the most tagged first. */
export const listBases = (lexicon: Lexicon, form: string): string[] => {
  const inflections = lexicon.inflectionsByForm.get(form) ?? [];
  return sortBy(removeDuplicates(inflections.map(({base}) => base)), base => [
    -sumTagCounts(findProducingSenses(lexicon, form, base)),
    lexicon.scowlLevels.get(base) ?? Infinity,
  ]);
};

type KeepRule = (lexicon: Lexicon, form: string, base: string) => boolean;

const isInSupplement: KeepRule = (lexicon, form) =>
  getSenses(lexicon, form).some(isSupplementSense);

const isFrequentBesideBase: KeepRule = (lexicon, form, base) =>
  sumTagCounts(getSenses(lexicon, form)) + 1 >=
  MIN_TAG_COUNT_RATIO *
    (sumTagCounts(findProducingSenses(lexicon, form, base)) + 1);

const isVerb: KeepRule = (lexicon, form) =>
  getSenses(lexicon, form).some(({pos}) => pos === 'verb');

const hasCommonPlural: KeepRule = (lexicon, form) =>
  getSenses(lexicon, form).some(({pos}) => pos === 'noun') &&
  listRegularForms(form, 'noun')
    .flat()
    .some(
      plural =>
        (lexicon.scowlLevels.get(plural) ?? Infinity) <=
        MAX_COMMON_PLURAL_LEVEL,
    );

const isAgentNoun: KeepRule = (lexicon, form) =>
  form.endsWith('er') &&
  getSenses(lexicon, form).every(
    sense => sense.pos === 'noun' && !isProperName(sense),
  );

const isPluralWithOwnMeaning: KeepRule = (lexicon, form) =>
  lexicon.pluralsWithOwnMeaning.has(form);

/** A headword that is also a form of another keeps its entry if any of these holds. */
const KEEP_RULES: KeepRule[] = [
  isInSupplement,
  isFrequentBesideBase,
  isVerb,
  hasCommonPlural,
  isAgentNoun,
  isPluralWithOwnMeaning,
];

const keepsOwnEntry = (lexicon: Lexicon, form: string, base: string) =>
  lexicon.sensesByHeadword.has(form) &&
  !lexicon.alwaysFoldedForms.has(form) &&
  KEEP_RULES.some(rule => rule(lexicon, form, base));

/** Returns the entry that `word` opens, then its alternates. */
export const resolveHeadwords = (lexicon: Lexicon, word: string): string[] => {
  const resolveEntry = (form: string): string => {
    const [base] = listBases(lexicon, form);
    return base === undefined || keepsOwnEntry(lexicon, form, base)
      ? form
      : resolveEntry(base);
  };
  return removeDuplicates(
    [word, ...listBases(lexicon, word)].map(resolveEntry),
  );
};
