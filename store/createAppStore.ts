import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {persistStore, type Persistor} from 'redux-persist';
import type {Services} from '../services/Services';
import {createSliceStorage} from './persistence/createSliceStorage';
import {
  parseHistory,
  parsePurchase,
  parseSettings,
  parseVocabulary,
} from './persistence/parseSlices';
import {persistSlice} from './persistence/persistSlice';
import {reducers} from './rootState';
import {createTimeoutMiddleware} from './timeoutMiddleware';
import {showToast} from './toast';

// Serializing a full history takes longer than a frame, so it waits for the sheet's animation.
const HISTORY_WRITE_DELAY_MS = 600;

export const createAppStore = (services: Services) => {
  const {storage} = services;
  const settings = createSliceStorage(storage, 'settings', parseSettings);
  const history = createSliceStorage(storage, 'history', parseHistory);
  const vocabulary = createSliceStorage(storage, 'vocabulary', parseVocabulary);
  const purchase = createSliceStorage(storage, 'purchase', parsePurchase);
  const sliceStorages = [settings, history, vocabulary, purchase];

  const reportWriteFailure = (): void => {
    store.dispatch(showToast('writeFailed'));
  };

  const store = configureStore({
    reducer: combineReducers({
      ...reducers,
      settings: persistSlice(reducers.settings, settings, reportWriteFailure),
      history: persistSlice(
        reducers.history,
        history,
        reportWriteFailure,
        HISTORY_WRITE_DELAY_MS,
      ),
      vocabulary: persistSlice(
        reducers.vocabulary,
        vocabulary,
        reportWriteFailure,
      ),
      purchase: persistSlice(reducers.purchase, purchase, reportWriteFailure),
    }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both development checks visit every stored row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createTimeoutMiddleware()),
  });

  let persistor: Persistor | null = null;
  let rehydration: Promise<void> | null = null;

  const rehydrateStore = async () => {
    const reads = sliceStorages.map(slice => slice.loadState());
    // A read left pending by a failed attempt could end after the retry, with stale state.
    await Promise.allSettled(reads);
    const results = await Promise.all(reads);
    await new Promise<void>(resolve => {
      persistor = persistStore(store, null, resolve);
    });
    if (results.some(result => result.isCorrupt)) {
      store.dispatch(showToast('dataCorrupt'));
    }
  };

  /** Rejects when a read fails. No slice is written until a call has succeeded. */
  const loadStoredState = (): Promise<void> => {
    rehydration ??= rehydrateStore().catch(error => {
      rehydration = null;
      throw error;
    });
    return rehydration;
  };

  /** Writes delayed changes now, and retries failed writes. */
  const flushStoredState = async (): Promise<void> => {
    if (persistor === null) {
      return;
    }
    await persistor.flush();
    await Promise.all(sliceStorages.map(slice => slice.flushState())).catch(
      reportWriteFailure,
    );
  };

  return {...store, loadStoredState, flushStoredState};
};

export type AppStore = ReturnType<typeof createAppStore>;
