import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PermissionStatus} from '../services/CameraPermission';
import type {ColorScheme} from '../services/ColorScheme';

interface DeviceState {
  /** True for the whole run of the app that began with `tutorialDone` false. */
  isFirstLaunch: boolean;
  isForeground: boolean;
  systemColorScheme: ColorScheme;
  /** Null until the first check resolves. */
  cameraPermission: PermissionStatus | null;
  hasVoice: boolean;
}

const initialState: DeviceState = {
  isFirstLaunch: false,
  isForeground: true,
  systemColorScheme: 'light',
  cameraPermission: null,
  hasVoice: true,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    updateDevice: (state, action: PayloadAction<Partial<DeviceState>>) => {
      Object.assign(state, action.payload);
    },
    enterForeground: state => {
      state.isForeground = true;
    },
    enterBackground: state => {
      state.isForeground = false;
    },
  },
  selectors: {
    selectIsFirstLaunch: state => state.isFirstLaunch,
    selectIsForeground: state => state.isForeground,
    selectSystemColorScheme: state => state.systemColorScheme,
    selectCameraPermission: state => state.cameraPermission,
    selectHasVoice: state => state.hasVoice,
  },
});

export const {updateDevice, enterForeground, enterBackground} =
  deviceSlice.actions;
export const {
  selectIsFirstLaunch,
  selectIsForeground,
  selectSystemColorScheme,
  selectCameraPermission,
  selectHasVoice,
} = deviceSlice.selectors;
