import type {Database} from '../storage/openDatabase';
import type {WordRecord} from '../storage/wordRow';
import type {PartOfSpeech, WordPart} from '../types';

export interface WordMatch {
  /** The record whose entry opens. */
  record: WordRecord;
  /** Empty unless the word was split to find `record`. */
  parts: WordPart[];
}

export type Matcher = (database: Database, word: string) => WordMatch | null;

export const hasAnyPos = (
  record: WordRecord,
  partsOfSpeech: PartOfSpeech[],
): boolean => partsOfSpeech.some(pos => record.partsOfSpeech.includes(pos));

export const createAffixPart = (affix: string): WordPart => ({
  text: affix,
  headword: affix,
});
