import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {subSeconds} from 'date-fns/subSeconds';
import {createItemList, getOriginalItems, insertByDate} from './itemList';

const MAX_ITEM_COUNT = 5000;
const REPEAT_WINDOW_SECONDS = 60;

export const LOOKUP_SOURCES = [
  'scan',
  'related',
  'vocabulary',
  'history',
  'search',
] as const;

export type LookupSource = (typeof LOOKUP_SOURCES)[number];

export interface HistoryItem {
  id: string;
  /** Normalized with `normalizeWord`. */
  word: string;
  headword: string | null;
  lookedUpAt: string;
  source: LookupSource;
}

const findRepeatedItem = (
  items: readonly HistoryItem[],
  newItem: HistoryItem,
) => {
  const windowStart = subSeconds(
    newItem.lookedUpAt,
    REPEAT_WINDOW_SECONDS,
  ).toISOString();
  for (const item of items) {
    if (item.lookedUpAt < windowStart) {
      break;
    }
    // A row is dated in the future after the clock has moved back.
    if (item.word === newItem.word && item.lookedUpAt <= newItem.lookedUpAt) {
      return item;
    }
  }
  return null;
};

const pruneHistory = (items: readonly HistoryItem[]) =>
  createItemList(items.slice(0, MAX_ITEM_COUNT));

export const historySlice = createSlice({
  name: 'history',
  initialState: createItemList<HistoryItem>([]),
  reducers: {
    addHistoryItem: (state, {payload: newItem}: PayloadAction<HistoryItem>) => {
      const items = getOriginalItems(state);
      const repeatedItem = findRepeatedItem(items, newItem);
      if (repeatedItem === null) {
        return pruneHistory([newItem, ...items]);
      }
      return createItemList([
        {...repeatedItem, lookedUpAt: newItem.lookedUpAt},
        ...items.filter(item => item !== repeatedItem),
      ]);
    },
    removeHistoryItem: (state, action: PayloadAction<HistoryItem>) =>
      createItemList(
        getOriginalItems(state).filter(item => item.id !== action.payload.id),
      ),
    restoreHistoryItems: (state, action: PayloadAction<HistoryItem[]>) =>
      pruneHistory(
        insertByDate(
          getOriginalItems(state),
          action.payload,
          item => item.lookedUpAt,
        ),
      ),
    clearHistory: () => createItemList<HistoryItem>([]),
  },
  selectors: {
    selectHistoryItems: state => state.items,
    selectHistoryCount: state => state.items.length,
  },
});

export const {
  addHistoryItem,
  removeHistoryItem,
  restoreHistoryItems,
  clearHistory,
} = historySlice.actions;
export const {selectHistoryItems, selectHistoryCount} = historySlice.selectors;
