import type {PartOfSpeech, WordFrequency} from '../types';
import {decodeList, encodeList, escapeText, unescapeText} from './escapeText';
import type {Row} from './sortedTable';

/** A headword or an inflected form, without any senses. */
export interface WordRecord extends WordFrequency {
  word: string;
  /** The entry that `word` opens, then its alternates. */
  headwords: string[];
  /** Empty for a proper name. For a form, those that produce it: only verb for "housed". */
  partsOfSpeech: PartOfSpeech[];
  /** Offensive words and unattested forms are never suggested or completed. */
  isHidden: boolean;
}

const RARE_FLAG = 'r';
const HIDDEN_FLAG = 'h';

const PARTS_OF_SPEECH: PartOfSpeech[] = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'other',
];

/** Every subset of the parts of speech. A row stores an index into this list. */
const POS_SUBSETS = PARTS_OF_SPEECH.reduce<PartOfSpeech[][]>(
  (subsets, pos) => [...subsets, ...subsets.map(subset => [...subset, pos])],
  [[]],
);

/** Each subset precedes its supersets, so the first that includes `partsOfSpeech` equals it. */
const findSubsetIndex = (partsOfSpeech: PartOfSpeech[]): number =>
  POS_SUBSETS.findIndex(subset =>
    partsOfSpeech.every(pos => subset.includes(pos)),
  );

/** A row is: word, score, subset index and flags, then the headwords unless `word` is the only one. */
export const encodeWordRow = (record: WordRecord): Row => {
  const {word, score, isRare, isHidden, headwords, partsOfSpeech} = record;
  const attributes =
    findSubsetIndex(partsOfSpeech) +
    (isRare ? RARE_FLAG : '') +
    (isHidden ? HIDDEN_FLAG : '');
  const row = [escapeText(word), String(score), attributes];
  const headwordList = encodeList(headwords);
  return headwordList === row[0] ? row : [...row, headwordList];
};

// Reads by index, since array destructuring compiles to a helper call on this hot path.
export const decodeWordRow = (row: Row): WordRecord => {
  const word = unescapeText(row[0]);
  const attributes = row[2] ?? '';
  return {
    word,
    score: Number(row[1]),
    partsOfSpeech: POS_SUBSETS[parseInt(attributes, 10)] ?? [],
    isRare: attributes.includes(RARE_FLAG),
    isHidden: attributes.includes(HIDDEN_FLAG),
    headwords: row[3] ? decodeList(row[3]) : [word],
  };
};

export const hasOwnEntry = ({word, headwords}: WordRecord): boolean =>
  headwords[0] === word;
