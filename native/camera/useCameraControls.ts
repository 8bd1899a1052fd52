import {useEffect} from 'react';
import type {CameraController} from 'react-native-vision-camera';

// CameraX rejects a pending request when a newer one replaces it or the session stops.
const ignoreCancellation = () => {};

/**
 * Applies zoom and torch while the session runs. The equivalent props of `Camera`
 * pass cancellations to `onError`, where they look like session failures.
 */
export const useCameraControls = (
  controller: CameraController | undefined,
  zoomFactor: number,
  isTorchOn: boolean,
): void => {
  useEffect(() => {
    controller
      ?.setZoom(Math.min(zoomFactor, controller.maxZoom))
      .catch(ignoreCancellation);
  }, [controller, zoomFactor]);

  useEffect(() => {
    if (controller?.device.hasTorch) {
      controller
        .setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(ignoreCancellation);
    }
  }, [controller, isTorchOn]);
};
