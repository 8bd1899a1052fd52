import {permissions} from '../../tests/mocks/permissions';
import {createCameraPermission} from './createCameraPermission';

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['unavailable', 'blocked'],
])('reports the native status %s as %s', async (status, expectedStatus) => {
  permissions.cameraStatus = status;

  expect(await createCameraPermission().checkStatus()).toBe(expectedStatus);
});

it('is granted when the user accepts the prompt', async () => {
  permissions.cameraStatus = 'denied';

  expect(await createCameraPermission().requestAccess()).toBe('granted');
});

it('stays blocked in the check after a blocked request', async () => {
  const cameraPermission = createCameraPermission();
  permissions.cameraStatus = 'blocked';
  await cameraPermission.requestAccess();

  expect(await cameraPermission.checkStatus()).toBe('blocked');
});

it('detects a grant in system settings after a blocked request', async () => {
  const cameraPermission = createCameraPermission();
  permissions.cameraStatus = 'blocked';
  await cameraPermission.requestAccess();

  permissions.cameraStatus = 'granted';

  expect(await cameraPermission.checkStatus()).toBe('granted');
});

it('opens system settings', async () => {
  await createCameraPermission().openSettings();

  expect(permissions.hasOpenedSettings).toBe(true);
});
