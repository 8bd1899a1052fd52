import type {WordClass} from '../../../dictionary/types';
import type {Lexicon, SourceSense} from '../types';
import {
  getScowlLevel,
  getSenses,
  isFamiliar,
  listBases,
  listInheritedSenses,
} from './lexiconQueries';
import {isLiterarySense, isProperName, sumTagCounts} from './senseQueries';

const MAX_EVERYDAY_LEVEL = 20;
const MIN_EVERYDAY_GLOSS_COUNT = 16;
const MAX_RARE_TAG_COUNT = 1;
const UNDERCOUNTED_CLASSES: WordClass[] = [
  'abbreviation',
  'contraction',
  'interjection',
];

/** SCOWL's level 35 holds "edict", but also foods and words that many glosses use ("oven"). */
const hasEverydayUsage = (lexicon: Lexicon, word: string): boolean => {
  const senses = getSenses(lexicon, word);
  return (
    !senses.some(isLiterarySense) &&
    (senses[0]?.topic === 'food' ||
      (lexicon.glossCounts.get(word) ?? 0) >= MIN_EVERYDAY_GLOSS_COUNT)
  );
};

const isEverydayWord = (lexicon: Lexicon, word: string): boolean =>
  lexicon.everydayWords.has(word) ||
  getScowlLevel(lexicon, word) <= MAX_EVERYDAY_LEVEL ||
  (isFamiliar(lexicon, word) && hasEverydayUsage(lexicon, word));

/** The frequency sources predate "wifi", omit proper names, and undercount "Mr", "don't" and "oops". */
const isUndercounted = (senses: SourceSense[]): boolean =>
  senses.every(sense => sense.source === 'modern' || isProperName(sense)) ||
  (senses[0].source !== 'archaic' &&
    UNDERCOUNTED_CLASSES.some(wordClass => wordClass === senses[0].wordClass));

export const isRareWord = (lexicon: Lexicon, word: string): boolean => {
  const bases = listBases(lexicon, word);
  const senses = [
    ...getSenses(lexicon, word),
    ...listInheritedSenses(lexicon, word),
  ];
  return (
    ![word, ...bases].some(wordOrBase => isEverydayWord(lexicon, wordOrBase)) &&
    (isLiterarySense(senses[0]) ||
      sumTagCounts(senses) <= MAX_RARE_TAG_COUNT) &&
    !isUndercounted(senses)
  );
};
