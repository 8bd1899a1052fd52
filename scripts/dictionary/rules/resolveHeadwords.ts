import {removeDuplicates} from '../collections';
import type {Lexicon} from '../types';
import {
  findProducingSenses,
  getSenses,
  isFamiliar,
  listBases,
} from './lexiconQueries';
import {listRegularForms} from './regularForms';
import {isProperName, isSupplementSense, sumTagCounts} from './senseQueries';

const MIN_TAG_COUNT_RATIO = 0.1;

type Condition = (lexicon: Lexicon, form: string, base: string) => boolean;

const isListedAsFolded: Condition = (lexicon, form) =>
  lexicon.alwaysFoldedForms.has(form);

const isPluralWithOwnMeaning: Condition = (lexicon, form) =>
  lexicon.pluralsWithOwnMeaning.has(form);

const isInSupplement: Condition = (lexicon, form) =>
  getSenses(lexicon, form).some(isSupplementSense);

/** A word in -ics names a discipline: "mechanics" is more than the plural of "mechanic". */
const isPluralOfFamiliarWord: Condition = (lexicon, form, base) =>
  form.endsWith('s') &&
  !form.endsWith('ics') &&
  isFamiliar(lexicon, form) &&
  isFamiliar(lexicon, base);

const isNameSpelledLikeFamiliarForm: Condition = (lexicon, form) =>
  getSenses(lexicon, form).every(isProperName) && isFamiliar(lexicon, form);

const isFrequentRelativeToBase: Condition = (lexicon, form, base) =>
  sumTagCounts(getSenses(lexicon, form)) + 1 >=
  MIN_TAG_COUNT_RATIO *
    (sumTagCounts(findProducingSenses(lexicon, form, base)) + 1);

const isVerb: Condition = (lexicon, form) =>
  getSenses(lexicon, form).some(({pos}) => pos === 'verb');

const hasFamiliarPlural: Condition = (lexicon, form) =>
  getSenses(lexicon, form).some(({pos}) => pos === 'noun') &&
  listRegularForms(form, 'noun')
    .flat()
    .some(plural => isFamiliar(lexicon, plural));

const isAgentNoun: Condition = (lexicon, form) =>
  form.endsWith('er') &&
  getSenses(lexicon, form).every(
    sense => sense.pos === 'noun' && !isProperName(sense),
  );

/**
 * A headword that is also a form of another either keeps its entry or folds into its base.
 * The first condition that holds decides. When none does, it folds: "running" opens "run".
 */
const FOLDING_RULES: [Condition, 'keep' | 'fold'][] = [
  [isListedAsFolded, 'fold'], // being
  [isPluralWithOwnMeaning, 'keep'], // glasses
  [isInSupplement, 'keep'], // smoked
  [isPluralOfFamiliarWord, 'fold'], // clams
  [isNameSpelledLikeFamiliarForm, 'fold'], // fed
  [isFrequentRelativeToBase, 'keep'], // building
  [isVerb, 'keep'], // smelt
  [hasFamiliarPlural, 'keep'], // rose
  [isAgentNoun, 'keep'], // opener
];

/** Returns the headword of the entry that `word` opens. */
export const resolveMainHeadword = (lexicon: Lexicon, word: string): string => {
  const [base] = listBases(lexicon, word);
  if (base === undefined) {
    return word;
  }
  const rule = lexicon.sensesByHeadword.has(word)
    ? FOLDING_RULES.find(([condition]) => condition(lexicon, word, base))
    : undefined;
  return rule?.[1] === 'keep' ? word : resolveMainHeadword(lexicon, base);
};

/** Returns the entry that `word` opens, then its alternates. */
export const resolveHeadwords = (lexicon: Lexicon, word: string): string[] =>
  removeDuplicates(
    [word, ...listBases(lexicon, word)].map(wordOrBase =>
      resolveMainHeadword(lexicon, wordOrBase),
    ),
  );
