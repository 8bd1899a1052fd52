import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {addModal, setCurrentTab} from './navigation';
import {startScan} from './scanner';

export type ToastKind =
  | 'noWords'
  | 'scanFailed'
  | 'speechFailed'
  | 'exportFailed'
  | 'purchaseFailed'
  | 'purchaseCancelled'
  | 'purchaseRestored'
  | 'nothingToRestore'
  | 'storeUnreachable'
  | 'writeFailed'
  | 'dataCorrupt';

const SCAN_TOAST_KINDS: (ToastKind | null)[] = ['noWords', 'scanFailed'];

interface ToastState {
  /** Hides the persistent toast until it is cleared. */
  transientKind: ToastKind | null;
  persistentKind: ToastKind | null;
}

const initialState: ToastState = {transientKind: null, persistentKind: null};

/** A persistent toast stays until the user dismisses it. */
export const isPersistentToast = (kind: ToastKind): boolean =>
  kind === 'dataCorrupt';

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast: (state, {payload: kind}: PayloadAction<ToastKind>) =>
      isPersistentToast(kind)
        ? {transientKind: null, persistentKind: kind}
        : {...state, transientKind: kind},
    clearTransientToast: state => {
      state.transientKind = null;
    },
    dismissToast: () => initialState,
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(startScan, setCurrentTab, addModal), state => {
      if (SCAN_TOAST_KINDS.includes(state.transientKind)) {
        state.transientKind = null;
      }
    });
  },
  selectors: {
    selectToastKind: state => state.transientKind ?? state.persistentKind,
  },
});

export const {showToast, clearTransientToast, dismissToast} =
  toastSlice.actions;
export const {selectToastKind} = toastSlice.selectors;
