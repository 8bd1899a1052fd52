import {createListenerMiddleware, isAnyOf} from '@reduxjs/toolkit';
import {removeHistoryItem} from './history';
import {clearTransientToast, showToast} from './toast';
import {expireUndo} from './undo';
import {removeVocabItem} from './vocabulary';

const TOAST_TIMEOUT_MS = 4000;
const UNDO_TIMEOUT_MS = 5000;

/** Expires the transient toast and the Undo offer. Each new toast or removal restarts its timeout. */
export const createTimeoutMiddleware = () => {
  const {middleware, startListening} = createListenerMiddleware();

  startListening({
    actionCreator: showToast,
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      await listener.delay(TOAST_TIMEOUT_MS);
      listener.dispatch(clearTransientToast());
    },
  });

  startListening({
    matcher: isAnyOf(removeHistoryItem, removeVocabItem),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      await listener.delay(UNDO_TIMEOUT_MS);
      listener.dispatch(expireUndo());
    },
  });

  return middleware;
};
