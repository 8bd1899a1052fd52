import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import {
  getDefaultCameraDevice,
  useCameraDevice,
  type CameraDevice,
  type DeviceFilter,
} from 'react-native-vision-camera';

// An iPhone switches to its ultra-wide lens for close focus. Android reports each
// lens type as "unknown", so a filter would rank its main multi-lens camera last.
const DEVICE_FILTER = Platform.select<DeviceFilter>({
  ios: {physicalDevices: ['ultra-wide-angle', 'wide-angle']},
});

export const useBackCamera = (
  onMissing: () => void,
): CameraDevice | undefined => {
  const device = useCameraDevice('back', DEVICE_FILTER);
  const reportMissing = useEffectEvent(onMissing);

  // `device` is also undefined while the device list loads; this call awaits the list.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      defaultDevice => {
        if (defaultDevice === undefined) {
          reportMissing();
        }
      },
      // CameraX fails to initialize on a device without a usable camera.
      () => reportMissing(),
    );
  }, []);

  return device;
};
