import type {Dictionary} from '../dictionary/types';
import {splitBetween} from './arrays';
import {
  CROPPED_TEXT_MARKER,
  findIllegibleLines,
  hasCroppedSides,
  splitCroppedLine,
} from './croppedText';
import {groupRows} from './groupRows';
import {
  joinWords,
  measureSegments,
  mergeSegments,
  type Segment,
} from './measureSegments';
import {resolveLineEnd} from './resolveLineEnd';
import {splitColumns} from './splitColumns';
import {isProseColumn, splitParagraphs} from './splitParagraphs';
import type {RecognizedLine, RecognizedWord, TextSpan} from './types';

/** A printed line, or one part of a cropped line. */
interface LineContent {
  words: RecognizedWord[];
  isIllegible: boolean;
  /** Whether the guide's edge may have cut letters from `words`. */
  isCropped: boolean;
}

interface SeparatedLine extends LineContent {
  separator: string;
}

/** The span is in the page's text. */
export interface PageLine extends LineContent, TextSpan {}

interface Page {
  /** In reading order, with line-end hyphens resolved. "\n" ends each paragraph. */
  text: string;
  lines: PageLine[];
}

const composeWholeColumn = (
  column: Segment[],
  illegibleLines: Segment[],
): SeparatedLine[] => {
  const isEitherIllegible = (line: Segment, nextLine: Segment) =>
    illegibleLines.includes(line) || illegibleLines.includes(nextLine);
  return splitParagraphs(column)
    .flatMap(paragraph => splitBetween(paragraph, isEitherIllegible))
    .flatMap(paragraph =>
      paragraph.map((line, index) => ({
        words: line.words,
        isIllegible: illegibleLines.includes(line),
        isCropped: false,
        separator: index === paragraph.length - 1 ? '\n' : ' ',
      })),
    );
};

/** Text is missing between the lines, so each line and each cropped word is a paragraph. */
const composeCroppedColumn = (
  column: Segment[],
  illegibleLines: Segment[],
  imageWidth: number,
): SeparatedLine[] => {
  const isProse = isProseColumn(column);
  return splitParagraphs(column)
    .flat()
    .flatMap(line => {
      const isIllegible = illegibleLines.includes(line);
      return splitCroppedLine(line, imageWidth).map((part, index, parts) => {
        const isContinued =
          !part.isCropped && (isProse || index < parts.length - 1);
        return {
          words: part.words,
          isIllegible,
          isCropped: part.isCropped || isIllegible,
          separator: isContinued ? `${CROPPED_TEXT_MARKER}\n` : '\n',
        };
      });
    });
};

export const composePage = (
  recognizedLines: RecognizedLine[],
  imageWidth: number,
  dictionary: Dictionary,
): Page => {
  const rows = groupRows(measureSegments(recognizedLines));
  const lines = splitColumns(rows).flatMap(columnRows => {
    const column = columnRows.map(mergeSegments);
    const illegibleLines = findIllegibleLines(column, dictionary);
    return hasCroppedSides(column, imageWidth, dictionary)
      ? composeCroppedColumn(column, illegibleLines, imageWidth)
      : composeWholeColumn(column, illegibleLines);
  });
  const texts = lines.map(({words}) => joinWords(words));

  const page: Page = {text: '', lines: []};
  lines.forEach(({separator, ...line}, index) => {
    const start = page.text.length;
    const nextText = texts[index + 1] ?? '';
    page.text += resolveLineEnd(texts[index], nextText, separator, dictionary);
    page.lines.push({...line, start, end: page.text.length});
  });
  return page;
};
