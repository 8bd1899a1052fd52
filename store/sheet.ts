import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Sentence} from '../recognition/types';

export const SHEET_EXIT_DURATION_MS = 200;

export interface SheetPage {
  word: string;
  /** The scanned sentence that holds the word. */
  sentence: Sentence | null;
}

interface SheetState {
  /** The back stack; the last page is visible. */
  pages: SheetPage[];
  isClosing: boolean;
}

const initialState: SheetState = {pages: [], isClosing: false};

export const sheetSlice = createSlice({
  name: 'sheet',
  initialState,
  reducers: {
    resetSheet: () => initialState,
    pushSheetPage: (state, action: PayloadAction<SheetPage>) => {
      state.pages.push(action.payload);
    },
    popSheetPage: state => {
      if (state.pages.length > 1) {
        state.pages.pop();
      }
    },
    markSheetClosing: state => {
      state.isClosing = true;
    },
  },
  selectors: {
    selectSheetPages: state => state.pages,
    selectHasPreviousPage: state => state.pages.length > 1,
    selectIsSheetClosing: state => state.isClosing,
  },
});

export const {resetSheet, pushSheetPage, popSheetPage, markSheetClosing} =
  sheetSlice.actions;
export const {selectSheetPages, selectHasPreviousPage, selectIsSheetClosing} =
  sheetSlice.selectors;
