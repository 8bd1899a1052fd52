import {loadDictionary} from '../../dictionary/loadDictionary';
import {composePage} from '../composePage';
import type {RecognizedLine} from '../types';

const dictionary = loadDictionary();

export const composeParagraphs = (lines: RecognizedLine[]): string[] =>
  composePage(lines, Infinity, dictionary).text.trimEnd().split('\n');
