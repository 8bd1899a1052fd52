import {removeOuterPunctuation} from '../../dictionary/lookup/listPlainSpellings';
import {normalizeWord} from '../../dictionary/normalizeWord';
import type {Dictionary} from '../../dictionary/types';

/** Drops the quotes and punctuation around a pasted word, unless they are part of it ("a.m."). */
export const normalizeQuery = (
  query: string,
  dictionary: Dictionary,
): string => {
  const word = normalizeWord(query);
  const isHeadword = dictionary.summarizeWord(word)?.headword === word;
  return isHeadword ? word : removeOuterPunctuation(word).trim();
};
