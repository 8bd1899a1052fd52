import {computeCropRect} from './computeCropRect';

const VIEW_SIZE = {width: 400, height: 800};
const GUIDE_RECT = {x: 20, y: 200, width: 360, height: 180};

describe('computeCropRect', () => {
  it.each([
    [
      'has the aspect ratio of the view',
      {width: 800, height: 1600},
      {x: 40, y: 400, width: 720, height: 360},
    ],
    [
      'is wider than the view',
      {width: 3000, height: 4000},
      {x: 600, y: 1000, width: 1800, height: 900},
    ],
    [
      'is taller than the view',
      {width: 1000, height: 3000},
      {x: 50, y: 1000, width: 900, height: 450},
    ],
  ])('maps the guide onto an image that %s', (_, imageSize, expectedRect) => {
    expect(computeCropRect(GUIDE_RECT, VIEW_SIZE, imageSize)).toEqual(
      expectedRect,
    );
  });

  it('rounds each edge to a whole pixel', () => {
    const guideRect = {x: 10.4, y: 10.6, width: 100.4, height: 100.6};

    expect(computeCropRect(guideRect, VIEW_SIZE, VIEW_SIZE)).toEqual({
      x: 10,
      y: 11,
      width: 101,
      height: 100,
    });
  });

  it('clamps a guide that extends past the image', () => {
    const guideRect = {x: -50, y: -50, width: 500, height: 900};

    expect(computeCropRect(guideRect, VIEW_SIZE, VIEW_SIZE)).toEqual({
      x: 0,
      y: 0,
      width: 400,
      height: 800,
    });
  });
});
