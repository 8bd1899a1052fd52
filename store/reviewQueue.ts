import type {VocabItem} from './vocabulary';

const MAX_ROUND_SIZE = 20;

const getDueAt = (item: VocabItem) => item.review?.dueAt ?? item.addedAt;

/** An item that has never been reviewed is always due. */
export const filterDueItems = (
  items: readonly VocabItem[],
  now: Date,
): VocabItem[] => {
  const timestamp = now.toISOString();
  return items.filter(({review}) => !review || review.dueAt <= timestamp);
};

/** The due items, longest overdue first. */
export const createReviewRound = (
  items: readonly VocabItem[],
  now: Date,
): VocabItem[] =>
  filterDueItems(items, now)
    .sort((left, right) => (getDueAt(left) < getDueAt(right) ? -1 : 1))
    .slice(0, MAX_ROUND_SIZE);

/** `items` must not be empty. */
export const findNextDueDate = (items: readonly VocabItem[]): Date =>
  new Date(
    items
      .map(getDueAt)
      .reduce((earliest, dueAt) => (dueAt < earliest ? dueAt : earliest)),
  );
