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

const listAdjectiveDerivatives = (word: string): string[] => {
  const stem = word.replace(/y$/, 'i');
  const adverb = word.endsWith('le') ? word.replace(/e$/, 'y') : `${stem}ly`;
  return [adverb, `${word}ally`, `${stem}ness`];
};

/** An adjective in real use has an attested derivative: "sanguinely" puts the color second. */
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
    return 2;
  }
  return isProperName(sense) && sense.tagCount === 0 ? 1 : 0;
};

const getSupplementTier = ({source}: SourceSense): number => {
  if (source === 'function-words') {
    return 0;
  }
  return source === 'archaic' ? 2 : 1;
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
