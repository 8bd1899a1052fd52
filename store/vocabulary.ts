import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {createItemList, getOriginalItems, insertByDate} from './itemList';
import type {ReviewSchedule} from './reviewSchedule';

export const MAX_NOTE_LENGTH = 200;

export interface VocabItem {
  id: string;
  headword: string;
  addedAt: string;
  note: string | null;
  /** Absent until the first review. */
  review?: ReviewSchedule;
}

type VocabItemUpdate = Pick<VocabItem, 'id'> &
  Partial<Pick<VocabItem, 'note' | 'review'>>;

export const vocabularySlice = createSlice({
  name: 'vocabulary',
  initialState: createItemList<VocabItem>([]),
  reducers: {
    addVocabItems: (state, action: PayloadAction<VocabItem[]>) =>
      createItemList(
        insertByDate(
          getOriginalItems(state),
          action.payload,
          item => item.addedAt,
        ),
      ),
    updateVocabItem: (
      state,
      {payload: update}: PayloadAction<VocabItemUpdate>,
    ) =>
      createItemList(
        getOriginalItems(state).map(item =>
          item.id === update.id ? {...item, ...update} : item,
        ),
      ),
    removeVocabItem: (state, action: PayloadAction<VocabItem>) =>
      createItemList(
        getOriginalItems(state).filter(item => item.id !== action.payload.id),
      ),
    clearVocabulary: () => createItemList<VocabItem>([]),
  },
  selectors: {
    selectVocabItems: state => state.items,
    selectVocabCount: state => state.items.length,
    selectVocabItem: (state, headword: string) =>
      state.items.find(item => item.headword === headword),
  },
});

export const {
  addVocabItems,
  updateVocabItem,
  removeVocabItem,
  clearVocabulary,
} = vocabularySlice.actions;
export const {selectVocabItems, selectVocabCount, selectVocabItem} =
  vocabularySlice.selectors;
