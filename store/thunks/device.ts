import {updateDevice} from '../device';
import type {AsyncAppThunk} from '../rootState';

const checkVoice =
  (): AsyncAppThunk =>
  async (dispatch, _getState, {speech}) => {
    dispatch(updateDevice({hasVoice: await speech.hasVoice()}));
  };

/**
 * Rechecks what the user can change in the system settings. Resolves once the
 * camera permission is known, without waiting for the speech engine.
 */
export const checkDevice =
  (): AsyncAppThunk =>
  async (dispatch, _getState, {cameraPermission}) => {
    dispatch(checkVoice());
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
