import type {WordFrequency} from '../../../dictionary/types';
import type {Lexicon} from '../types';
import {findProducingSenses, getSenses, listBases} from './lemmaMap';
import {isProperName, sumTagCounts} from './senseQueries';

const MOST_COMMON_LEVEL = 10;
const MIN_RARE_LEVEL = 35;
const MAX_RARE_TAG_COUNT = 1;
const POINTS_PER_TAG_DOUBLING = 5;

/** WordNet's corpus tags no function words, which are the most frequent of all. */
const FUNCTION_WORD_TAG_COUNT = 20_000;

// Levels for words outside SCOWL, which has no contractions, phrases or proper names.
const CONTRACTION_LEVEL = 20;
const ATTESTED_LEVEL = 50;
const UNATTESTED_LEVEL = 80;
const PROPER_NAME_LEVEL = 90;
const ZERO_SCORE_LEVEL = 95;

const estimateLevel = (lexicon: Lexicon, word: string): number => {
  const senses = getSenses(lexicon, word);
  if (senses.some(({wordClass}) => wordClass === 'contraction')) {
    return CONTRACTION_LEVEL;
  }
  if (
    senses.some(({source, tagCount}) => source !== 'wordnet' || tagCount > 0)
  ) {
    return ATTESTED_LEVEL;
  }
  return senses.every(isProperName) ? PROPER_NAME_LEVEL : UNATTESTED_LEVEL;
};

const getLevel = (lexicon: Lexicon, word: string): number =>
  lexicon.scowlLevels.get(word) ?? estimateLevel(lexicon, word);

export const computeFrequency = (
  lexicon: Lexicon,
  word: string,
): WordFrequency => {
  const bases = listBases(lexicon, word);
  const ownSenses = getSenses(lexicon, word);
  const senses = [
    ...ownSenses,
    ...bases.flatMap(base => findProducingSenses(lexicon, word, base)),
  ];
  const lowestLevel = Math.min(
    ...[word, ...bases].map(item => getLevel(lexicon, item)),
  );
  const level =
    lexicon.scowlLevels.get(word) ??
    (ownSenses.length > 0
      ? estimateLevel(lexicon, word)
      : Math.max(lowestLevel, ATTESTED_LEVEL));
  const isFunctionWord =
    level === MOST_COMMON_LEVEL && ownSenses[0]?.source === 'function-words';
  const tagCount = isFunctionWord
    ? FUNCTION_WORD_TAG_COUNT
    : sumTagCounts(senses);
  // Both corpora predate "wifi" and "smartphone", and SCOWL omits "Mr".
  const isEverydayWord = senses.some(
    ({source, wordClass}) =>
      source === 'modern' || wordClass === 'abbreviation',
  );
  return {
    score:
      ZERO_SCORE_LEVEL -
      level +
      Math.round(POINTS_PER_TAG_DOUBLING * Math.log2(1 + tagCount)),
    isRare:
      lowestLevel >= MIN_RARE_LEVEL &&
      tagCount <= MAX_RARE_TAG_COUNT &&
      !senses.every(isProperName) &&
      !isEverydayWord,
  };
};
