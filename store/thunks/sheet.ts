import {v4 as createUuid} from 'uuid';
import {normalizeWord} from '../../dictionary/normalizeWord';
import type {Sentence} from '../../recognition/types';
import {addHistoryItem, type LookupSource} from '../history';
import {selectTopView} from '../navigation';
import type {AppThunk, AsyncAppThunk} from '../rootState';
import {incrementLookupCount} from '../settings';
import {
  markSheetClosing,
  pushSheetPage,
  resetSheet,
  selectIsSheetClosing,
  SHEET_EXIT_DURATION_MS,
} from '../sheet';
import {showAdIfDue} from './ads';
import {closeModal, openModal} from './navigation';

/** Shows `text` on a new page of the sheet, and records the lookup. */
export const lookUpInSheet =
  (
    text: string,
    source: LookupSource,
    sentence: Sentence | null = null,
  ): AppThunk =>
  (dispatch, _getState, {dictionary}) => {
    const word = normalizeWord(text);
    dispatch(pushSheetPage({word, sentence}));
    dispatch(
      addHistoryItem({
        id: createUuid(),
        word,
        headword: dictionary.summarizeWord(word)?.headword ?? null,
        lookedUpAt: new Date().toISOString(),
        source,
      }),
    );
    dispatch(incrementLookupCount());
  };

export const openSheet =
  (
    text: string,
    source: LookupSource,
    sentence: Sentence | null = null,
  ): AppThunk =>
  (dispatch, getState) => {
    if (selectTopView(getState()) !== 'Definition') {
      dispatch(resetSheet());
      dispatch(lookUpInSheet(text, source, sentence));
      dispatch(openModal('Definition'));
    }
  };

/** Runs `nextThunk` after the sheet's exit animation and dismissal. */
export const closeSheet =
  (nextThunk: AppThunk = showAdIfDue()): AsyncAppThunk =>
  async (dispatch, getState, {speech}) => {
    if (selectIsSheetClosing(getState())) {
      return;
    }
    speech.stopSpeaking();
    dispatch(markSheetClosing());
    await new Promise<void>(resolve =>
      setTimeout(resolve, SHEET_EXIT_DURATION_MS),
    );
    await dispatch(closeModal('Definition'));
    dispatch(nextThunk);
  };
