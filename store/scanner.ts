import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {PageText} from '../recognition/types';
import type {CameraFailure} from '../services/Camera';
import {enterBackground} from './device';
import {addModal, setCurrentTab, setRoot} from './navigation';

export interface ScanResult extends PageText {
  id: string;
  capturedAt: string;
}

interface ScannerState {
  isScanning: boolean;
  latestScanId: string | null;
  result: ScanResult | null;
  isTorchOn: boolean;
  cameraFailure: CameraFailure | null;
}

const initialState: ScannerState = {
  isScanning: false,
  latestScanId: null,
  result: null,
  isTorchOn: false,
  cameraFailure: null,
};

const stopCamera = (state: ScannerState): ScannerState => ({
  ...state,
  isScanning: false,
  isTorchOn: false,
  cameraFailure: null,
});

export const scannerSlice = createSlice({
  name: 'scanner',
  initialState,
  reducers: {
    startScan: (state, {payload: scanId}: PayloadAction<string>) => {
      state.isScanning = true;
      state.latestScanId = scanId;
      state.result = null;
    },
    finishScan: (state, action: PayloadAction<ScanResult | null>) => {
      state.isScanning = false;
      state.result = action.payload;
    },
    toggleTorch: state => {
      state.isTorchOn = !state.isTorchOn;
    },
    setCameraFailure: (state, action: PayloadAction<CameraFailure | null>) => ({
      ...stopCamera(state),
      cameraFailure: action.payload,
    }),
  },
  extraReducers: builder => {
    builder
      .addCase(setRoot, () => initialState)
      .addCase(addModal, (state, action) =>
        action.payload === 'Definition' ? state : stopCamera(state),
      )
      .addMatcher(isAnyOf(setCurrentTab, enterBackground), stopCamera);
  },
  selectors: {
    selectLatestScanId: state => state.latestScanId,
    selectIsScanning: state => state.isScanning,
    selectScanResult: state => state.result,
    selectIsTorchOn: state => state.isTorchOn,
    selectCameraFailure: state => state.cameraFailure,
  },
});

export const {startScan, finishScan, toggleTorch, setCameraFailure} =
  scannerSlice.actions;
export const {
  selectLatestScanId,
  selectIsScanning,
  selectScanResult,
  selectIsTorchOn,
  selectCameraFailure,
} = scannerSlice.selectors;
