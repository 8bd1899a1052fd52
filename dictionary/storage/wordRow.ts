import type {PartOfSpeech, WordFrequency} from '../types';
import type {Row} from './sortedTable';

/** A headword or an inflected form, without any senses. */
export interface WordRecord extends WordFrequency {
  word: string;
  /** The entry that `word` opens, then its alternates. */
  headwords: string[];
  /** For an inflected form, the part of speech to show first: verb for "running". */
  leadingPos?: PartOfSpeech;
  /** Offensive words and unattested forms are never suggested or completed. */
  isHidden: boolean;
}

const LIST_SEPARATOR = '|';
const RARE_FLAG = 'r';
const HIDDEN_FLAG = 'h';

/** A row stores an index into this list. */
const LEADING_POS_VALUES: (PartOfSpeech | undefined)[] = [
  undefined,
  'noun',
  'verb',
  'adjective',
  'adverb',
];

export const encodeWordRow = (record: WordRecord): Row => {
  const {word, score, isRare, isHidden, headwords, leadingPos} = record;
  const flags = (isRare ? RARE_FLAG : '') + (isHidden ? HIDDEN_FLAG : '');
  const row = [word, String(score), flags];
  const headwordList = headwords.join(LIST_SEPARATOR);
  return headwordList === word
    ? row
    : [...row, headwordList, String(LEADING_POS_VALUES.indexOf(leadingPos))];
};

// Array destructuring is avoided here: it is several times slower on Hermes.
export const decodeWordRow = (row: Row): WordRecord => {
  const flags = row[2] ?? '';
  return {
    word: row[0],
    score: Number(row[1]),
    isRare: flags.includes(RARE_FLAG),
    isHidden: flags.includes(HIDDEN_FLAG),
    headwords: row[3]?.split(LIST_SEPARATOR) ?? [row[0]],
    leadingPos: LEADING_POS_VALUES[Number(row[4] ?? 0)],
  };
};
