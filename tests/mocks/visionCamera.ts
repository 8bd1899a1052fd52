import {EventEmitter} from 'node:events';
import {Platform} from 'react-native';
import {createCameraDevices} from './cameraDevices';
import {createDisposable, createImage} from './nitroImage';

const isAndroid = Platform.OS === 'android';
const PHOTO_SIZE = {width: 3000, height: 4000};

const sessionEvents = new EventEmitter();

const createInitialState = () => ({
  devices: createCameraDevices(),
  /** Whether another app holds the camera when the session starts. */
  isBusy: false,
  isCaptureFailing: false,
  /** 'settled', 'cancelled' or 'pending'. */
  focusOutcome: 'settled',
  deviceId: null,
  isRunning: false,
  /** The native zoom factor; the main lens of the iPhone is at 2. */
  zoomFactor: 1,
  isTorchOn: false,
  focusPoints: [],
  captureCount: 0,
});

export const camera = {
  ...createInitialState(),

  updateDevices: changes =>
    camera.devices.forEach(device => Object.assign(device, changes)),

  interruptSession: reason => sessionEvents.emit('interrupted', reason),

  resumeSession: () => sessionEvents.emit('resumed'),

  failSession: () => sessionEvents.emit('failed', new Error('Camera error')),
};

beforeEach(() => {
  Object.assign(camera, createInitialState());
});

const assertControllable = () => {
  if (isAndroid && !camera.isRunning) {
    throw new Error('Camera is not active.');
  }
};

const createController = device => ({
  device,
  maxZoom: device.maxZoom,
  dispose: () => {},

  setZoom: async zoomFactor => {
    assertControllable();
    if (zoomFactor < device.minZoom || zoomFactor > device.maxZoom) {
      throw new Error('`zoom` is out of range!');
    }
    camera.zoomFactor = zoomFactor;
    // CameraX settles a request with a later frame, unless a newer one replaces it.
    await Promise.resolve();
    if (isAndroid && camera.zoomFactor !== zoomFactor) {
      throw new Error('There is a new zoomRatio being set');
    }
  },

  setTorchMode: async mode => {
    assertControllable();
    if (!device.hasTorch) {
      throw new Error('No flash unit');
    }
    camera.isTorchOn = mode === 'on';
  },

  focusTo: async point => {
    camera.focusPoints.push(point);
    if (camera.focusOutcome === 'cancelled') {
      throw new Error('The metering operation has been canceled!');
    }
    if (camera.focusOutcome === 'pending') {
      await new Promise(() => {});
    }
  },
});

const createSubscriber = eventName => listener => {
  sessionEvents.on(eventName, listener);
  return {remove: () => sessionEvents.off(eventName, listener)};
};

const session = {
  addOnStartedListener: createSubscriber('started'),
  addOnStoppedListener: createSubscriber('stopped'),
  addOnErrorListener: createSubscriber('failed'),
  addOnInterruptionStartedListener: createSubscriber('interrupted'),
  addOnInterruptionEndedListener: createSubscriber('resumed'),
  dispose: () => {},

  configure: async connections =>
    connections.map(({input, initialZoom}) => {
      camera.deviceId = input.id;
      camera.zoomFactor = initialZoom ?? 1;
      return createController(input);
    }),

  start: async () => {
    if (camera.isBusy) {
      camera.interruptSession(
        isAndroid ? 'unknown' : 'video-device-in-use-by-another-client',
      );
      return;
    }
    camera.isRunning = true;
    sessionEvents.emit('started');
  },

  stop: async () => {
    if (!camera.isRunning) {
      return;
    }
    camera.isRunning = false;
    camera.isTorchOn = false;
    if (isAndroid) {
      camera.zoomFactor = 1;
    }
    sessionEvents.emit('stopped');
  },
};

const deviceFactory = {
  get cameraDevices() {
    return camera.devices;
  },
  getDefaultCamera: () => camera.devices[0],
  addOnCameraDevicesChangedListener: () => ({remove: () => {}}),
};

const capturePhoto = async () => {
  if (!camera.isRunning || camera.isCaptureFailing) {
    throw new Error('Failed to capture a photo');
  }
  camera.captureCount++;
  return createDisposable({
    toImageAsync: async () => createImage(PHOTO_SIZE, !isAndroid),
  });
};

export const cameraFactory = {
  createCameraSession: async () => session,
  createDeviceFactory: async () => deviceFactory,
  createPhotoOutput: () => ({capturePhoto}),
  createPreviewOutput: () => ({}),
  createOrientationManager: () => ({
    currentOrientation: 'up',
    startOrientationUpdates: () => {},
    stopOrientationUpdates: () => {},
  }),
};
