import {normalizeWord, removeAccents} from '../../dictionary/normalizeWord';
import type {VocabItem} from '../../store/vocabulary';

export const SORT_ORDERS = ['newest', 'alphabetical'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

// Headwords are lowercase and unaccented, so they compare and match without a collator.

export const sortVocabItems = (
  items: readonly VocabItem[],
  order: SortOrder,
): readonly VocabItem[] =>
  order === 'newest'
    ? items
    : [...items].sort((left, right) =>
        left.headword < right.headword ? -1 : 1,
      );

export const filterByPrefix = (
  items: readonly VocabItem[],
  query: string,
): readonly VocabItem[] => {
  const prefix = removeAccents(normalizeWord(query));
  return prefix === ''
    ? items
    : items.filter(item => item.headword.startsWith(prefix));
};
