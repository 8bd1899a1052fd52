import type {WordFrequency} from '../../../dictionary/types';
import type {Lexicon, SourceSense} from '../types';
import {getSenses, listInheritedSenses} from './lexiconQueries';
import {isRareWord} from './rareWords';
import {isProperName, isSupplementSense, sumTagCounts} from './senseQueries';

/** A score starts at this value minus the word's level, so that every word scores above 0. */
const ZERO_SCORE_LEVEL = 95;
const POINTS_PER_TAG_DOUBLING = 5;
/** The share of a base's tags that counts toward the score of each of its forms. */
const INHERITED_TAG_SHARE = 0.1;

// WordNet's corpus tags no function words, and those of SCOWL's first level are the most frequent of all.
const FUNCTION_WORD_LEVEL = 10;
const FUNCTION_WORD_TAG_COUNT = 2_000;

const CONTRACTION_LEVEL = 10;
const ATTESTED_LEVEL = 50;
const UNATTESTED_LEVEL = 80;
const PROPER_NAME_LEVEL = 90;

/** SCOWL's lists hold no contractions, phrases or proper names, so their levels are estimated. */
const estimateLevel = (senses: SourceSense[]): number => {
  if (senses.some(({wordClass}) => wordClass === 'contraction')) {
    return CONTRACTION_LEVEL;
  }
  if (senses.some(sense => isSupplementSense(sense) || sense.tagCount > 0)) {
    return ATTESTED_LEVEL;
  }
  return senses.every(isProperName) ? PROPER_NAME_LEVEL : UNATTESTED_LEVEL;
};

export const computeFrequency = (
  lexicon: Lexicon,
  word: string,
): WordFrequency => {
  const ownSenses = getSenses(lexicon, word);
  const inheritedSenses = listInheritedSenses(lexicon, word);
  const senses = [...ownSenses, ...inheritedSenses];
  const level = lexicon.scowlLevels.get(word) ?? estimateLevel(senses);
  const isFunctionWord =
    level === FUNCTION_WORD_LEVEL &&
    lexicon.scowlLevels.has(word) &&
    ownSenses[0]?.source === 'function-words';
  const weightedTagCount = isFunctionWord
    ? FUNCTION_WORD_TAG_COUNT
    : sumTagCounts(ownSenses) +
      INHERITED_TAG_SHARE * sumTagCounts(inheritedSenses);
  return {
    score:
      ZERO_SCORE_LEVEL -
      level +
      Math.round(POINTS_PER_TAG_DOUBLING * Math.log2(1 + weightedTagCount)),
    isRare: isRareWord(lexicon, word),
  };
};
