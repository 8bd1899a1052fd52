import {Platform} from 'react-native';

export const PERMISSIONS = {
  ANDROID: {CAMERA: 'android.permission.CAMERA'},
  IOS: {CAMERA: 'ios.permission.CAMERA'},
};

const createInitialState = () => ({
  /** 'granted', 'denied' (the system can still prompt), 'blocked' or 'unavailable'. */
  cameraStatus: 'granted',
  isPromptAccepted: true,
  promptCount: 0,
  hasOpenedSettings: false,
});

export const permissions = createInitialState();

beforeEach(() => {
  Object.assign(permissions, createInitialState());
});

const MAX_PROMPT_COUNT = Platform.OS === 'ios' ? 1 : 2;

const isAvailable = permission => permission.startsWith(Platform.OS);

export const check = async permission => {
  if (!isAvailable(permission)) {
    return 'unavailable';
  }
  return Platform.OS === 'android' && permissions.cameraStatus === 'blocked'
    ? 'denied'
    : permissions.cameraStatus;
};

export const request = async permission => {
  if (!isAvailable(permission)) {
    return 'unavailable';
  }
  if (permissions.cameraStatus === 'denied') {
    permissions.promptCount++;
    if (permissions.isPromptAccepted) {
      permissions.cameraStatus = 'granted';
    } else if (permissions.promptCount >= MAX_PROMPT_COUNT) {
      permissions.cameraStatus = 'blocked';
    }
  }
  return permissions.cameraStatus;
};

export const openSettings = async () => {
  permissions.hasOpenedSettings = true;
};
