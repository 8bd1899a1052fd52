import {normalizeWord, removeAccents} from '../../dictionary/normalizeWord';
import type {VocabItem} from '../../store/vocabulary';

export const SORT_ORDERS = ['newest', 'alphabetical'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

/** Headwords are lowercase, so without accents they compare correctly with no collator. */
const sortAlphabetically = (items: readonly VocabItem[]): VocabItem[] =>
  items
    .map(item => ({item, key: removeAccents(item.headword)}))
    .sort((left, right) => (left.key < right.key ? -1 : 1))
    .map(({item}) => item);

export const sortVocabItems = (
  items: readonly VocabItem[],
  order: SortOrder,
): readonly VocabItem[] =>
  order === 'newest' ? items : sortAlphabetically(items);

/** `removeAccents` is slow on Hermes, and an ASCII initial rules out most rows without it. */
const hasPrefix = (headword: string, prefix: string): boolean =>
  (headword[0] === prefix[0] || headword[0] > 'z') &&
  removeAccents(headword).startsWith(prefix);

export const filterByPrefix = (
  items: readonly VocabItem[],
  query: string,
): readonly VocabItem[] => {
  const prefix = removeAccents(normalizeWord(query));
  return prefix === ''
    ? items
    : items.filter(item => hasPrefix(item.headword, prefix));
};
