import type {DictEntry, PartOfSpeech, Sense} from '../types';
import {
  type DataSource,
  isManifest,
  readDataFile,
  type TableName,
} from './dataSource';
import {decodeEntryRow, decodeSense, listSenseFields} from './entryRow';
import {escapeText, unescapeText} from './escapeText';
import {openSortedTable} from './sortedTable';
import {isSpellingBucket, type SpellingBucket} from './spellingBucket';
import {decodeWordRow, type WordRecord} from './wordRow';

/** Typed access to the generated data. Every key is normalized. */
export interface Database {
  version: string | null;
  findWord(word: string): WordRecord | null;
  findWordsByPrefix(prefix: string): WordRecord[];
  /** Senses of `leadingPos` come first. */
  findEntry(headword: string, leadingPos: PartOfSpeech[]): DictEntry | null;
  findFirstSense(headword: string, leadingPos: PartOfSpeech[]): Sense | null;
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
  const definitions = openTable('definitions');
  const prefixMatches = openTable('prefixMatches');
  const foodPhrases = openTable('foodPhrases');

  const findDefinition = (definitionId: string) => {
    const row = definitions.findRow(definitionId);
    return row && unescapeText(row[1]);
  };

  return {
    version: manifest?.version ?? null,
    findWord: word => {
      const row = words.findRow(escapeText(word));
      return row && decodeWordRow(row);
    },
    findWordsByPrefix: prefix =>
      words.findRowsByPrefix(escapeText(prefix)).map(decodeWordRow),
    findEntry: (headword, leadingPos) => {
      const row = entries.findRow(escapeText(headword));
      const senses = listSenseFields(row ?? [], leadingPos).map(field =>
        decodeSense(field, findDefinition),
      );
      return row && senses.length > 0 && senses.every(sense => sense !== null)
        ? decodeEntryRow(row, senses)
        : null;
    },
    findFirstSense: (headword, leadingPos) => {
      const fields = listSenseFields(
        entries.findRow(escapeText(headword)) ?? [],
        leadingPos,
      );
      return fields.length > 0 ? decodeSense(fields[0], findDefinition) : null;
    },
    findPrefixMatches: prefix =>
      prefixMatches.findRow(prefix)?.slice(1).map(unescapeText) ?? null,
    findFoodPhrase: word => foodPhrases.findRow(word)?.[1] ?? null,
    findSpellingBucket: wordLength =>
      readDataFile(
        dataSource.spellingBucketLoaders[wordLength],
        isSpellingBucket,
      ),
  };
};
