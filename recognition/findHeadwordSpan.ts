import {removeAccents} from '../dictionary/normalizeWord';
import type {Dictionary} from '../dictionary/types';
import {removePossessive, tokenizeText} from './tokenizeText';
import type {TextSpan} from './types';

/** The first occurrence in `text` of `headword` or one of its forms. */
export const findHeadwordSpan = (
  text: string,
  headword: string,
  dictionary: Dictionary,
): TextSpan | null => {
  const tokens = tokenizeText(text);
  const wordCount = headword.split(' ').length;
  for (let index = 0; index + wordCount <= tokens.length; index++) {
    const run = tokens.slice(index, index + wordCount);
    const form = removeAccents(run.map(token => token.word).join(' '));
    if (
      form === headword ||
      dictionary.findHeadwords(removePossessive(form)).includes(headword)
    ) {
      return {start: run[0].start, end: run[wordCount - 1].end};
    }
  }
  return null;
};
