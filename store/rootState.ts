import type {
  StateFromReducersMapObject,
  ThunkAction,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../services/Services';
import {billingSlice} from './billing';
import {deviceSlice} from './device';
import {historySlice} from './history';
import {navigationSlice} from './navigation';
import {purchaseSlice} from './purchase';
import {scannerSlice} from './scanner';
import {searchSlice} from './search';
import {settingsSlice} from './settings';
import {sheetSlice} from './sheet';
import {toastSlice} from './toast';
import {undoSlice} from './undo';
import {vocabularySlice} from './vocabulary';

export const reducers = {
  billing: billingSlice.reducer,
  device: deviceSlice.reducer,
  history: historySlice.reducer,
  navigation: navigationSlice.reducer,
  purchase: purchaseSlice.reducer,
  scanner: scannerSlice.reducer,
  search: searchSlice.reducer,
  settings: settingsSlice.reducer,
  sheet: sheetSlice.reducer,
  toast: toastSlice.reducer,
  undo: undoSlice.reducer,
  vocabulary: vocabularySlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;

export type AsyncAppThunk = AppThunk<Promise<void>>;
