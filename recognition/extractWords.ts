import type {Dictionary} from '../dictionary/types';
import {resolveLineEnd} from './resolveLineEnd';
import {hasChipLength, tokenizeText} from './tokenizeText';

/** Lowercase, unique, in reading order and uncapped. "\n" separates the lines of `text`. */
export const extractWords = (
  text: string,
  dictionary: Dictionary,
): string[] => {
  const lines = text.split('\n').map(line => line.trim());
  const joinedText = lines
    .map((line, index) =>
      resolveLineEnd(line, lines[index + 1] ?? '', ' ', dictionary),
    )
    .join('');
  const tokens = tokenizeText(joinedText).filter(hasChipLength);
  return [...new Set(tokens.map(token => token.word))];
};
