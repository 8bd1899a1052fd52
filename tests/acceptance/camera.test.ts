import {Platform} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {appState} from '../mocks/appState';
import {permissions} from '../mocks/permissions';
import {camera} from '../mocks/visionCamera';
import {launchApp} from './driver/app';
import {advanceTime} from './driver/clock';
import {lookUpWord} from './driver/scanner';
import {
  getTextContent,
  getTitle,
  openTab,
  performGesture,
  pressButton,
  queryButton,
  queryLabel,
  sendNativeEvent,
  toggleSwitch,
} from './driver/screen';

const getZoomReadout = () => getTextContent(queryButton(/^Zoom/));

const pinchPreview = scale =>
  performGesture('pinch-to-zoom', [
    {state: State.ACTIVE, scale: 1},
    {state: State.ACTIVE, scale},
  ]);

describe('permission', () => {
  it('starts the camera after Allow camera', async () => {
    permissions.cameraStatus = 'denied';
    await launchApp();

    await pressButton('Allow camera');

    expect(camera.isRunning).toBe(true);
  });

  it('offers only Open Settings once the system can no longer ask', async () => {
    Object.assign(permissions, {
      cameraStatus: 'denied',
      isPromptAccepted: false,
      promptCount: 1,
    });
    await launchApp();

    await pressButton('Allow camera');

    expect(queryButton('Allow camera')).toBeNull();
    expect(queryButton('Open Settings')).toBeOnTheScreen();
  });

  it('is checked again on foreground', async () => {
    permissions.cameraStatus = 'blocked';
    await launchApp();

    await sendNativeEvent(appState.enterBackground);
    permissions.cameraStatus = 'granted';
    await sendNativeEvent(appState.enterForeground);

    expect(camera.isRunning).toBe(true);
  });
});

describe('device', () => {
  it('shows a panel when the phone has no camera', async () => {
    camera.devices = [];

    await launchApp();

    expect(getTitle()).toBe('No camera found');
    expect(queryButton('Try again')).toBeOnTheScreen();
  });

  it('retries a busy camera', async () => {
    camera.isBusy = true;
    await launchApp();
    await advanceTime(2000);
    expect(getTitle()).toBe('The camera is busy');

    camera.isBusy = false;
    await pressButton('Try again');
    expect(camera.isRunning).toBe(true);
  });

  it('hides the flashlight without a torch', async () => {
    camera.updateDevices({hasTorch: false});

    await launchApp();

    expect(camera.isRunning).toBe(true);
    expect(queryLabel('Flashlight')).toBeNull();
  });
});

describe('with the flashlight on', () => {
  beforeEach(async () => {
    await launchApp();
    await toggleSwitch('Flashlight');
  });

  it('keeps the camera and the flashlight on under the sheet', async () => {
    await lookUpWord('fox');

    expect(camera).toMatchObject({isRunning: true, isTorchOn: true});
  });

  it('turns the flashlight off on a second tap', async () => {
    await toggleSwitch('Flashlight');

    expect(camera.isTorchOn).toBe(false);
  });

  it('stops both on another tab, and restarts only the camera', async () => {
    await openTab('History');
    expect(camera).toMatchObject({isRunning: false, isTorchOn: false});

    await openTab('Scanner');
    expect(camera).toMatchObject({isRunning: true, isTorchOn: false});
  });

  it('stops both in the background, and restarts only the camera', async () => {
    await sendNativeEvent(appState.enterBackground);
    expect(camera).toMatchObject({isRunning: false, isTorchOn: false});

    await sendNativeEvent(appState.enterForeground);
    expect(camera).toMatchObject({isRunning: true, isTorchOn: false});
  });
});

describe('zoom', () => {
  // The iPhone's native factor 1 is its ultra-wide lens.
  const mainLensFactor = Platform.select({ios: 2, android: 1});

  it.each([
    [3, 3, '3.0×'],
    [20, 8, '8.0×'],
    [0.5, 1, '1.0×'],
  ])(
    'turns a pinch of scale %d into zoom %d',
    async (scale, expectedZoom, expectedReadout) => {
      await launchApp();

      await pinchPreview(scale);

      expect(getZoomReadout()).toBe(expectedReadout);
      expect(camera.zoomFactor).toBe(expectedZoom * mainLensFactor);
    },
  );

  it('applies the zoom again when the camera restarts', async () => {
    await launchApp();
    await pinchPreview(3);

    await openTab('History');
    await openTab('Scanner');

    expect(camera.zoomFactor).toBe(3 * mainLensFactor);
  });

  it.each([
    [10, ['2.0×', '4.0×', '1.0×']],
    [3, ['2.0×', '1.0×']],
  ])(
    'steps a %d× camera through %j on taps of the readout',
    async (maxZoom, expectedReadouts) => {
      camera.updateDevices({maxZoom: maxZoom * mainLensFactor});
      await launchApp();

      for (const expectedReadout of expectedReadouts) {
        await pressButton(/^Zoom/);
        expect(getZoomReadout()).toBe(expectedReadout);
      }
    },
  );
});
