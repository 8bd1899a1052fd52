import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';
import {serializeEnvelope} from '../../store/persistence/envelope';
import {test} from './fixtures';
import {getButton, getTab, getWordButton} from './locators';

const TIMESTAMP = '2026-03-01T12:00:00.000Z';

test('a starred word and its sentence survive a reload', async ({page}) => {
  await page.goto('/?action=skip-tutorial');
  await getButton(page, 'Scan').tap();
  await getWordButton(page, 'laconic').tap();
  await getButton(page, 'Star laconic').tap();
  await getButton(page, 'Unstar laconic').waitFor();

  await page.reload();
  await getTab(page, 'Vocabulary').tap();
  await getWordButton(page, 'laconic').tap();

  await expect(getButton(page, /^Your note/)).toContainText(
    'The laconic beekeeper gave up running',
  );
});

test('Export downloads the vocabulary as a CSV file', async ({page}) => {
  await page.goto('/?action=load-sample-data');
  await getTab(page, 'Vocabulary').tap();

  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Export vocabulary').tap();
  const download = await downloadPromise;

  expect(download.suggestedFilename()).toMatch(/\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^brioche,noun,.+,From the breakfast menu at the station café\.,/m,
  );
});

const LONG_LISTS = [
  {
    tabName: 'History',
    storageKey: 'wordloupe:history',
    createItem: (word: string) => ({
      id: word,
      word,
      headword: null,
      source: 'scan',
      lookedUpAt: TIMESTAMP,
    }),
  },
  {
    tabName: 'Vocabulary',
    storageKey: 'wordloupe:vocabulary',
    createItem: (word: string) => ({
      id: word,
      headword: word,
      note: null,
      addedAt: TIMESTAMP,
    }),
  },
];

for (const {tabName, storageKey, createItem} of LONG_LISTS) {
  test(`${tabName} mounts fewer than 40 of 5,000 rows`, async ({page}) => {
    const items = Array.from({length: 5000}, (_, index) =>
      createItem(`word${index}`),
    );
    await page.addInitScript(
      ([key, value]) => localStorage.setItem(key, value),
      [storageKey, serializeEnvelope({items})],
    );
    await page.goto('/?action=skip-tutorial');

    await getTab(page, tabName).tap();

    const rows = page.getByText(/^word\d+$/);
    await expect(rows.nth(5)).toBeInViewport();
    expect(await rows.count()).toBeLessThan(40);
  });
}
