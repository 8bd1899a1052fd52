import type {InflectionsByForm} from '../types';

export const splitWords = (text: string): string[] =>
  text.toLowerCase().match(/[a-z0-9]+/g) ?? [];

/** The words of `text`, and each base that one of them is a form of. */
export const collectWordsAndBases = (
  text: string,
  inflectionsByForm: InflectionsByForm,
): Set<string> => {
  const wordsAndBases = new Set<string>();
  for (const word of splitWords(text)) {
    wordsAndBases.add(word);
    inflectionsByForm.get(word)?.forEach(({base}) => wordsAndBases.add(base));
  }
  return wordsAndBases;
};
