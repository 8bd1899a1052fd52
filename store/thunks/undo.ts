import {restoreHistoryItems} from '../history';
import type {AppThunk} from '../rootState';
import {selectRemovedItems} from '../undo';
import {addVocabItems} from '../vocabulary';

export const undoRemovals = (): AppThunk => (dispatch, getState) => {
  const {historyItems, vocabItems} = selectRemovedItems(getState());
  if (historyItems.length > 0) {
    dispatch(restoreHistoryItems(historyItems));
  }
  if (vocabItems.length > 0) {
    dispatch(addVocabItems(vocabItems));
  }
};
