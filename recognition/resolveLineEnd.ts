import {HYPHENS} from '../dictionary/characterSets';
import type {Dictionary} from '../dictionary/types';
import {removePossessive, tokenizeText} from './tokenizeText';

const SOFT_HYPHEN = '\u00ad';
const HYPHEN = new RegExp(`[${HYPHENS}${SOFT_HYPHEN}]`);
const UNSPACED_DASH_AT_END = /\S(?:[–—]|--)$/;

export const endsWithHyphen = (line: string): boolean =>
  HYPHEN.test(line.slice(-1));

/** Returns null when the halves around the hyphen that ends `line` are two words. */
const resolveHyphen = (
  line: string,
  nextLine: string,
  dictionary: Dictionary,
): string | null => {
  const head = tokenizeText(line).pop();
  const tail = tokenizeText(nextLine).shift();
  if (head?.end !== line.length - 1 || tail?.start !== 0) {
    return null;
  }
  const isWord = (word: string) =>
    dictionary.findHeadwords(removePossessive(word)).length > 0;
  const lineWithoutHyphen = line.slice(0, -1);

  if (isWord(head.word + tail.word)) {
    return lineWithoutHyphen;
  }
  if (isWord(`${head.word}-${tail.word}`)) {
    return line;
  }
  // The break can fall inside one part of an unlisted compound: "half-for-" + "gotten".
  const brokenPart = head.word.split('-').pop() + tail.word.split('-')[0];
  return isWord(brokenPart) ? lineWithoutHyphen : null;
};

/**
 * Returns `line` with the ending that lets `nextLine` be appended to it: `separator`,
 * unless a word continues across the break. Both lines must be trimmed.
 */
export const resolveLineEnd = (
  line: string,
  nextLine: string,
  separator: string,
  dictionary: Dictionary,
): string => {
  if (line.endsWith(SOFT_HYPHEN)) {
    return line.slice(0, -1);
  }
  if (separator === ' ' && UNSPACED_DASH_AT_END.test(line)) {
    return line;
  }
  const joinedLine = endsWithHyphen(line)
    ? resolveHyphen(line, nextLine, dictionary)
    : null;
  return joinedLine ?? line + separator;
};
