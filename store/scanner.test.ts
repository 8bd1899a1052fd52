import {enterBackground, enterForeground} from './device';
import {addModal, removeModal, setCurrentTab, setRoot} from './navigation';
import {
  finishScan,
  scannerSlice,
  setCameraFailure,
  startScan,
  toggleTorch,
} from './scanner';

const reduceActions = (...actions) =>
  actions.reduce(scannerSlice.reducer, undefined);

const result = {id: 'scan-1', text: 'fox', chips: [{word: 'fox'}]};

describe.each([
  ['a tab change', setCurrentTab('History')],
  ['backgrounding', enterBackground()],
  ['an opaque modal', addModal('Search')],
  ['a camera failure', setCameraFailure('busy')],
  ['a new root', setRoot('Tabs')],
])('%s', (_name, action) => {
  it('turns the torch off', () => {
    expect(reduceActions(toggleTorch(), action).isTorchOn).toBe(false);
  });

  it('cancels the scan', () => {
    expect(reduceActions(startScan('scan-1'), action).isScanning).toBe(false);
  });
});

it('keeps the torch on under the sheet', () => {
  expect(reduceActions(toggleTorch(), addModal('Definition')).isTorchOn).toBe(
    true,
  );
});

it('keeps the torch off on returning to the foreground', () => {
  expect(
    reduceActions(toggleTorch(), enterBackground(), enterForeground())
      .isTorchOn,
  ).toBe(false);
});

it('clears the chips when a scan starts', () => {
  expect(
    reduceActions(finishScan(result), startScan('scan-2')).result,
  ).toBeNull();
});

it('keeps the chips when the sheet closes', () => {
  const state = reduceActions(
    finishScan(result),
    addModal('Definition'),
    removeModal('Definition'),
  );

  expect(state.result).toEqual(result);
});

it('clears a camera failure on backgrounding, so that the camera is retried', () => {
  expect(
    reduceActions(setCameraFailure('busy'), enterBackground()).cameraFailure,
  ).toBeNull();
});
