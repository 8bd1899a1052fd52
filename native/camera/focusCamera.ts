import pTimeout from 'p-timeout';
import type {CameraRef} from 'react-native-vision-camera';
import type {Point} from '../../recognition/types';

// The library's own timeout on iOS is 10 s, as long as the timeout of a whole scan.
const FOCUS_TIMEOUT_MS = 1000;

export const focusCamera = async (
  camera: CameraRef,
  point: Point,
): Promise<void> => {
  try {
    await pTimeout(camera.focusTo(point, {modes: ['AF']}), {
      milliseconds: FOCUS_TIMEOUT_MS,
    });
  } catch {
    // Metering timed out or was cancelled; the current focus may still be legible.
  }
};
