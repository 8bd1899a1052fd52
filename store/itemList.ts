import {original, type Draft} from '@reduxjs/toolkit';

/**
 * Immer visits every element of a drafted or unfrozen array, which takes several frames at 5,000
 * rows. List reducers therefore read the original array and return a new, frozen one.
 */
export interface ItemList<Item> {
  /** Newest first. */
  items: readonly Item[];
}

export const createItemList = <Item>(
  items: readonly Item[],
): ItemList<Item> => ({
  items: Object.freeze(items),
});

export const getOriginalItems = <Item>(
  draft: Draft<ItemList<Item>>,
): readonly Item[] => original<ItemList<Item>>(draft).items;

/** `getDate` returns an ISO 8601 UTC string, which sorts chronologically. */
export const insertByDate = <Item>(
  items: readonly Item[],
  newItems: readonly Item[],
  getDate: (item: Item) => string,
): Item[] => {
  const mergedItems = items.slice();
  for (const newItem of newItems) {
    const index = mergedItems.findIndex(
      item => getDate(item) <= getDate(newItem),
    );
    mergedItems.splice(index === -1 ? mergedItems.length : index, 0, newItem);
  }
  return mergedItems;
};
