import {rankPrefixMatches} from '../../../dictionary/search/searchByPrefix';
import {escapeText} from '../../../dictionary/storage/escapeText';
import type {Row} from '../../../dictionary/storage/sortedTable';
import type {WordRecord} from '../../../dictionary/storage/wordRow';
import {groupBy} from '../collections';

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
      [prefix, ...rankPrefixMatches(matches, prefix).map(escapeText)],
      ...createPrefixRows(matches, prefix),
    ]);
