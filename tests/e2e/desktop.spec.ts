import {expect, type Page} from '@playwright/test';
import {test} from './fixtures';
import {dragWithMouse} from './gestures';
import {getButton, getChips, getTab, getWordButton} from './locators';

test.use({
  viewport: {width: 1280, height: 720},
  hasTouch: false,
  isMobile: false,
});

const openPhoneFrame = async (page: Page, query = '') => {
  await page.goto(`/desktop.html?${query}`);
  return page.getByTitle('Phone').contentFrame();
};

test('the panel sets the scene', async ({page}) => {
  const phone = await openPhoneFrame(page);
  await getButton(phone, 'Skip').click();

  await page.getByLabel('Scene').selectOption('fox');
  await getButton(phone, 'Scan').click();

  await expect(getChips(phone)).toHaveText(['the', 'quick', 'brown', 'fox']);
});

test('a relaunch replaces a chosen picture with the default scene', async ({
  page,
}) => {
  const phone = await openPhoneFrame(page, 'action=skip-tutorial');
  await page
    .getByLabel('Your own picture', {exact: true})
    .setInputFiles('assets/icon/icon.svg');

  const loadPromise = page.waitForEvent('load');
  await getButton(page, 'Relaunch').click();
  await loadPromise;
  await getButton(phone, 'Scan').click();

  await expect(getWordButton(phone, 'beekeeper')).toBeVisible();
});

test('the panel sets the ad mode', async ({page}) => {
  const phone = await openPhoneFrame(
    page,
    'action=load-sample-data&action=make-ad-due&ad=empty',
  );

  await page.getByLabel('Ad mode').selectOption('ready');
  await getTab(phone, 'History').click();
  await getWordButton(phone, 'sonorous').click();
  await getButton(phone, 'Close').click();

  await expect(getButton(phone, 'Close ad')).toBeVisible();
});

test('the panel holds a purchase until its approval', async ({page}) => {
  const phone = await openPhoneFrame(page, 'action=skip-tutorial');

  await page.getByLabel('Billing result').selectOption('pending');
  await getTab(phone, 'Settings').click();
  await getButton(phone, 'Remove Ads $2.99').click();
  await expect(phone.getByText('Waiting for approval')).toBeVisible();
  await getButton(page, 'Approve pending').click();

  await expect(phone.getByText('Purchased')).toBeVisible();
});

test('a mouse drag scrolls the chips without pressing one', async ({page}) => {
  const phone = await openPhoneFrame(page, 'action=skip-tutorial');
  await getButton(phone, 'Scan').click();

  await dragWithMouse(getWordButton(phone, 'beekeeper'), -200);

  await expect(getWordButton(phone, 'gave')).toBeInViewport({ratio: 1});
  await expect(phone.getByRole('dialog')).toBeHidden();
});
