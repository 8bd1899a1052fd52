import {loadDictionary} from '../../dictionary/loadDictionary';
import {findSentence} from '../findSentence';
import {readPage} from '../readPage';
import type {PageText, Point, WordChip} from '../types';
import {layOutLines} from './layOutLines';

export const dictionary = loadDictionary();

export const readRows = (rows: string[], tapPoint: Point | null = null) =>
  readPage(layOutLines(rows), tapPoint, dictionary, Infinity);

export const getWords = (chips: WordChip[]) => chips.map(chip => chip.word);

export const getSentenceText = ({text, chips}: PageText, word: string) => {
  const span = chips.find(chip => chip.word === word)?.span;
  if (span === undefined) {
    throw new Error(`The page has no chip for "${word}"`);
  }
  return findSentence(text, span)?.text;
};
