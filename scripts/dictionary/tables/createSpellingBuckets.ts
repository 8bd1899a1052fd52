import {
  computeLetterMask,
  getGroupIndex,
  GROUP_COUNT,
  type SpellingBucket,
} from '../../../dictionary/storage/spellingBucket';
import type {WordRecord} from '../../../dictionary/storage/wordRow';
import {groupBy} from '../collections';

const SINGLE_WORD = /^[a-z]+(?:'[a-z]+)?$/;

const createBucket = (words: string[]): SpellingBucket => {
  const groups = groupBy(words, word => getGroupIndex(computeLetterMask(word)));
  const sortedWords: string[] = [];
  const groupEnds: number[] = [];
  for (let groupIndex = 0; groupIndex < GROUP_COUNT; groupIndex++) {
    sortedWords.push(...(groups.get(groupIndex) ?? []));
    groupEnds.push(sortedWords.length);
  }
  return {
    words: sortedWords.join(''),
    letterMasks: sortedWords.map(computeLetterMask),
    groupEnds,
  };
};

/** Returns one bucket for each word length, starting at 0. */
export const createSpellingBuckets = (
  records: WordRecord[],
): SpellingBucket[] => {
  const words = records
    .filter(({word, isHidden}) => !isHidden && SINGLE_WORD.test(word))
    .map(({word}) => word);
  const wordsByLength = groupBy(words, word => word.length);
  const maxLength = Math.max(...wordsByLength.keys());
  return Array.from({length: maxLength + 1}, (_item, wordLength) =>
    createBucket(wordsByLength.get(wordLength) ?? []),
  );
};
