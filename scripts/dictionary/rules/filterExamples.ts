import type {InflectionsByForm} from '../types';
import {collectWordsAndBases, splitWords} from './splitWords';

/** A synset's examples are shared by its synonyms. Keeps those that use `headword` or its forms. */
export const filterExamples = (
  examples: string[],
  headword: string,
  inflectionsByForm: InflectionsByForm,
): string[] =>
  examples.filter(example => {
    const wordsAndBases = collectWordsAndBases(example, inflectionsByForm);
    return splitWords(headword).every(word => wordsAndBases.has(word));
  });
