import type {PartOfSpeech} from '../../../dictionary/types';
import {sortBy} from '../collections';
import type {ScowlLevels, SourceSense} from '../types';
import {
  isOffensiveSense,
  isProperName,
  isSupplementSense,
  sumTagCounts,
} from './senseQueries';

/** Breaks a tie between parts of speech with equal tag counts. */
const POS_ORDER: PartOfSpeech[] = ['noun', 'adjective', 'verb', 'adverb'];

// Lower tiers come first.
const SUPPLEMENT_TIERS = {functionWord: 0, current: 1, archaic: 2};
const WORDNET_TIERS = {ordinary: 0, untaggedName: 1, offensive: 2};

const listAdjectiveDerivatives = (word: string): string[] => {
  const stem = word.replace(/y$/, 'i');
  const adverb = word.endsWith('le') ? word.replace(/e$/, 'y') : `${stem}ly`;
  return [adverb, `${word}ally`, `${stem}ness`];
};

/** An adjective precedes `POS_ORDER` if SCOWL lists a derivative of it, such as "sanguinely". */
const getPosRank = (
  {headword, pos}: SourceSense,
  scowlLevels: ScowlLevels,
): number =>
  pos === 'adjective' &&
  listAdjectiveDerivatives(headword).some(word => scowlLevels.has(word))
    ? -1
    : POS_ORDER.indexOf(pos);

const getWordNetTier = (sense: SourceSense): number => {
  if (isOffensiveSense(sense)) {
    return WORDNET_TIERS.offensive;
  }
  return isProperName(sense) && sense.tagCount === 0
    ? WORDNET_TIERS.untaggedName
    : WORDNET_TIERS.ordinary;
};

const getSupplementTier = ({source}: SourceSense): number => {
  if (source === 'function-words') {
    return SUPPLEMENT_TIERS.functionWord;
  }
  return source === 'archaic'
    ? SUPPLEMENT_TIERS.archaic
    : SUPPLEMENT_TIERS.current;
};

/** WordNet describes "lentil" as a plant first. Unless that sense is more frequent, food leads. */
const moveFoodBeforePlant = (senses: SourceSense[]): SourceSense[] => {
  const foodSense = senses.find(({topic}) => topic === 'food');
  return foodSense &&
    senses[0].topic === 'plant' &&
    senses[0].tagCount <= foodSense.tagCount
    ? [foodSense, ...senses.filter(sense => sense !== foodSense)]
    : senses;
};

const orderWordNetSenses = (
  senses: SourceSense[],
  scowlLevels: ScowlLevels,
): SourceSense[] =>
  moveFoodBeforePlant(
    sortBy(senses, sense => [
      getWordNetTier(sense),
      -sumTagCounts(senses.filter(({pos}) => pos === sense.pos)),
      getPosRank(sense, scowlLevels),
      sense.senseNumber,
    ]),
  );

/** Puts the senses of one headword in display order. */
export const orderSenses = (
  senses: SourceSense[],
  scowlLevels: ScowlLevels,
): SourceSense[] => [
  ...sortBy(senses.filter(isSupplementSense), sense => [
    getSupplementTier(sense),
  ]),
  ...orderWordNetSenses(
    senses.filter(sense => !isSupplementSense(sense)),
    scowlLevels,
  ),
];
