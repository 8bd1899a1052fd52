import type {Ref} from 'react';
import type {Point, Rect, Size} from '../recognition/types';

export interface CapturedImage extends Size {
  jpegBase64: string;
}

export interface CaptureRequest {
  /** The size of the aspect-fill preview. */
  viewSize: Size;
  /** The region to keep, in view coordinates. */
  guideRect: Rect;
  /** Where to focus before the capture, in view coordinates; null keeps the current focus. */
  focusPoint: Point | null;
}

export interface CameraHandle {
  /** Captures one frame and crops it to `guideRect`, in memory. */
  captureImage(request: CaptureRequest): Promise<CapturedImage>;
}

export interface CameraCapabilities {
  /** The device's limit, as a multiple of the main lens. */
  maxZoom: number;
  hasTorch: boolean;
}

export type CameraFailure = 'missing' | 'busy';

/** The view fills its parent. Remounting it retries after a failure. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  /** A multiple of the main lens, from 1 to `maxZoom`. */
  zoom: number;
  isTorchOn: boolean;
  onReady(capabilities: CameraCapabilities): void;
  onFailure(failure: CameraFailure): void;
}
