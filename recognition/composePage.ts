import type {Dictionary} from '../dictionary/types';
import {groupRows} from './groupRows';
import {measureSegments, mergeSegments} from './measureSegments';
import {resolveLineEnd} from './resolveLineEnd';
import {splitColumns} from './splitColumns';
import {splitParagraphs} from './splitParagraphs';
import type {RecognizedLine, RecognizedWord, TextSpan} from './types';

/** A printed line and its span in the page's text. */
export interface PageLine extends TextSpan {
  words: RecognizedWord[];
}

export interface Page {
  /** In reading order, with line-end hyphens resolved. "\n" ends each paragraph. */
  text: string;
  lines: PageLine[];
}

export const composePage = (
  recognizedLines: RecognizedLine[],
  dictionary: Dictionary,
): Page => {
  const paragraphs = splitColumns(groupRows(measureSegments(recognizedLines)))
    .map(rows => rows.map(mergeSegments))
    .flatMap(splitParagraphs);
  const lastLines = new Set(paragraphs.map(lines => lines[lines.length - 1]));

  const page: Page = {text: '', lines: []};
  paragraphs.flat().forEach((line, index, lines) => {
    const start = page.text.length;
    const separator = lastLines.has(line) ? '\n' : ' ';
    page.text += resolveLineEnd(
      line.text,
      lines[index + 1]?.text ?? '',
      separator,
      dictionary,
    );
    page.lines.push({words: line.words, start, end: page.text.length});
  });
  return page;
};
