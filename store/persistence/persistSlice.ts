import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer, type PersistState} from 'redux-persist';
import type {SliceStorage} from './createSliceStorage';

// redux-persist's types require this field on a stored state; rehydration ignores its value.
const PERSIST_METADATA: PersistState = {version: -1, rehydrated: false};

const rejectUnusedCall = () =>
  Promise.reject(
    new Error('redux-persist must not read or purge storage directly'),
  );

/**
 * redux-persist decides when to write, and `sliceStorage` does all I/O. With its defaults, the
 * library replaces stored data with the initial state after a failed, corrupt or slow read.
 */
export const persistSlice = <State extends object>(
  reducer: Reducer<State>,
  sliceStorage: SliceStorage<State>,
  onWriteFailure: () => void,
  writeDelayMs = 0,
) =>
  persistReducer(
    {
      key: sliceStorage.key,
      timeout: 0,
      throttle: writeDelayMs,
      serialize: false,
      writeFailHandler: onWriteFailure,
      getStoredState: async () => ({
        ...sliceStorage.getLatestState(),
        _persist: PERSIST_METADATA,
      }),
      storage: {
        setItem: (_key, {_persist, ...state}) => sliceStorage.saveState(state),
        getItem: rejectUnusedCall,
        removeItem: rejectUnusedCall,
      },
    },
    reducer,
  );
