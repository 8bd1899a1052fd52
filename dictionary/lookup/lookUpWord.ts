import type {Database} from '../storage/openDatabase';
import {hasOwnEntry, type WordRecord} from '../storage/wordRow';
import type {LookupResult, PartOfSpeech, WordSummary} from '../types';
import {resolveWord} from './resolveWord';

/** A form leads with the senses that it can be: "housed" shows the verb "house" first. */
const getLeadingPos = (record: WordRecord): PartOfSpeech[] =>
  hasOwnEntry(record) ? [] : record.partsOfSpeech;

export const lookUpWord = (database: Database, word: string): LookupResult => {
  const match = resolveWord(database, word);
  const entry =
    match &&
    database.findEntry(match.record.headwords[0], getLeadingPos(match.record));
  if (!match || !entry) {
    return {
      entry: null,
      matchType: 'none',
      alternateHeadwords: [],
      parts: [],
      formSenses: [],
    };
  }
  const {record, matchType, parts} = match;
  if (parts.length > 0) {
    // The alternates of "elected" are not those of "unelected".
    return {entry, matchType, alternateHeadwords: [], parts, formSenses: []};
  }
  const formEntry = hasOwnEntry(record)
    ? null
    : database.findEntry(record.word, []);
  return {
    entry,
    matchType,
    alternateHeadwords: record.headwords.slice(1),
    parts,
    formSenses: formEntry?.senses ?? [],
  };
};

export const summarizeWord = (
  database: Database,
  word: string,
): WordSummary | null => {
  const match = resolveWord(database, word);
  if (!match) {
    return null;
  }
  const headword = match.record.headwords[0];
  const firstSense = database.findFirstSense(
    headword,
    getLeadingPos(match.record),
  );
  return firstSense && {headword, firstSense, parts: match.parts};
};
