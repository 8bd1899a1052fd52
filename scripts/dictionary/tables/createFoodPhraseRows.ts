import type {Row} from '../../../dictionary/storage/sortedTable';
import {groupBy, sortBy} from '../collections';
import type {Lexicon} from '../types';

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
