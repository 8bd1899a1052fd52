import {computeGuideRect} from './computeGuideRect';

it.each([
  [
    {width: 320, height: 575},
    {x: 20, y: 137, width: 280, height: 140},
  ],
  [
    {width: 440, height: 950},
    {x: 20, y: 242, width: 400, height: 200},
  ],
])('places a 2:1 guide above the center of %j', (viewSize, expectedRect) => {
  expect(computeGuideRect(viewSize)).toEqual(expectedRect);
});
