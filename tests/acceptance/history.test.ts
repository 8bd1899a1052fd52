import {appState} from '../mocks/appState';
import {createHistoryItem} from '../support/storeItems';
import {launchApp, launchOnTab} from './driver/app';
import {advanceTime, createPastTimestamp} from './driver/clock';
import {
  getRowTexts,
  getRowWords,
  getSectionTitles,
  runAccessibilityAction,
  swipeRow,
} from './driver/list';
import {lookUpWord} from './driver/scanner';
import {
  getTitle,
  openTab,
  pressButton,
  pressDialogButton,
  queryButton,
  sendNativeEvent,
} from './driver/screen';
import {closeSheet} from './driver/sheet';
import {readStoredHistory} from './driver/storage';

const launchOnHistory = history => launchOnTab('History', {history});

const createItemAt = (word, localTime) =>
  createHistoryItem(word, {lookedUpAt: new Date(localTime).toISOString()});

it('leads from the empty state to Scanner', async () => {
  await launchOnHistory([]);

  await pressButton('Scan a word');

  expect(queryButton('Scan')).toBeOnTheScreen();
});

describe('rows', () => {
  it.each([
    ['lantern', 'light in a transparent protective case', true],
    ['zzqx', 'No entry', false],
    ['unelected', 'un- + elected', false],
  ])(
    'describes "%s" as "%s" (star: %s)',
    async (word, expectedDescription, hasStar) => {
      await launchOnHistory([createItemAt(word, '2026-06-10T09:05')]);

      expect(getRowTexts()).toEqual([
        [
          'Today',
          word,
          expect.stringMatching(/^9:05\sAM$/),
          expectedDescription,
        ],
      ]);
      expect(queryButton(/^Star/) !== null).toBe(hasStar);
    },
  );

  it('stars the headword of a row', async () => {
    await launchOnHistory([createHistoryItem('foxes', {headword: 'fox'})]);

    await pressButton('Star fox');
    await openTab('Vocabulary');

    expect(getRowWords()).toEqual(['fox']);
  });

  it('opens the sheet, with the source "history"', async () => {
    await launchOnHistory([createHistoryItem('fox')]);

    await pressButton('fox');

    expect(getTitle()).toBe('fox');
    expect(await readStoredHistory()).toMatchObject([
      {source: 'history'},
      {source: 'scan'},
    ]);
  });

  it.each([
    ['a swipe', () => swipeRow('fox')],
    ['the accessibility action', () => runAccessibilityAction('fox', 'Delete')],
  ])('deletes one row by %s', async (_name, deleteRow) => {
    await launchOnHistory([
      createHistoryItem('fox'),
      createHistoryItem('apple'),
    ]);

    await deleteRow();

    expect(getRowWords()).toEqual(['apple']);
  });

  it('keeps the rows when Clear all is cancelled', async () => {
    await launchOnHistory([createHistoryItem('fox')]);

    await pressButton('Clear all');
    await pressDialogButton('Cancel');

    expect(getRowWords()).toEqual(['fox']);
  });
});

it.each([
  [59, ['fox', 'apple']],
  [61, ['fox', 'apple', 'fox']],
])(
  'lists a word repeated after %d s as %j',
  async (ageSeconds, expectedWords) => {
    await launchApp({
      history: [
        createHistoryItem('apple', {lookedUpAt: createPastTimestamp(10)}),
        createHistoryItem('fox', {lookedUpAt: createPastTimestamp(ageSeconds)}),
      ],
    });

    await lookUpWord('fox', 'FOX');
    await closeSheet();
    await openTab('History');

    expect(getRowWords()).toEqual(expectedWords);
  },
);

describe('days', () => {
  beforeEach(() =>
    launchOnHistory([
      createItemAt('fox', '2026-06-10T11:00'),
      createItemAt('apple', '2026-06-10T00:01'),
      createItemAt('quick', '2026-06-09T23:59'),
      createItemAt('brown', '2025-12-31T12:00'),
    ]),
  );

  it('groups rows by local day', () => {
    expect(getSectionTitles()).toEqual([
      'Today',
      'Yesterday',
      'Wednesday, December 31, 2025',
    ]);
  });

  it('renames the groups at midnight', async () => {
    jest.setSystemTime(new Date('2026-06-10T23:59:45'));

    await advanceTime(60_000);

    expect(getSectionTitles()).toEqual([
      'Yesterday',
      'Tuesday, June 9',
      'Wednesday, December 31, 2025',
    ]);
  });

  it('regroups after a time-zone change', async () => {
    await sendNativeEvent(appState.enterBackground);
    global.setTimeZone('Asia/Tokyo');
    await sendNativeEvent(appState.enterForeground);

    expect(getSectionTitles()).toEqual([
      'Today',
      'Yesterday',
      'Thursday, January 1',
    ]);
  });
});
