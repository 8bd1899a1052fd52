import {act} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {camera} from '../../tests/mocks/visionCamera';
import {renderCamera} from '../../tests/setup/renderCamera';

jest.useFakeTimers();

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

  it('starts when isActive is true', async () => {
    await renderCamera();

    expect(camera.isRunning).toBe(true);
  });

  it('stops when isActive becomes false', async () => {
    const {updateProps} = await renderCamera();

    await updateProps({isActive: false});

    expect(camera.isRunning).toBe(false);
  });
});

describe('failures', () => {
  it('reports no failure when it starts with zoom and torch', async () => {
    const {onFailure} = await renderCamera({zoom: 2, isTorchOn: true});

    expect(onFailure).not.toHaveBeenCalled();
  });

  it('reports no failure when a zoom request replaces a pending one', async () => {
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

  it('reports "busy" when another app holds the camera for 2 s', async () => {
    camera.isBusy = true;
    const {onFailure} = await renderCamera();

    await advanceTime(2000);

    expect(onFailure.mock.calls).toEqual([['busy']]);
  });

  it('ignores an interruption that ends within 2 s', async () => {
    const {onFailure} = await renderCamera();

    act(() => camera.interruptSession('unknown'));
    await advanceTime(1999);
    act(() => camera.resumeSession());
    await advanceTime(2000);

    expect(onFailure).not.toHaveBeenCalled();
  });

  it('ignores the interruption that backgrounding causes', async () => {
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
