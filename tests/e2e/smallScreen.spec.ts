import {expect, type Page} from '@playwright/test';
import {test} from './fixtures';
import {getButton, getTab} from './locators';
import {searchWord} from './searchWord';

test.use({viewport: {width: 320, height: 568}});

/** Lists controls (`role`) and text (`dir`) that cross a screen edge, outside the scrolling chip strip. */
const findOverflowingLabels = (page: Page) =>
  page
    .locator(
      ':is([role], [dir]):not([aria-hidden="true"] *, [role="toolbar"] *)',
    )
    .evaluateAll(elements =>
      elements
        .filter(element => {
          const {left, right} = element.getBoundingClientRect();
          return left < 0 || right > document.body.clientWidth;
        })
        .map(element => element.ariaLabel ?? element.textContent),
    );

// Each button appears once the content of its tab has loaded.
const BUTTON_NAMES_BY_TAB = {
  Scanner: 'Scan',
  Vocabulary: /^sonorous/,
  History: /^sonorous/,
  Settings: /^Remove Ads \$/,
};

for (const [tabName, buttonName] of Object.entries(BUTTON_NAMES_BY_TAB)) {
  test(`${tabName} fits a small screen`, async ({page}) => {
    await page.goto('/?action=load-sample-data');

    await getTab(page, tabName).tap();
    await getButton(page, buttonName).waitFor();

    await expect(page.getByRole('tablist')).toBeInViewport({ratio: 1});
    expect(await findOverflowingLabels(page)).toEqual([]);
  });
}

test('every tutorial card fits a small screen', async ({page}) => {
  await page.goto('/');

  for (const name of [
    'Aim at the page',
    'Tap Scan',
    'Tap a word',
    'Save a favourite',
  ]) {
    await expect(page.getByRole('heading', {name})).toBeInViewport({ratio: 1});
    await expect.poll(() => findOverflowingLabels(page)).toEqual([]);
    await getButton(page, /^(Next|Done)$/).tap();
  }
});

test('the sheet of a 31-letter word fits a small screen', async ({page}) => {
  await page.goto('/?action=skip-tutorial');

  await searchWord(page, 'dichlorodiphenyltrichloroethane');

  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 1});
  expect(await findOverflowingLabels(page)).toEqual([]);
});
