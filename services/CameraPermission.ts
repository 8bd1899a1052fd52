/** "requestable" means that the system can still show its prompt. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface CameraPermission {
  checkStatus(): Promise<PermissionStatus>;
  requestAccess(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
