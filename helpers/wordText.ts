import type {WordPart, WordSummary} from '../dictionary/types';

export const formatWordParts = (parts: WordPart[]): string =>
  parts.map(part => part.text).join(' + ');

/** One line for a list row. A match by parts omits `firstSense`, which defines only one part. */
export const formatWordSummary = (
  word: string,
  {headword, firstSense, parts}: WordSummary,
): string => {
  if (parts.length > 0) {
    return formatWordParts(parts);
  }
  return headword === word
    ? firstSense.definition
    : `${headword} · ${firstSense.definition}`;
};
