import {findWordOrPhrase} from '../lookup/findWordOrPhrase';
import type {Database} from '../storage/openDatabase';
import {hasOwnEntry, type WordRecord} from '../storage/wordRow';

const MAX_RESULT_COUNT = 30;

/** A form adds nothing beside its headword: "runs" for "ru", but not "running" for "runn". */
const isRedundantForm = (record: WordRecord, prefix: string) =>
  !hasOwnEntry(record) && record.headwords[0].startsWith(prefix);

/** Returns the most frequent of `records`, at most one for each entry, without `prefix` itself. */
export const rankPrefixMatches = (
  records: WordRecord[],
  prefix: string,
): string[] => {
  const exactRecord = records.find(({word}) => word === prefix);
  const listedHeadwords = new Set([exactRecord?.headwords[0]]);
  const rankedRecords = records
    .filter(record => !record.isHidden && !isRedundantForm(record, prefix))
    .sort(
      (first, second) =>
        second.score - first.score || first.word.length - second.word.length,
    );
  const matches: string[] = [];
  for (const {word, headwords} of rankedRecords) {
    if (!listedHeadwords.has(headwords[0])) {
      listedHeadwords.add(headwords[0]);
      matches.push(word);
    }
  }
  return matches.slice(0, MAX_RESULT_COUNT);
};

export const searchByPrefix = (
  database: Database,
  prefix: string,
): string[] => {
  if (prefix === '') {
    return [];
  }
  const matches =
    database.findPrefixMatches(prefix) ??
    rankPrefixMatches(database.findWordsByPrefix(prefix), prefix);
  return findWordOrPhrase(database, prefix)
    ? [prefix, ...matches].slice(0, MAX_RESULT_COUNT)
    : matches;
};
