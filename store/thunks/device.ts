import {enterForeground, updateDevice} from '../device';
import type {AsyncAppThunk} from '../rootState';
import {verifyOwnership} from './purchase';

const checkVoice =
  (): AsyncAppThunk =>
  async (dispatch, _getState, {speech}) => {
    dispatch(updateDevice({hasVoice: await speech.hasVoice()}));
  };

/**
 * Rechecks everything that can change while the app is in the background. Resolves once the
 * camera permission is known, without waiting for the speech engine or the store.
 */
export const resumeApp =
  (): AsyncAppThunk =>
  async (dispatch, _getState, {cameraPermission}) => {
    dispatch(enterForeground());
    dispatch(checkVoice());
    dispatch(verifyOwnership());
    dispatch(
      updateDevice({cameraPermission: await cameraPermission.checkStatus()}),
    );
  };

export const requestCameraPermission =
  (): AsyncAppThunk =>
  async (dispatch, _getState, {cameraPermission}) => {
    dispatch(
      updateDevice({cameraPermission: await cameraPermission.requestAccess()}),
    );
  };
