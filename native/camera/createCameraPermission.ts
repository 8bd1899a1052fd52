import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type {
  CameraPermission,
  PermissionStatus,
} from '../../services/CameraPermission';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export const createCameraPermission = (): CameraPermission => {
  // On Android only `request` reports "blocked"; `check` then reports "denied".
  let wasRequestBlocked = false;

  return {
    checkStatus: async () => {
      const status = STATUS_BY_NATIVE_STATUS[await check(CAMERA_PERMISSION)];
      return status === 'requestable' && wasRequestBlocked ? 'blocked' : status;
    },

    requestAccess: async () => {
      const status = STATUS_BY_NATIVE_STATUS[await request(CAMERA_PERMISSION)];
      wasRequestBlocked = status === 'blocked';
      return status;
    },

    openSettings: () => openSettings('application'),
  };
};
