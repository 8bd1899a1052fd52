import {rankPrefixMatches} from '../../../dictionary/search/searchByPrefix';
import type {Row} from '../../../dictionary/storage/sortedTable';
import {
  computeLetterMask,
  type SpellingBucket,
} from '../../../dictionary/storage/spellingBucket';
import type {WordRecord} from '../../../dictionary/storage/wordRow';
import {groupBy, sortBy} from '../collections';
import type {Lexicon} from '../types';

/** The most words that the app ranks on one key press. */
const MAX_RUNTIME_MATCH_COUNT = 150;

/** Ranks the matches of each prefix longer than `parentPrefix` that has too many for the app. */
export const createPrefixRows = (
  records: WordRecord[],
  parentPrefix = '',
): Row[] =>
  [...groupBy(records, ({word}) => word.slice(0, parentPrefix.length + 1))]
    .filter(([, matches]) => matches.length > MAX_RUNTIME_MATCH_COUNT)
    .flatMap(([prefix, matches]) => [
      [prefix, ...rankPrefixMatches(matches, prefix)],
      ...createPrefixRows(matches, prefix),
    ]);

/** Maps each word that occurs only inside food phrases to the shortest of them. */
export const createFoodPhraseRows = (lexicon: Lexicon): Row[] => {
  const {sensesByHeadword, inflectionsByForm} = lexicon;
  const rows = [...sensesByHeadword]
    .filter(([, senses]) => senses[0].topic === 'food')
    .flatMap(([phrase]) => phrase.split(/[ -]/).map(word => [word, phrase]))
    .filter(
      ([word]) =>
        /^[a-z]{3,}$/.test(word) &&
        !sensesByHeadword.has(word) &&
        !inflectionsByForm.has(word),
    );
  const shortestFirst = sortBy(rows, ([, phrase]) => [phrase.length, phrase]);
  return [...groupBy(shortestFirst, ([word]) => word).values()].map(
    ([firstRow]) => firstRow,
  );
};

/** Returns one bucket for each word length, starting at 0. */
export const createSpellingBuckets = (
  records: WordRecord[],
): SpellingBucket[] => {
  const words = records
    .filter(
      ({word, isHidden}) => !isHidden && /^[a-z]+(?:'[a-z]+)?$/.test(word),
    )
    .map(({word}) => word);
  const wordsByLength = groupBy(words, word => word.length);
  const maxLength = Math.max(...wordsByLength.keys());
  return Array.from({length: maxLength + 1}, (_item, wordLength) => {
    const bucketWords = wordsByLength.get(wordLength) ?? [];
    return {
      words: bucketWords.join(''),
      letterMasks: bucketWords.map(computeLetterMask),
    };
  });
};
