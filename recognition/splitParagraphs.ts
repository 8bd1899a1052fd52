import {computeMedian, splitBetween} from './arrays';
import {findSentenceEnds} from './findSentenceEnds';
import {startsWithLowercase} from './letterCase';
import {hasWideGap, joinWords, type Segment} from './measureSegments';
import {hasTrailingPrice, isPrice} from './prices';

// In text heights. Pitch is the distance between consecutive lines.
const MAX_LINE_PITCH = 3;
const MAX_INDENT = 2;
/** Relative to the column's median pitch. */
const MAX_PITCH_RATIO = 1.6;
/** Relative to the text height of the next line. */
const MIN_HEADING_HEIGHT_RATIO = 1.5;
/** The share of a column's lines that start with a lowercase letter. */
const MIN_PROSE_LOWERCASE_RATIO = 0.7;

// A heading or a menu item neither starts nor ends with one of these.
const CONNECTIVES = 'and|or|of|to|in|on|off|at|by|for|from|with|is|are|be|not';
const CONNECTIVE_AT_END = new RegExp(
  `(?:[,;&]|(?:^| )(?:${CONNECTIVES}|a|an|the|no))$`,
  'i',
);
const CONNECTIVE_AT_START = new RegExp(`^(?:${CONNECTIVES}|i|&)(?: |$)`, 'i');

const getWidth = (line: Segment): number => line.right - line.left;

/** An amount that only the gap before it marks as a price: "Foie gras     19". */
const endsWithBarePrice = ({words, text, textHeight}: Segment): boolean => {
  const [word, lastWord] = words.slice(-2);
  return (
    lastWord !== undefined &&
    hasWideGap(word, lastWord, textHeight) &&
    isPrice(lastWord.text) &&
    !hasTrailingPrice(text)
  );
};

const endsWithPrice = (line: Segment): boolean =>
  hasTrailingPrice(line.text) || endsWithBarePrice(line);

/** The page's text keeps no gaps, so a bare price would read as part of the dish. */
const removeBarePrice = (line: Segment): Segment => {
  const words = line.words.slice(0, -1);
  return endsWithBarePrice(line)
    ? {...line, words, text: joinWords(words)}
    : line;
};

/** Menus and signs have no sentence punctuation, and many of their lines are capitalized. */
export const isProseColumn = (lines: Segment[]): boolean =>
  lines.some(line => findSentenceEnds(line.text).length > 0) ||
  lines.filter(line => startsWithLowercase(line.text)).length >=
    MIN_PROSE_LOWERCASE_RATIO * lines.length;

/** Splits the lines of one column into paragraphs, headings and menu items. */
export const splitParagraphs = (lines: Segment[]): Segment[][] => {
  const pitches = lines
    .slice(1)
    .map((line, index) => line.startY - lines[index].startY);
  const medianPitch = computeMedian(pitches);
  const medianWidth = computeMedian(lines.map(getWidth));
  const isProse = isProseColumn(lines);
  const isMenu = !isProse || lines.filter(endsWithPrice).length > 1;

  const paragraphs = splitBetween(lines, (line, nextLine, index) => {
    const textHeight = Math.max(line.textHeight, nextLine.textHeight);
    const maxPitch = Math.min(
      MAX_LINE_PITCH * textHeight,
      MAX_PITCH_RATIO * medianPitch,
    );
    if (pitches[index] > maxPitch || (isMenu && endsWithPrice(line))) {
      return true;
    }
    if (
      startsWithLowercase(nextLine.text) ||
      CONNECTIVE_AT_END.test(line.text)
    ) {
      return false;
    }
    if (!isProse) {
      return !CONNECTIVE_AT_START.test(nextLine.text);
    }
    // A line ends its paragraph if the next word would have fitted on it.
    const columnWidth = Math.max(medianWidth, getWidth(nextLine));
    const hasRoomForNextWord =
      columnWidth - getWidth(line) >
      nextLine.words[0].box.width + MAX_INDENT * textHeight;
    return (
      hasRoomForNextWord ||
      line.textHeight >= MIN_HEADING_HEIGHT_RATIO * nextLine.textHeight
    );
  });
  return isMenu
    ? paragraphs.map(paragraph => paragraph.map(removeBarePrice))
    : paragraphs;
};
