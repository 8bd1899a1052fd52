import type {CameraPermission} from '../../../services/CameraPermission';
import {logEvent} from '../eventLog';
import {getOption, setQueryParameter} from '../previewOptions';

export const cameraPermission: CameraPermission = {
  checkStatus: async () => getOption('permission'),
  requestAccess: async () => {
    if (getOption('permission') === 'requestable') {
      setQueryParameter('permission', 'granted');
    }
    return getOption('permission');
  },
  openSettings: async () => logEvent('Opened system settings'),
};
