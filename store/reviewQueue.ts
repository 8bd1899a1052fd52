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

/** Up to `MAX_ROUND_SIZE` due items, longest overdue first. */
export const createReviewRound = (
  items: readonly VocabItem[],
  now: Date,
): VocabItem[] => {
  // Sorting thousands of items takes a frame on Hermes, so only the round is kept sorted.
  const round: VocabItem[] = [];
  const oldestFirstItems = filterDueItems(items, now).reverse();
  for (const item of oldestFirstItems) {
    const dueAt = getDueAt(item);
    const isFull = round.length === MAX_ROUND_SIZE;
    if (!isFull || dueAt <= getDueAt(round[MAX_ROUND_SIZE - 1])) {
      const index = round.findIndex(other => dueAt <= getDueAt(other));
      round.splice(index === -1 ? round.length : index, 0, item);
      round.splice(MAX_ROUND_SIZE);
    }
  }
  return round;
};

/** `items` must not be empty. */
export const findNextDueDate = (items: readonly VocabItem[]): Date =>
  new Date(
    items
      .map(getDueAt)
      .reduce((earliest, dueAt) => (dueAt < earliest ? dueAt : earliest)),
  );
