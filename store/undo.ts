import {createSlice} from '@reduxjs/toolkit';
import {
  clearHistory,
  removeHistoryItem,
  restoreHistoryItems,
  type HistoryItem,
} from './history';
import {
  addVocabItems,
  clearVocabulary,
  removeVocabItem,
  type VocabItem,
} from './vocabulary';

/** The removed items that Undo can still restore. */
interface UndoState {
  historyItems: HistoryItem[];
  vocabItems: VocabItem[];
}

const initialState: UndoState = {historyItems: [], vocabItems: []};

// A row can report its removal twice before it unmounts.
const pushUniqueItem = <Item extends {id: string}>(
  items: Item[],
  newItem: Item,
) => {
  if (!items.some(item => item.id === newItem.id)) {
    items.push(newItem);
  }
};

export const undoSlice = createSlice({
  name: 'undo',
  initialState,
  reducers: {
    expireUndo: () => initialState,
  },
  extraReducers: builder => {
    builder
      .addCase(removeHistoryItem, (state, action) => {
        pushUniqueItem(state.historyItems, action.payload);
      })
      .addCase(restoreHistoryItems, state => {
        state.historyItems = [];
      })
      .addCase(clearHistory, state => {
        state.historyItems = [];
      })
      .addCase(removeVocabItem, (state, action) => {
        pushUniqueItem(state.vocabItems, action.payload);
      })
      .addCase(addVocabItems, (state, action) => {
        const addedIds = action.payload.map(item => item.id);
        state.vocabItems = state.vocabItems.filter(
          item => !addedIds.includes(item.id),
        );
      })
      .addCase(clearVocabulary, state => {
        state.vocabItems = [];
      });
  },
  selectors: {
    selectRemovedItems: state => state,
    selectCanUndo: state =>
      state.historyItems.length + state.vocabItems.length > 0,
  },
});

export const {expireUndo} = undoSlice.actions;
export const {selectRemovedItems, selectCanUndo} = undoSlice.selectors;
