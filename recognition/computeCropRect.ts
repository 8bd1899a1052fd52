import type {Rect, Size} from './types';

const clampToPixel = (value: number, max: number): number =>
  Math.min(Math.max(Math.round(value), 0), max);

/**
 * Maps `guideRect`, in the coordinates of an aspect-fill preview of `viewSize`, to whole
 * pixels inside the upright image of `imageSize`.
 */
export const computeCropRect = (
  guideRect: Rect,
  viewSize: Size,
  imageSize: Size,
): Rect => {
  const scale = Math.min(
    imageSize.width / viewSize.width,
    imageSize.height / viewSize.height,
  );
  const offsetX = (imageSize.width - viewSize.width * scale) / 2;
  const offsetY = (imageSize.height - viewSize.height * scale) / 2;
  const toImageX = (x: number) =>
    clampToPixel(offsetX + x * scale, imageSize.width);
  const toImageY = (y: number) =>
    clampToPixel(offsetY + y * scale, imageSize.height);

  const x = toImageX(guideRect.x);
  const y = toImageY(guideRect.y);
  return {
    x,
    y,
    width: toImageX(guideRect.x + guideRect.width) - x,
    height: toImageY(guideRect.y + guideRect.height) - y,
  };
};
