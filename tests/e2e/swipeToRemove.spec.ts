import {expect, type Page} from '@playwright/test';
import {test} from './fixtures';
import {swipeElement} from './gestures';
import {getBox, getButton, getTab, getWordButton} from './locators';

const UNDO_TIMEOUT_MS = 5000;
// FlashList ignores a size change of up to 1 px, for each of the three rows that a test collapses.
const MAX_ROW_OFFSET_PX = 3;

// Sample words that have a row in both Vocabulary and History.
const WORDS = [
  'sonorous',
  'brioche',
  'obdurate',
  'serendipity',
  'furtively',
  'palimpsest',
];

// Tall enough for every sample row, so that row positions never depend on scrolling.
test.use({viewport: {width: 390, height: 1400}});

const getRowBoxes = (page: Page) =>
  Promise.all(WORDS.map(word => getBox(getWordButton(page, word))));

const expectRowsAt = (page: Page, expectedBoxes) =>
  expect(async () => {
    const boxes = await getRowBoxes(page);
    const offsets = boxes.map(({x, y}, index) =>
      Math.hypot(x - expectedBoxes[index].x, y - expectedBoxes[index].y),
    );
    expect(Math.max(...offsets)).toBeLessThanOrEqual(MAX_ROW_OFFSET_PX);
  }).toPass({timeout: 30_000});

/** On a slow machine, a swipe can take longer than the 5 s timeout of Undo. */
const disableUndoTimeout = (page: Page) =>
  page.addInitScript(undoTimeoutMs => {
    const scheduleTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs === undoTimeoutMs ? 0 : scheduleTimer(callback, delayMs, ...args);
  }, UNDO_TIMEOUT_MS);

const openList = async (page: Page, tabName: string) => {
  await disableUndoTimeout(page);
  await page.goto('/?action=load-sample-data');
  await getTab(page, tabName).tap();
  await getWordButton(page, 'palimpsest').tap({trial: true});
};

const removeRow = async (page: Page, word: string) => {
  await swipeElement(getWordButton(page, word), {x: -160});
  await expect(getWordButton(page, word)).toBeHidden();
};

const REMOVALS = [
  {
    tabName: 'Vocabulary',
    description: 'the first row',
    words: ['sonorous'],
    expectedMessage: 'Removed “sonorous”',
  },
  {
    tabName: 'Vocabulary',
    description: 'the last row',
    words: ['palimpsest'],
    expectedMessage: 'Removed “palimpsest”',
  },
  {
    tabName: 'History',
    description: 'three rows',
    words: ['brioche', 'obdurate', 'palimpsest'],
    expectedMessage: 'Removed 3 words',
  },
];

for (const {tabName, description, words, expectedMessage} of REMOVALS) {
  test(`Undo restores the layout of ${tabName} after swiping away ${description}`, async ({
    page,
  }) => {
    await openList(page, tabName);
    const initialBoxes = await getRowBoxes(page);

    for (const word of words) {
      await removeRow(page, word);
    }
    await expect(page.getByRole('alert')).toHaveText(expectedMessage);
    await getButton(page, 'Undo').tap();

    await expectRowsAt(page, initialBoxes);
  });
}

test('a short swipe keeps the row', async ({page}) => {
  await openList(page, 'Vocabulary');
  const initialBoxes = await getRowBoxes(page);

  await swipeElement(getWordButton(page, 'brioche'), {x: -60});

  await expectRowsAt(page, initialBoxes);
  await expect(getButton(page, 'Undo')).toBeHidden();
});
