import {expect, type Locator, type Page} from '@playwright/test';
import {test} from './fixtures';
import {swipeElement} from './gestures';
import {getBox} from './locators';
import {searchWord} from './searchWord';

const SCREEN_HEIGHT = 844;

const expectFullyOpen = (sheet: Locator) =>
  expect.poll(async () => (await getBox(sheet)).bottom).toBe(SCREEN_HEIGHT);

const openSheet = async (page: Page, word: string) => {
  await page.goto('/?action=skip-tutorial');
  await searchWord(page, word);
  const sheet = page.getByRole('dialog');
  await expectFullyOpen(sheet);
  // Waits until the sheet's double-tap guard accepts input.
  await sheet.tap({trial: true});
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

  await expectFullyOpen(sheet);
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

  expect((await getBox(sheet)).height).toBeLessThan(SCREEN_HEIGHT / 2);
});

test('the sheet of a long entry stops at 90% of the screen', async ({page}) => {
  const sheet = await openSheet(page, 'run');

  expect((await getBox(sheet)).height).toBeCloseTo(SCREEN_HEIGHT * 0.9, 0);
});

test('the star does not move when unstarring removes the note', async ({
  page,
}) => {
  const sheet = await openSheet(page, 'eaves');
  await sheet.getByRole('button', {name: 'Star eaves'}).tap();
  await sheet.getByText('Your note').tap({trial: true});
  const starredTop = (await getBox(sheet)).y;

  await sheet.getByRole('button', {name: 'Unstar eaves'}).tap();

  await expect(sheet.getByText('Your note')).toBeHidden();
  expect((await getBox(sheet)).y).toBe(starredTop);
});

test('going back restores the scroll position', async ({page}) => {
  const sheet = await openSheet(page, 'run');
  const synonym = sheet.getByRole('button', {name: 'operate'});

  await synonym.tap();
  await sheet.getByRole('button', {name: 'Back', exact: true}).tap();

  await expect(synonym).toBeInViewport();
});
