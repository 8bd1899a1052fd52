import {screen} from '@testing-library/react-native';
import {nitroImage} from '../../tests/mocks/nitroImage';
import {camera} from '../../tests/mocks/visionCamera';
import {renderCamera} from '../../tests/setup/renderCamera';

const REQUEST = {
  viewSize: {width: 400, height: 800},
  guideRect: {x: 20, y: 200, width: 360, height: 200},
  focusPoint: null,
};
const FOCUSED_REQUEST = {...REQUEST, focusPoint: {x: 120, y: 300}};

jest.useFakeTimers();

afterEach(() => jest.clearAllTimers());

it('resolves to the JPEG of the crop', async () => {
  const {captureImage} = await renderCamera();

  expect(await captureImage(REQUEST)).toEqual({
    jpegBase64: '/9j/',
    width: 1800,
    height: 1000,
  });
});

it('crops upright pixels to the guide', async () => {
  const {captureImage} = await renderCamera();

  await captureImage(REQUEST);

  expect(nitroImage.lastCrop).toEqual({
    x: 600,
    y: 1000,
    width: 1800,
    height: 1000,
    isUpright: true,
  });
});

it('disposes the photo and every image', async () => {
  const {captureImage} = await renderCamera();

  await captureImage(REQUEST);

  expect(nitroImage.undisposedCount).toBe(0);
});

it('disposes the photo and every image when encoding fails', async () => {
  const {captureImage} = await renderCamera();
  nitroImage.isEncodingFailing = true;

  await expect(captureImage(REQUEST)).rejects.toThrow('Failed to compress');

  expect(nitroImage.undisposedCount).toBe(0);
});

it('rejects when the capture fails', async () => {
  const {captureImage} = await renderCamera();
  camera.isCaptureFailing = true;

  await expect(captureImage(REQUEST)).rejects.toThrow('Failed to capture');
});

it('rejects before the session starts', async () => {
  camera.isBusy = true;
  const {captureImage} = await renderCamera();

  await expect(captureImage(REQUEST)).rejects.toThrow(
    'The camera session is not running',
  );
});

it('rejects when isActive becomes false during focusing', async () => {
  const {captureImage, updatePropsSync} = await renderCamera();
  const capture = captureImage(FOCUSED_REQUEST);

  updatePropsSync({isActive: false});

  await expect(capture).rejects.toThrow('The camera session is not running');
});

it('rejects when the view unmounts during focusing', async () => {
  const {captureImage} = await renderCamera();
  const capture = captureImage(FOCUSED_REQUEST);

  screen.unmount();

  await expect(capture).rejects.toThrow('The camera session is not running');
});

it('focuses on focusPoint', async () => {
  const {captureImage} = await renderCamera();

  await captureImage(FOCUSED_REQUEST);

  expect(camera.focusPoints).toEqual([{x: 120, y: 300}]);
});

it('does not focus a fixed-focus camera', async () => {
  camera.updateDevices({supportsFocusMetering: false});
  const {captureImage} = await renderCamera();

  await captureImage(FOCUSED_REQUEST);

  expect(camera.focusPoints).toEqual([]);
});

it('captures when focusing is cancelled', async () => {
  const {captureImage} = await renderCamera();
  camera.focusOutcome = 'cancelled';

  await captureImage(FOCUSED_REQUEST);

  expect(camera.captureCount).toBe(1);
});

it.each([
  [999, 0],
  [1000, 1],
])(
  'after %d ms of pending focus, captureCount is %d',
  async (elapsedMs, expectedCount) => {
    const {captureImage} = await renderCamera();
    camera.focusOutcome = 'pending';

    captureImage(FOCUSED_REQUEST);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(camera.captureCount).toBe(expectedCount);
  },
);
