import type {Dictionary} from '../dictionary/types';
import {splitBetween} from './arrays';
import {
  CROPPED_TEXT_MARKER,
  findIllegibleLines,
  hasCroppedSides,
} from './croppedText';
import {groupRows} from './groupRows';
import {measureSegments, mergeSegments, type Segment} from './measureSegments';
import {resolveLineEnd} from './resolveLineEnd';
import {splitColumns} from './splitColumns';
import {splitParagraphs} from './splitParagraphs';
import type {RecognizedLine, RecognizedWord, TextSpan} from './types';

/** A printed line and its span in the page's text. */
export interface PageLine extends TextSpan {
  words: RecognizedWord[];
  isIllegible: boolean;
}

interface Page {
  /** In reading order, with line-end hyphens resolved. "\n" ends each paragraph. */
  text: string;
  lines: PageLine[];
}

const assignSeparators = (paragraph: Segment[], dictionary: Dictionary) => {
  const innerSeparator = hasCroppedSides(paragraph, dictionary)
    ? CROPPED_TEXT_MARKER
    : ' ';
  return paragraph.map((line, index) => ({
    line,
    separator: index === paragraph.length - 1 ? '\n' : innerSeparator,
  }));
};

export const composePage = (
  recognizedLines: RecognizedLine[],
  dictionary: Dictionary,
): Page => {
  const rows = groupRows(measureSegments(recognizedLines));
  const columns = splitColumns(rows).map(column => column.map(mergeSegments));
  const illegibleLines = new Set(
    columns.flatMap(column => findIllegibleLines(column, dictionary)),
  );
  const isEitherIllegible = (line: Segment, nextLine: Segment) =>
    illegibleLines.has(line) || illegibleLines.has(nextLine);
  const separatedLines = columns
    .flatMap(splitParagraphs)
    .flatMap(paragraph => splitBetween(paragraph, isEitherIllegible))
    .flatMap(paragraph => assignSeparators(paragraph, dictionary));

  const page: Page = {text: '', lines: []};
  separatedLines.forEach(({line, separator}, index) => {
    const start = page.text.length;
    const nextText = separatedLines[index + 1]?.line.text ?? '';
    page.text += resolveLineEnd(line.text, nextText, separator, dictionary);
    page.lines.push({
      start,
      end: page.text.length,
      words: line.words,
      isIllegible: illegibleLines.has(line),
    });
  });
  return page;
};
