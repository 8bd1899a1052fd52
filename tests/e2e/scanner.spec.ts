import {expect} from '@playwright/test';
import {test} from './fixtures';
import {pinchScreen} from './gestures';
import {
  getBox,
  getButton,
  getCenter,
  getChips,
  getWordButton,
} from './locators';

const SCREEN_CENTER_X = 195;
const GUIDE_CENTER = {x: SCREEN_CENTER_X, y: 304};
// Where the "book" scene prints the word "orchard".
const ORCHARD_POSITION = {x: 210, y: 339};

test('a scanned word opens its definition', async ({page}) => {
  await page.goto('/?action=skip-tutorial');

  await getButton(page, 'Scan').tap();
  await getWordButton(page, 'beekeeper').tap();

  await expect(page.getByRole('dialog')).toContainText('keeps bees');
});

test('a scan reads only the words inside the guide', async ({page}) => {
  await page.goto('/?action=skip-tutorial');

  await getButton(page, 'Scan').tap();

  await expect(getChips(page)).toHaveText([
    ...['the', 'hill', 'laconic', 'beekeeper'],
    ...['gave', 'up', 'running', 'after', 'swarm'],
    ...['and', 'watched', 'its', 'iridescent', 'wings'],
    ...['drift', 'over', 'orchard', 'wall', 'like'],
    ...['smoke', 'two', 'geese', 'hurried', 'from'],
  ]);
});

test('a tap on a printed word centers its chip', async ({page}) => {
  await page.goto('/?action=skip-tutorial');
  await getButton(page, 'Scan').tap({trial: true});

  await page.touchscreen.tap(ORCHARD_POSITION.x, ORCHARD_POSITION.y);

  const chip = getWordButton(page, 'orchard');
  await expect
    .poll(async () => getCenter(await getBox(chip)).x)
    .toBeCloseTo(SCREEN_CENTER_X, -1);
});

test('a scan scrolls the first rare word into view', async ({page}) => {
  await page.goto('/?action=skip-tutorial&scene=sign');

  await getButton(page, 'Scan').tap();

  await expect(getButton(page, 'treacherous, rare word')).toBeInViewport({
    ratio: 1,
  });
  await expect(getChips(page).first()).not.toBeInViewport();
});

test('a pinch zooms the camera', async ({page}) => {
  await page.goto('/?action=skip-tutorial');
  const zoomButton = getButton(page, /^Zoom/);
  await expect(zoomButton).toHaveText('1.0×');

  await pinchScreen(page, GUIDE_CENTER, 3);

  // Movement before the gesture activates does not count toward its scale.
  await expect(zoomButton).toHaveText(/^2\.\d×$/);
});
