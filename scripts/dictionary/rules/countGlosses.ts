import type {InflectionsByForm, SourceSense} from '../types';
import {collectWordsAndBases} from './splitWords';

/** Returns, by word, the number of distinct definitions and examples that use it or its forms. */
export const countGlosses = (
  senses: SourceSense[],
  inflectionsByForm: InflectionsByForm,
): Map<string, number> => {
  const glosses = new Set(
    senses.flatMap(({definition, examples}) => [definition, ...examples]),
  );
  const glossCounts = new Map<string, number>();
  for (const gloss of glosses) {
    for (const word of collectWordsAndBases(gloss, inflectionsByForm)) {
      glossCounts.set(word, (glossCounts.get(word) ?? 0) + 1);
    }
  }
  return glossCounts;
};
