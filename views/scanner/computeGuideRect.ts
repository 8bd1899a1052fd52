import type {Rect, Size} from '../../recognition/types';

const SIDE_MARGIN = 20;
const ASPECT_RATIO = 2;
const CENTER_HEIGHT_FRACTION = 0.36;

export const computeGuideRect = (viewSize: Size): Rect => {
  const width = viewSize.width - 2 * SIDE_MARGIN;
  const height = width / ASPECT_RATIO;
  return {
    x: SIDE_MARGIN,
    y: viewSize.height * CENTER_HEIGHT_FRACTION - height / 2,
    width,
    height,
  };
};
