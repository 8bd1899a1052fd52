import type {Database} from '../storage/openDatabase';
import type {WordRecord} from '../storage/wordRow';

/** Captures the first word, the middle with its separators, and the last word. */
const PHRASE_PATTERN = /^([^ -]+)([ -](?:.*[ -])?)([^ -]+)$/;

const listBases = (database: Database, word: string): string[] =>
  database.findWord(word)?.headwords.filter(base => base !== word) ?? [];

/** A phrase inflects on its first word ("gave up") or on its last ("hot dogs"). */
const findBasePhrases = (database: Database, phrase: string): WordRecord[] => {
  const match = PHRASE_PATTERN.exec(phrase);
  if (!match) {
    return [];
  }
  const [, firstWord, middle, lastWord] = match;
  return [
    ...listBases(database, firstWord).map(base => base + middle + lastWord),
    ...listBases(database, lastWord).map(base => firstWord + middle + base),
  ].flatMap(basePhrase => database.findWord(basePhrase) ?? []);
};

/** Finds a headword or an inflected form. The forms of phrases are not stored. */
export const findWordOrPhrase = (
  database: Database,
  word: string,
): WordRecord | null => {
  const record = database.findWord(word);
  if (!word.includes(' ') && !word.includes('-')) {
    return record;
  }
  const basePhrases = findBasePhrases(database, word);
  const records = record ? [record, ...basePhrases] : basePhrases;
  if (records.length === 0) {
    return null;
  }
  const headwords = new Set(records.flatMap(item => item.headwords));
  return {...records[0], word, headwords: [...headwords]};
};
