import type {Rect, Size} from '../../../recognition/types';
import type {CapturedImage} from '../../../services/Camera';

/** Resizes and clears `canvas`, and returns its context in the default state. */
export const resetCanvas = (canvas: HTMLCanvasElement, size: Size) => {
  canvas.width = Math.round(size.width);
  canvas.height = Math.round(size.height);
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('Canvas has no 2D context');
  }
  return context;
};

export const cropCanvas = (
  source: HTMLCanvasElement,
  {x, y, width, height}: Rect,
): CapturedImage => {
  const canvas = document.createElement('canvas');
  resetCanvas(canvas, {width, height}).drawImage(source, -x, -y);
  const [, jpegBase64] = canvas.toDataURL('image/jpeg', 0.9).split(',');
  return {jpegBase64, width, height};
};
