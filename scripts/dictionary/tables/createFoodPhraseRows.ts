import type {Row} from '../../../dictionary/storage/sortedTable';
import {groupBy, sortBy} from '../collections';
import type {Lexicon} from '../types';

/** Excludes particles, such as the "du" of "soup du jour". */
const CONTENT_WORD = /^[a-z]{3,}$/;

/** Maps each word that occurs only inside food phrases to the shortest of them. */
export const createFoodPhraseRows = (lexicon: Lexicon): Row[] => {
  const {sensesByHeadword, inflectionsByForm} = lexicon;
  const rows = [...sensesByHeadword]
    .filter(([, senses]) => senses[0].topic === 'food')
    .flatMap(([phrase]) => phrase.split(/[ -]/).map(word => [word, phrase]))
    .filter(
      ([word]) =>
        CONTENT_WORD.test(word) &&
        !sensesByHeadword.has(word) &&
        !inflectionsByForm.has(word),
    );
  const shortestFirst = sortBy(rows, ([, phrase]) => [phrase.length, phrase]);
  return [...groupBy(shortestFirst, ([word]) => word).values()].map(
    ([firstRow]) => firstRow,
  );
};
