import type {PageLine} from './composePage';
import type {Token} from './tokenizeText';
import type {Point, Rect, TextSpan} from './types';

interface WordBox extends TextSpan {
  box: Rect;
}

const locateWords = (line: PageLine): WordBox[] => {
  let offset = line.start;
  return line.words.map(({text, box}) => {
    const start = offset;
    offset += text.length + 1;
    // The last word is one character shorter when its hyphen was removed.
    return {start, end: Math.min(start + text.length, line.end), box};
  });
};

/**
 * The distance from `point` to the part of `word` that `token` covers, assuming characters
 * of equal width. It is measured to the midline, since boxes overlap on a tilted page.
 */
const measureDistance = (point: Point, token: Token, word: WordBox): number => {
  const {box, start, end} = word;
  const characterWidth = box.width / (end - start);
  const left = box.x + Math.max(token.start - start, 0) * characterWidth;
  const right = box.x + (Math.min(token.end, end) - start) * characterWidth;
  return Math.hypot(
    Math.max(left - point.x, point.x - right, 0),
    box.y + box.height / 2 - point.y,
  );
};

/** One box can hold several tokens ("paused—aghast"), and one token can span two boxes. */
export const findTappedToken = (
  tokens: Token[],
  lines: PageLine[],
  tapPoint: Point,
): Token | null => {
  const words = lines.flatMap(locateWords);
  let nearestToken: Token | null = null;
  let minDistance = Infinity;
  let tokenIndex = 0;
  let wordIndex = 0;

  while (tokenIndex < tokens.length && wordIndex < words.length) {
    const token = tokens[tokenIndex];
    const word = words[wordIndex];
    const isOverlapping = token.start < word.end && word.start < token.end;
    const distance = isOverlapping
      ? measureDistance(tapPoint, token, word)
      : Infinity;
    if (distance < minDistance) {
      minDistance = distance;
      nearestToken = token;
    }
    if (token.end < word.end) {
      tokenIndex += 1;
    } else {
      wordIndex += 1;
    }
  }
  return nearestToken;
};
