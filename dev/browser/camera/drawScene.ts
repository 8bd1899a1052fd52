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

/** Draws `picture` at full resolution, centered on the guide and exactly as wide. */
export const drawPicture = (
  canvas: HTMLCanvasElement,
  viewSize: Size,
  picture: HTMLImageElement | null,
) => {
  if (picture === null) {
    drawSingleLine(createSceneContext(canvas, viewSize), 'Choose a picture');
    return;
  }
  const context = createSceneContext(canvas, viewSize, picture.width);
  const width = SCENE_GUIDE_WIDTH;
  const height = (width * picture.height) / picture.width;
  fillBackground(context, '#CFCBC2');
  context.drawImage(picture, -width / 2, -height / 2, width, height);
};
