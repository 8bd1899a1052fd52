import {expect} from '@playwright/test';
import {test} from './fixtures';
import {swipeElement} from './gestures';
import {getButton} from './locators';

test('swiping through the tutorial leads to the scanner', async ({page}) => {
  await page.goto('/?permission=requestable');

  for (const name of ['Aim at the page', 'Tap Scan', 'Tap a word']) {
    await swipeElement(page.getByRole('heading', {name}), {x: -240});
  }
  await getButton(page, 'Done').tap();

  await expect(page.getByRole('switch', {name: 'Flashlight'})).toBeVisible();
});
