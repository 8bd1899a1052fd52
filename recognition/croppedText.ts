import type {Dictionary} from '../dictionary/types';
import {splitBetween} from './arrays';
import type {Segment} from './measureSegments';
import {endsWithHyphen} from './resolveLineEnd';
import {isProseColumn} from './splitParagraphs';
import {tokenizeText} from './tokenizeText';
import type {RecognizedWord} from './types';

/** Ends a line whose continuation lies outside the guide. */
export const CROPPED_TEXT_MARKER = ' …';

const MIN_LINE_FRAGMENT_COUNT = 3;
const MIN_LINE_FRAGMENT_RATIO = 1 / 3;
const MIN_SIDE_FRAGMENT_COUNT = 2;
/** In text heights. A recognizer can leave a partial letter out of a word's box. */
const MAX_SIDE_GAP = 0.25;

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

const touchesImageSide = ({box}: RecognizedWord, imageWidth: number): boolean =>
  Math.min(box.x, imageWidth - box.x - box.width) <= MAX_SIDE_GAP * box.height;

/** Text that merely fills the image also touches its sides, but with whole or hyphenated words. */
export const hasCroppedSides = (
  column: Segment[],
  imageWidth: number,
  dictionary: Dictionary,
): boolean => {
  const fragments = column
    .flatMap(line => line.words)
    .filter(
      (word, index, words) =>
        touchesImageSide(word, imageWidth) &&
        !endsWithHyphen(word.text) &&
        !endsWithHyphen(words[index - 1]?.text ?? ''),
    )
    .flatMap(word => tokenizeText(word.text))
    .filter(({word}) => /\D/.test(word) && isFragment(word, dictionary));
  return fragments.length >= MIN_SIDE_FRAGMENT_COUNT;
};

/** Separates the words that may lack letters from the whole words between them. */
export const splitCroppedLine = ({words}: Segment, imageWidth: number) => {
  const isCropped = (word: RecognizedWord) =>
    touchesImageSide(word, imageWidth) || endsWithHyphen(word.text);
  return splitBetween(
    words,
    (word, nextWord) => isCropped(word) || isCropped(nextWord),
  ).map(run => ({words: run, isCropped: isCropped(run[0])}));
};
