import type {Point, Size} from '../../../recognition/types';
import {computeGuideRect} from '../../../views/scanner/computeGuideRect';
import {resetCanvas} from './canvas';
import {
  drawSingleLine,
  fillBackground,
  SAMPLE_SCENES,
  SCENE_GUIDE_WIDTH,
} from './sampleScenes';

const SAMPLE_GUIDE_WIDTH_PX = 1050;

export const getGuideCenter = (viewSize: Size): Point => {
  const {x, y, width, height} = computeGuideRect(viewSize);
  return {x: x + width / 2, y: y + height / 2};
};

/** Sizes `canvas` so that the guide spans `guideWidthPx`, and returns a context in scene units. */
const createSceneContext = (
  canvas: HTMLCanvasElement,
  viewSize: Size,
  guideWidthPx = SAMPLE_GUIDE_WIDTH_PX,
) => {
  const pixelRatio = guideWidthPx / computeGuideRect(viewSize).width;
  const context = resetCanvas(canvas, {
    width: viewSize.width * pixelRatio,
    height: viewSize.height * pixelRatio,
  });
  const {x, y} = getGuideCenter(viewSize);
  const scale = guideWidthPx / SCENE_GUIDE_WIDTH;
  context.translate(Math.round(x * pixelRatio), Math.round(y * pixelRatio));
  context.scale(scale, scale);
  return context;
};

export const drawSampleScene = (
  canvas: HTMLCanvasElement,
  viewSize: Size,
  name: keyof typeof SAMPLE_SCENES,
) => SAMPLE_SCENES[name](createSceneContext(canvas, viewSize));

/**
 * Draws `picture` at full resolution, centered on the guide. A landscape picture fits inside
 * the guide, and any other is exactly as wide.
 */
export const drawPicture = (
  canvas: HTMLCanvasElement,
  viewSize: Size,
  picture: HTMLImageElement | null,
) => {
  if (picture === null) {
    drawSingleLine(createSceneContext(canvas, viewSize), 'Choose a picture');
    return;
  }
  const guideRect = computeGuideRect(viewSize);
  const guideAspectRatio = guideRect.width / guideRect.height;
  const isLandscape = picture.width > picture.height;
  const guideWidthPx = isLandscape
    ? Math.max(picture.width, picture.height * guideAspectRatio)
    : picture.width;
  const context = createSceneContext(canvas, viewSize, guideWidthPx);
  const width = (SCENE_GUIDE_WIDTH * picture.width) / guideWidthPx;
  const height = (width * picture.height) / picture.width;
  // With a light margin inside the guide, Tesseract thresholds a dim picture to solid black.
  fillBackground(context, isLandscape ? '#808080' : '#CFCBC2');
  context.drawImage(picture, -width / 2, -height / 2, width, height);
};
