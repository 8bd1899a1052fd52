import {computeMedian, splitBetween} from './arrays';
import type {Point, RecognizedLine, RecognizedWord} from './types';

/** Consecutive words of one printed line, measured with the page's skew removed. */
export interface Segment {
  words: RecognizedWord[];
  text: string;
  left: number;
  right: number;
  /** Vertical centers of the first and last word, which differ on a curved page. */
  startY: number;
  endY: number;
  textHeight: number;
}

/** In text heights. Wider than the spaces of justified text. */
const MAX_WORD_GAP = 2.5;
/** In text heights, over the median gap of the same line. */
const MAX_EXTRA_GAP = 1;

const getCenter = ({box}: RecognizedWord): Point => ({
  x: box.x + box.width / 2,
  y: box.y + box.height / 2,
});

/** The mean slope of `lines`, weighted by their length. */
const estimateSkew = (lines: RecognizedLine[]): number => {
  let rise = 0;
  let run = 0;
  lines.forEach(({words}) => {
    const start = getCenter(words[0]);
    const end = getCenter(words[words.length - 1]);
    rise += end.y - start.y;
    run += end.x - start.x;
  });
  return run > 0 ? rise / run : 0;
};

export const joinWords = (words: RecognizedWord[]): string =>
  words.map(word => word.text).join(' ');

const createSegment = (
  words: RecognizedWord[],
  textHeight: number,
  skew: number,
): Segment => {
  const firstWord = words[0];
  const lastWord = words[words.length - 1];
  const start = getCenter(firstWord);
  const end = getCenter(lastWord);
  return {
    words,
    text: joinWords(words),
    left: firstWord.box.x + skew * start.y,
    right: lastWord.box.x + lastWord.box.width + skew * end.y,
    startY: start.y - skew * start.x,
    endY: end.y - skew * end.x,
    textHeight,
  };
};

const measureGap = (word: RecognizedWord, nextWord: RecognizedWord): number =>
  nextWord.box.x - (word.box.x + word.box.width);

export const hasWideGap = (
  word: RecognizedWord,
  nextWord: RecognizedWord,
  textHeight: number,
): boolean => measureGap(word, nextWord) > MAX_WORD_GAP * textHeight;

const splitLine = ({words}: RecognizedLine, skew: number): Segment[] => {
  const textHeight = computeMedian(words.map(word => word.box.height));
  const gaps = words
    .slice(1)
    .map((word, index) => measureGap(words[index], word));
  const maxGap = Math.min(
    MAX_WORD_GAP * textHeight,
    computeMedian(gaps) + MAX_EXTRA_GAP * textHeight,
  );
  return splitBetween(
    words,
    (word, nextWord) => measureGap(word, nextWord) > maxGap,
  ).map(segmentWords => createSegment(segmentWords, textHeight, skew));
};

/** Splits `lines` at every wide gap, since recognizers differ on whether one ends a line. */
export const measureSegments = (lines: RecognizedLine[]): Segment[] => {
  const nonEmptyLines = lines.filter(line => line.words.length > 0);
  const skew = estimateSkew(nonEmptyLines);
  return nonEmptyLines.flatMap(line => splitLine(line, skew));
};

export const mergeSegments = (segments: Segment[]): Segment =>
  segments.reduce((merged, segment) => ({
    ...merged,
    words: merged.words.concat(segment.words),
    text: `${merged.text} ${segment.text}`,
    right: segment.right,
    endY: segment.endY,
  }));
