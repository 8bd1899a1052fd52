import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ThemeSetting} from '../services/Services';
import {grantOwnership, revokeOwnership} from './purchase';

export const THEME_SETTINGS: ThemeSetting[] = ['system', 'light', 'dark'];
export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;

export interface Settings {
  tutorialDone: boolean;
  haptics: boolean;
  theme: ThemeSetting;
  speechRate: number;
  adsRemoved: boolean;
  personalizedAds: boolean;
  lookupsSinceAd: number;
  lastAdAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  tutorialDone: false,
  haptics: true,
  theme: 'system',
  speechRate: 1,
  adsRemoved: false,
  personalizedAds: false,
  lookupsSinceAd: 0,
  lastAdAt: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (state, action: PayloadAction<Partial<Settings>>) => {
      Object.assign(state, action.payload);
    },
    setSpeechRate: (state, action: PayloadAction<number>) => {
      // The native sliders report single-precision values, such as 0.699999988.
      const rate = Number(action.payload.toFixed(1));
      state.speechRate = Math.min(
        MAX_SPEECH_RATE,
        Math.max(MIN_SPEECH_RATE, rate),
      );
    },
    incrementLookupCount: state => {
      state.lookupsSinceAd += 1;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(grantOwnership, state => {
        state.adsRemoved = true;
      })
      .addCase(revokeOwnership, state => {
        state.adsRemoved = false;
      });
  },
  selectors: {
    selectSettings: state => state,
  },
});

export const {updateSettings, setSpeechRate, incrementLookupCount} =
  settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
