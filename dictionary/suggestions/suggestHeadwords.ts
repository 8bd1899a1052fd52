import type {Database} from '../storage/openDatabase';
import {findWordsWithSimilarLetters} from '../storage/spellingBucket';
import {computeEditCost} from './computeEditCost';
import {listOcrCorrections} from './listOcrCorrections';

const MAX_SUGGESTION_COUNT = 3;
const MAX_WORD_LENGTH = 32;
/** Two edits change the length of a word by at most 2. */
const LENGTH_DIFFERENCES = [-2, -1, 0, 1, 2];
const OCR_CONFUSION_COST = 0.6;
const COST_PER_FREQUENCY_POINT = 0.008;

interface Candidate {
  spelling: string;
  cost: number;
}

/** A word is seldom wrong at both ends, and this check avoids most of the edit cost calls. */
const sharesFirstOrLastLetter = (first: string, second: string): boolean =>
  first[0] === second[0] ||
  first[first.length - 1] === second[second.length - 1];

const listEditCandidates = (database: Database, word: string): Candidate[] => {
  const candidates: Candidate[] = [];
  LENGTH_DIFFERENCES.forEach(lengthDifference => {
    const bucket = database.findSpellingBucket(word.length + lengthDifference);
    const spellings = bucket ? findWordsWithSimilarLetters(bucket, word) : [];
    spellings.forEach(spelling => {
      const cost = sharesFirstOrLastLetter(word, spelling)
        ? computeEditCost(word, spelling)
        : Infinity;
      if (cost < Infinity) {
        candidates.push({spelling, cost});
      }
    });
  });
  return candidates;
};

const listOcrCandidates = (word: string): Candidate[] =>
  listOcrCorrections(word).map(({spelling, confusionCount}) => ({
    spelling,
    cost: confusionCount * OCR_CONFUSION_COST,
  }));

/** Ranks by the cost of the mistakes, less a bonus for frequent words. */
export const suggestHeadwords = (
  database: Database,
  word: string,
): string[] => {
  if (!/[a-z]/.test(word) || word.length > MAX_WORD_LENGTH) {
    return [];
  }
  const rankedHeadwords = [
    ...listEditCandidates(database, word),
    ...listOcrCandidates(word),
  ]
    .flatMap(({spelling, cost}) => {
      const record = database.findWord(spelling);
      return record && !record.isHidden
        ? {
            headword: record.headwords[0],
            rank: cost - record.score * COST_PER_FREQUENCY_POINT,
          }
        : [];
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({headword}) => headword);
  return [...new Set(rankedHeadwords)].slice(0, MAX_SUGGESTION_COUNT);
};
