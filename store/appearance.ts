import type {ColorScheme} from '../services/ColorScheme';
import {selectCameraPermission, selectSystemColorScheme} from './device';
import {selectTopOpaqueView, selectTopView} from './navigation';
import type {RootState} from './rootState';
import {selectCameraFailure} from './scanner';
import {selectSettings} from './settings';

export const selectColorScheme = (state: RootState): ColorScheme => {
  const {theme} = selectSettings(state);
  return theme === 'system' ? selectSystemColorScheme(state) : theme;
};

/** The camera preview and the sheet's backdrop are dark in both themes. */
export const selectStatusBarScheme = (state: RootState): ColorScheme => {
  const isCameraVisible =
    selectTopOpaqueView(state) === 'Scanner' &&
    selectCameraPermission(state) === 'granted' &&
    selectCameraFailure(state) === null;
  return isCameraVisible || selectTopView(state) === 'Definition'
    ? 'dark'
    : selectColorScheme(state);
};
