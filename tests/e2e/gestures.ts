import type {Locator, Page} from '@playwright/test';
import type {Point} from '../../recognition/types';
import {getCenter, getSettledBox} from './locators';

const STEP_COUNT = 20;

/** Playwright's touchscreen can only tap. `getTouchPoints` receives a progress from 0 to 1. */
const dispatchTouches = async (
  page: Page,
  getTouchPoints: (progress: number) => Point[],
) => {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
};

export const swipeElement = async (locator: Locator, {x = 0, y = 0}) => {
  const start = getCenter(await getSettledBox(locator));
  await dispatchTouches(locator.page(), progress => [
    {x: start.x + x * progress, y: start.y + y * progress},
  ]);
};

export const pinchScreen = (page: Page, {x, y}: Point, scale: number) =>
  dispatchTouches(page, progress => {
    const radius = 50 * (1 + (scale - 1) * progress);
    return [
      {x: x - radius, y},
      {x: x + radius, y},
    ];
  });

export const dragWithMouse = async (locator: Locator, distanceX: number) => {
  const {mouse} = locator.page();
  await locator.hover();
  // Unlike `getBox`, this includes the offset of the phone's iframe.
  const {x, y} = getCenter(await locator.boundingBox());
  await mouse.down();
  await mouse.move(x + distanceX, y, {steps: STEP_COUNT});
  await mouse.up();
};
