import type {DictEntry, PartOfSpeech, Sense} from '../types';
import {
  type DataSource,
  isManifest,
  readDataFile,
  type TableName,
} from './dataSource';
import {decodeEntryRow, decodeFirstSense} from './entryRow';
import {openSortedTable} from './sortedTable';
import {isSpellingBucket, type SpellingBucket} from './spellingBucket';
import {decodeWordRow, type WordRecord} from './wordRow';

/** Typed access to the generated data. Every key is normalized and has no accents. */
export interface Database {
  version: string | null;
  findWord(word: string): WordRecord | null;
  findWordsByPrefix(prefix: string): WordRecord[];
  findEntry(headword: string, leadingPos?: PartOfSpeech): DictEntry | null;
  findFirstSense(headword: string, leadingPos?: PartOfSpeech): Sense | null;
  /** Ranked at build time, and only for a prefix of too many words to rank on a key press. */
  findPrefixMatches(prefix: string): string[] | null;
  /** The food phrase of a word that has no entry alone: "mignon" gives "filet mignon". */
  findFoodPhrase(word: string): string | null;
  findSpellingBucket(wordLength: number): SpellingBucket | null;
}

/** With an unreadable manifest, every table is empty. */
export const openDatabase = (dataSource: DataSource): Database => {
  const manifest = readDataFile(dataSource.loadManifest, isManifest);
  const openTable = (tableName: TableName) =>
    manifest
      ? openSortedTable(
          manifest.firstKeys[tableName],
          dataSource.shardLoaders[tableName],
        )
      : openSortedTable([], []);
  const words = openTable('words');
  const entries = openTable('entries');
  const prefixMatches = openTable('prefixMatches');
  const foodPhrases = openTable('foodPhrases');

  return {
    version: manifest?.version ?? null,
    findWord: word => {
      const row = words.findRow(word);
      return row && decodeWordRow(row);
    },
    findWordsByPrefix: prefix =>
      words.findRowsByPrefix(prefix).map(decodeWordRow),
    findEntry: (headword, leadingPos) => {
      const row = entries.findRow(headword);
      return row && decodeEntryRow(row, leadingPos);
    },
    findFirstSense: (headword, leadingPos) => {
      const row = entries.findRow(headword);
      return row && decodeFirstSense(row, leadingPos);
    },
    findPrefixMatches: prefix =>
      prefixMatches.findRow(prefix)?.slice(1) ?? null,
    findFoodPhrase: word => foodPhrases.findRow(word)?.[1] ?? null,
    findSpellingBucket: wordLength =>
      readDataFile(
        dataSource.spellingBucketLoaders[wordLength],
        isSpellingBucket,
      ),
  };
};
