import type {InflectionsByForm} from '../types';

const splitWords = (text: string): string[] =>
  text.toLowerCase().match(/[a-z0-9]+/g) ?? [];

/** A synset's examples are shared by its synonyms. Keeps those that use `headword` or its forms. */
export const filterExamples = (
  examples: string[],
  headword: string,
  inflectionsByForm: InflectionsByForm,
): string[] =>
  examples.filter(example => {
    const wordsAndBases = splitWords(example).flatMap(word => [
      word,
      ...(inflectionsByForm.get(word) ?? []).map(({base}) => base),
    ]);
    return splitWords(headword).every(word => wordsAndBases.includes(word));
  });
