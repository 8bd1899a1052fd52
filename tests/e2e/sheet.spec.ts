import {expect, type Page} from '@playwright/test';
import {test} from './fixtures';
import {swipeElement} from './gestures';
import {getBox, getButton} from './locators';

const openSheet = async (page: Page, word: string) => {
  await page.goto('/?action=skip-tutorial');
  await getButton(page, 'Type a word').tap();
  await page.getByLabel('Search the dictionary').fill(word);
  await page.keyboard.press('Enter');
  const sheet = page.getByRole('dialog');
  await expect.poll(async () => (await getBox(sheet)).bottom).toBe(844);
  return sheet;
};

test('a long drag on the header closes the sheet', async ({page}) => {
  const sheet = await openSheet(page, 'run');

  await swipeElement(sheet.getByRole('heading', {name: 'run'}), {y: 400});

  await expect(sheet).toBeHidden();
});

test('the sheet springs back after a short drag', async ({page}) => {
  const sheet = await openSheet(page, 'run');

  await swipeElement(sheet.getByRole('heading', {name: 'run'}), {y: 60});

  await expect.poll(async () => (await getBox(sheet)).bottom).toBe(844);
});

test('a tap on the backdrop closes the sheet', async ({page}) => {
  const sheet = await openSheet(page, 'run');

  await page.getByTestId('sheet-backdrop').tap({position: {x: 195, y: 40}});

  await expect(sheet).toBeHidden();
});

test('the sheet of a short entry covers less than half the screen', async ({
  page,
}) => {
  const sheet = await openSheet(page, 'eaves');

  expect((await getBox(sheet)).height).toBeLessThan(422);
});

test('the sheet of a long entry stops at 90% of the screen', async ({page}) => {
  const sheet = await openSheet(page, 'run');

  expect((await getBox(sheet)).height).toBeCloseTo(759.6, 0);
});
