import {tokenizeText} from './tokenizeText';
import type {Sentence, TextSpan} from './types';

const formatExcerpt = (text: string, {start, end}: TextSpan): string =>
  (start > 0 ? '…' : '') +
  text.slice(start, end) +
  (end < text.length ? '…' : '');

/** Cuts the sentence around its word, at word boundaries, to `maxLength` UTF-16 units. */
export const truncateSentence = (
  {text, wordSpan}: Sentence,
  maxLength: number,
): string => {
  if (text.length <= maxLength) {
    return text;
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
  return fitsMaxLength({start, end})
    ? formatExcerpt(text, {start, end})
    : text.slice(start, end).slice(0, maxLength);
};
