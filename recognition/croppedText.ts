import type {Dictionary} from '../dictionary/types';
import type {Segment} from './measureSegments';
import {endsWithHyphen} from './resolveLineEnd';
import {isProseColumn} from './splitParagraphs';
import {tokenizeText} from './tokenizeText';

/** Stands for the text that the sides of the guide cut out between two lines. */
export const CROPPED_TEXT_MARKER = ' … ';

const MIN_LINE_FRAGMENT_COUNT = 3;
const MIN_LINE_FRAGMENT_RATIO = 1 / 3;
const MIN_CROPPED_BREAK_COUNT = 2;
const MIN_CROPPED_BREAK_RATIO = 0.4;

const LOWERCASE_WORD = /^[a-z]+(?=[.,;:!?]?$)/;
/** A capitalized word of five or more letters, or anything with a digit. */
const NAME_OR_NUMBER = /^[A-Z][a-z]{4}|\d/;
// The dictionary cannot judge these: it lists most letter pairs as symbols or abbreviations.
const SHORT_WORDS = new Set([
  ...'a i ah am an as at be by do dr go he if in is it me mr my no'.split(' '),
  ...'of oh on or so st to up us we à al au de di du el en la le'.split(' '),
]);

const isFragment = (word: string, dictionary: Dictionary): boolean =>
  word.length <= 2
    ? !SHORT_WORDS.has(word)
    : dictionary.getWordFrequency(word).score === 0;

const isIllegible = ({text}: Segment, dictionary: Dictionary): boolean => {
  const tokens = tokenizeText(text).filter(
    ({start, end}) => !NAME_OR_NUMBER.test(text.slice(start, end)),
  );
  const fragments = tokens.filter(({word}) => isFragment(word, dictionary));
  return (
    fragments.length >=
    Math.max(MIN_LINE_FRAGMENT_COUNT, MIN_LINE_FRAGMENT_RATIO * tokens.length)
  );
};

/**
 * The first and last line of `column`, if the guide's edge cut them into nonsense. Only
 * prose is checked, since a menu line can be all foreign words.
 */
export const findIllegibleLines = (
  column: Segment[],
  dictionary: Dictionary,
): Segment[] =>
  column.length > 1 && isProseColumn(column)
    ? [column[0], column[column.length - 1]].filter(line =>
        isIllegible(line, dictionary),
      )
    : [];

/** Whether the guide cut the lines short, judged by the fragments at their breaks. */
export const hasCroppedSides = (
  paragraph: Segment[],
  dictionary: Dictionary,
): boolean => {
  const croppedBreaks = paragraph.slice(1).filter((nextLine, index) => {
    const {text, words} = paragraph[index];
    return (
      !endsWithHyphen(text) &&
      [words[words.length - 1], nextLine.words[0]].some(word => {
        const match = LOWERCASE_WORD.exec(word.text);
        return match !== null && isFragment(match[0], dictionary);
      })
    );
  });
  return (
    croppedBreaks.length >=
    Math.max(
      MIN_CROPPED_BREAK_COUNT,
      MIN_CROPPED_BREAK_RATIO * (paragraph.length - 1),
    )
  );
};
