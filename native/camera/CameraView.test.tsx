import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform} from 'react-native';
import {nitroImage} from '../../tests/mocks/nitroImage';
import {camera} from '../../tests/mocks/visionCamera';
import {CameraView} from './CameraView';

const REQUEST = {
  viewSize: {width: 400, height: 800},
  guideRect: {x: 20, y: 200, width: 360, height: 200},
  focusPoint: null,
};
const FOCUSED_REQUEST = {...REQUEST, focusPoint: {x: 120, y: 300}};

const renderCamera = async (initialProps = {}) => {
  const props = {
    ref: createRef(),
    isActive: true,
    zoom: 1,
    isTorchOn: false,
    onReady: jest.fn(),
    onFailure: jest.fn(),
    ...initialProps,
  };
  render(<CameraView {...props} />);
  await act(async () => {});
  return {
    ...props,
    captureImage: request => props.ref.current.captureImage(request),
    updatePropsSync: changes =>
      screen.rerender(<CameraView {...props} {...changes} />),
    updateProps: changes =>
      screen.rerenderAsync(<CameraView {...props} {...changes} />),
  };
};

describe('session', () => {
  it('selects the multi-lens back camera', async () => {
    await renderCamera();

    expect(camera.deviceId).toBe(
      Platform.select({ios: 'dual-wide', android: 'main'}),
    );
  });

  it('reports maxZoom as a multiple of the main lens', async () => {
    const {onReady} = await renderCamera();

    expect(onReady).toHaveBeenCalledWith({maxZoom: 10, hasTorch: true});
  });

  it('reports a device without a torch', async () => {
    camera.updateDevices({hasTorch: false});

    const {onReady} = await renderCamera();

    expect(onReady).toHaveBeenCalledWith({maxZoom: 10, hasTorch: false});
  });

  it('stops when isActive becomes false', async () => {
    const {updateProps} = await renderCamera();

    await updateProps({isActive: false});

    expect(camera.isRunning).toBe(false);
  });
});

describe('failures', () => {
  it('reports none when it starts with zoom and torch', async () => {
    const {onFailure} = await renderCamera({zoom: 2, isTorchOn: true});

    expect(onFailure).not.toHaveBeenCalled();
  });

  it('reports none when a zoom request replaces a pending one', async () => {
    const {onFailure, updatePropsSync} = await renderCamera();

    updatePropsSync({zoom: 2});
    updatePropsSync({zoom: 3});
    await act(async () => {});

    expect(onFailure).not.toHaveBeenCalled();
  });

  it('reports "missing" without a back camera', async () => {
    camera.devices = [];

    const {onFailure} = await renderCamera();

    expect(onFailure.mock.calls).toEqual([['missing']]);
  });

  it('reports "busy" after a session error', async () => {
    const {onFailure} = await renderCamera();

    act(() => camera.failSession());

    expect(onFailure.mock.calls).toEqual([['busy']]);
  });
});

describe('interruptions', () => {
  const advanceTime = milliseconds =>
    act(() => jest.advanceTimersByTimeAsync(milliseconds));

  beforeEach(() => {
    jest.useFakeTimers();
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('reports "busy" when another app holds the camera for 2 s', async () => {
    camera.isBusy = true;
    const {onFailure} = await renderCamera();

    await advanceTime(2000);

    expect(onFailure.mock.calls).toEqual([['busy']]);
  });

  it('ignores one that ends within 2 s', async () => {
    const {onFailure} = await renderCamera();

    act(() => camera.interruptSession('unknown'));
    await advanceTime(1999);
    act(() => camera.resumeSession());
    await advanceTime(2000);

    expect(onFailure).not.toHaveBeenCalled();
  });

  it('ignores the one that backgrounding causes', async () => {
    const {onFailure} = await renderCamera();

    act(() =>
      camera.interruptSession('video-device-not-available-in-background'),
    );
    await advanceTime(2000);

    expect(onFailure).not.toHaveBeenCalled();
  });
});

describe('zoom and torch', () => {
  it('selects the main lens before the session starts', async () => {
    await renderCamera({isActive: false});

    expect(camera.zoomFactor).toBe(Platform.select({ios: 2, android: 1}));
  });

  it('zooms relative to the main lens', async () => {
    const {updateProps} = await renderCamera();

    await updateProps({zoom: 3});

    expect(camera.zoomFactor).toBe(Platform.select({ios: 6, android: 3}));
  });

  it("clamps zoom to the device's limit", async () => {
    await renderCamera({zoom: 11});

    expect(camera.zoomFactor).toBe(Platform.select({ios: 20, android: 10}));
  });

  it('restores zoom when the session restarts', async () => {
    const {updateProps} = await renderCamera({zoom: 3});

    await updateProps({isActive: false});
    await updateProps({isActive: true});

    expect(camera.zoomFactor).toBe(Platform.select({ios: 6, android: 3}));
  });

  it.each([true, false])('applies isTorchOn = %s', async isTorchOn => {
    const {updateProps} = await renderCamera({isTorchOn: !isTorchOn});

    await updateProps({isTorchOn});

    expect(camera.isTorchOn).toBe(isTorchOn);
  });
});

describe('captureImage', () => {
  afterEach(() => jest.useRealTimers());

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
    'after %d ms of pending focus has captured %d photos',
    async (elapsedMs, expectedCount) => {
      const {captureImage} = await renderCamera();
      camera.focusOutcome = 'pending';
      jest.useFakeTimers();

      captureImage(FOCUSED_REQUEST);
      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(camera.captureCount).toBe(expectedCount);
    },
  );
});
