import type {AppThunk, AsyncAppThunk} from '../rootState';
import {selectSettings} from '../settings';
import {showToast} from '../toast';

export const triggerHaptic =
  (): AppThunk =>
  (_dispatch, getState, {haptics}) => {
    if (selectSettings(getState()).haptics) {
      haptics.triggerLightImpact();
    }
  };

export const speakText =
  (text: string): AsyncAppThunk =>
  async (dispatch, getState, {speech}) => {
    try {
      await speech.speakText(text, selectSettings(getState()).speechRate);
    } catch {
      dispatch(showToast('speechFailed'));
    }
  };
