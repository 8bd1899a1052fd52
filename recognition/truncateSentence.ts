import {tokenizeText} from './tokenizeText';
import type {Sentence, TextSpan} from './types';

const ELLIPSIS = '…';

const formatExcerpt = (text: string, {start, end}: TextSpan): string =>
  (start > 0 ? ELLIPSIS : '') +
  text.slice(start, end) +
  (end < text.length ? ELLIPSIS : '');

/**
 * Cuts the sentence around its word, at word boundaries, to `maxLength` UTF-16 units.
 * `maxLength` must hold the word and two ellipses.
 */
export const truncateSentence = (
  {text, wordSpan}: Sentence,
  maxLength: number,
): Sentence => {
  if (text.length <= maxLength) {
    return {text, wordSpan};
  }
  const tokens = tokenizeText(text);
  // The outermost boundaries are those of `text`, to include its quotes and punctuation.
  const starts = [0, ...tokens.slice(1).map(token => token.start)]
    .filter(offset => offset < wordSpan.start)
    .reverse();
  const ends = [
    ...tokens.slice(0, -1).map(token => token.end),
    text.length,
  ].filter(offset => offset > wordSpan.end);
  const fitsMaxLength = (span: TextSpan) =>
    formatExcerpt(text, span).length <= maxLength;

  let {start, end} = wordSpan;
  for (let index = 0; index < Math.max(starts.length, ends.length); index++) {
    if (index < starts.length && fitsMaxLength({start: starts[index], end})) {
      start = starts[index];
    }
    if (index < ends.length && fitsMaxLength({start, end: ends[index]})) {
      end = ends[index];
    }
  }
  const offset = start > 0 ? ELLIPSIS.length - start : 0;
  return {
    text: formatExcerpt(text, {start, end}),
    wordSpan: {start: wordSpan.start + offset, end: wordSpan.end + offset},
  };
};
