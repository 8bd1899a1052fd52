import {clampZoom, getNextZoomStep} from './zoom';

it.each([
  [0.4, 10, 1],
  [2.5, 10, 2.5],
  [9, 10, 8],
  [6, 5, 5],
])('clamps %d× on a %d× camera to %d×', (zoom, deviceMaxZoom, expectedZoom) => {
  expect(clampZoom(zoom, deviceMaxZoom)).toBe(expectedZoom);
});

it.each([
  [1, 10, 2],
  [2, 10, 4],
  [4, 10, 1],
  [2.7, 10, 4],
  [2, 4, 4],
  [2, 3, 1],
  [1, 1, 1],
])(
  'steps from %d× on a %d× camera to %d×',
  (zoom, deviceMaxZoom, expectedZoom) => {
    expect(getNextZoomStep(zoom, deviceMaxZoom)).toBe(expectedZoom);
  },
);
