import type {Database} from '../storage/openDatabase';
import type {LookupResult, WordSummary} from '../types';
import {resolveWord} from './resolveWord';

export const lookUpWord = (database: Database, word: string): LookupResult => {
  const match = resolveWord(database, word);
  const entry =
    match &&
    database.findEntry(match.record.headwords[0], match.record.leadingPos);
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
  const isForm = record.word !== entry.headword && parts.length === 0;
  const formEntry = isForm ? database.findEntry(record.word) : null;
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
  const firstSense = database.findFirstSense(headword, match.record.leadingPos);
  return firstSense && {headword, firstSense, parts: match.parts};
};
