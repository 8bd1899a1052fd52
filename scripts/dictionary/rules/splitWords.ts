import type {InflectionsByForm} from '../types';

export const splitWords = (text: string): string[] =>
  text.toLowerCase().match(/[a-z0-9]+/g) ?? [];

export const listWordsAndBases = (
  text: string,
  inflectionsByForm: InflectionsByForm,
): string[] =>
  splitWords(text).flatMap(word => [
    word,
    ...(inflectionsByForm.get(word) ?? []).map(({base}) => base),
  ]);
