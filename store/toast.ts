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
  kind: ToastKind | null;
}

const initialState: ToastState = {kind: null};

/** A persistent toast stays until the user dismisses it. */
export const isPersistentToast = (kind: ToastKind): boolean =>
  kind === 'dataCorrupt';

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast: (_state, action: PayloadAction<ToastKind>) => ({
      kind: action.payload,
    }),
    dismissToast: () => initialState,
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(startScan, setCurrentTab, addModal), state =>
      SCAN_TOAST_KINDS.includes(state.kind) ? initialState : state,
    );
  },
  selectors: {
    selectToastKind: state => state.kind,
  },
});

export const {showToast, dismissToast} = toastSlice.actions;
export const {selectToastKind} = toastSlice.selectors;
