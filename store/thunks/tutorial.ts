import {selectCameraPermission} from '../device';
import type {AppThunk, AsyncAppThunk} from '../rootState';
import {selectSettings, updateSettings} from '../settings';
import {requestCameraPermission} from './device';
import {closeModal, showRoot, switchTab} from './navigation';

export const closeTutorial = (): AppThunk => (dispatch, getState) => {
  const isReplay = selectSettings(getState()).tutorialDone;
  if (isReplay) {
    dispatch(switchTab('Scanner'));
    dispatch(closeModal('Tutorial'));
  } else {
    dispatch(updateSettings({tutorialDone: true}));
    dispatch(showRoot('Tabs'));
  }
};

export const completeTutorial =
  (): AsyncAppThunk => async (dispatch, getState) => {
    if (selectCameraPermission(getState()) === 'requestable') {
      await dispatch(requestCameraPermission());
    }
    dispatch(closeTutorial());
  };
