import {CROPPED_TEXT_MARKER} from './croppedText';
import {findSentenceEnds, FOOTNOTE_MARKS} from './findSentenceEnds';
import {startsWithLowercase} from './letterCase';
import {hasTrailingPrice, removeTrailingPrice} from './prices';
import {tokenizeText} from './tokenizeText';
import type {Sentence, TextSpan} from './types';

const MAX_HEADING_WORD_COUNT = 5;
const MAX_MENU_ITEM_WORD_COUNT = 14;
const ELLIPSIS_AT_START = /^(?:…|\. ?\.)/;
const CLOSING_PUNCTUATION_AT_END = /[.…:]["'”’]?$/;
const MARKER_AT_END = new RegExp(`[,;:]?${CROPPED_TEXT_MARKER}$`);
// A mark after a space or inside a word is not a footnote's: "see § 4", "2*3".
const FOOTNOTE_REFERENCE = new RegExp(
  `(^|\\S)[${FOOTNOTE_MARKS}]+(?!\\w)`,
  'g',
);

const removeFootnoteMarks = (text: string): string =>
  text.replace(FOOTNOTE_REFERENCE, '$1');

/** A number does not count. */
const countWords = (text: string): number =>
  tokenizeText(text).filter(({word}) => /\D/.test(word)).length;

/** Headings, menu items and signs are complete without closing punctuation; prose is not. */
const isUnpunctuatedProse = (
  paragraph: string,
  precedingText: string,
): boolean => {
  if (paragraph.endsWith(CROPPED_TEXT_MARKER)) {
    return true;
  }
  if (hasTrailingPrice(paragraph)) {
    return false;
  }
  const followsProse =
    precedingText === ''
      ? startsWithLowercase(paragraph)
      : findSentenceEnds(precedingText).includes(precedingText.length);
  const maxWordCount = followsProse
    ? MAX_HEADING_WORD_COUNT
    : MAX_MENU_ITEM_WORD_COUNT;
  return countWords(paragraph) > maxWordCount;
};

/**
 * The sentence around `wordSpan` in `text` (a `PageText.text`), with an ellipsis on each
 * side that the guide cut. Null when the word stands alone.
 */
export const findSentence = (
  text: string,
  wordSpan: TextSpan,
): Sentence | null => {
  const paragraphStart = text.lastIndexOf('\n', wordSpan.start) + 1;
  const [paragraph] = text.slice(paragraphStart).split('\n', 1);
  const wordStart = wordSpan.start - paragraphStart;
  const wordEnd = wordSpan.end - paragraphStart;
  const sentenceEnds = findSentenceEnds(paragraph);
  const start = sentenceEnds.filter(offset => offset <= wordStart).pop();
  const end = sentenceEnds.find(offset => offset >= wordEnd);

  const textBefore = removeFootnoteMarks(
    paragraph.slice(start, wordStart),
  ).trimStart();
  const word = paragraph.slice(wordStart, wordEnd);
  const textAfter = removeTrailingPrice(
    removeFootnoteMarks(paragraph.slice(wordEnd, end)).replace(
      MARKER_AT_END,
      '',
    ),
  ).trimEnd();
  const sentenceText = textBefore + word + textAfter;
  if (countWords(sentenceText) < 2) {
    return null;
  }

  const canBeCut =
    sentenceEnds.length > 0 ||
    isUnpunctuatedProse(paragraph, text.slice(0, paragraphStart).trimEnd());
  const isStartCut =
    canBeCut &&
    startsWithLowercase(sentenceText) &&
    !ELLIPSIS_AT_START.test(sentenceText);
  const isEndCut =
    canBeCut &&
    end === undefined &&
    !CLOSING_PUNCTUATION_AT_END.test(sentenceText);
  const prefix = isStartCut ? '…' : '';
  const wordOffset = prefix.length + textBefore.length;
  return {
    text: prefix + sentenceText + (isEndCut ? '…' : ''),
    wordSpan: {start: wordOffset, end: wordOffset + word.length},
  };
};
