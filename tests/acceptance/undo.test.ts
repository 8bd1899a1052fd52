import {
  createHistoryItem,
  createSchedule,
  createVocabItem,
} from '../support/storeItems';
import {launchOnTab} from './driver/app';
import {advanceTime} from './driver/clock';
import {
  getRowWords,
  isRowCollapsed,
  startRowRemoval,
  swipeRow,
} from './driver/list';
import {
  getToasts,
  openTab,
  pressButton,
  pressDialogButton,
  queryButton,
} from './driver/screen';
import {closeSheet} from './driver/sheet';
import {readStoredVocabulary} from './driver/storage';

const VOCABULARY = [
  createVocabItem('fox', {
    addedAt: '2026-06-02T09:00:00.000Z',
    note: 'Chapter 3',
    review: createSchedule(),
  }),
  createVocabItem('apple', {addedAt: '2026-06-01T09:00:00.000Z'}),
];

beforeEach(() =>
  launchOnTab('Vocabulary', {
    vocabulary: VOCABULARY,
    history: [createHistoryItem('lantern')],
  }),
);

it('offers Undo for 5 s', async () => {
  await swipeRow('fox');

  await advanceTime(4900);
  expect(getToasts()).toEqual(['Removed “fox”']);

  await advanceTime(100);
  expect(getToasts()).toEqual([]);
});

it('restores the id, date, note and review schedule', async () => {
  await swipeRow('fox');

  await pressButton('Undo');

  expect(readStoredVocabulary()).toEqual(VOCABULARY);
});

it('restores the same item when the word is starred again', async () => {
  await pressButton('fox');
  await pressButton('Unstar fox');

  await pressButton('Star fox');

  expect(readStoredVocabulary()).toEqual(VOCABULARY);
  expect(getToasts()).toEqual([]);
});

it('joins a second removal to the pending Undo', async () => {
  await swipeRow('fox');
  await swipeRow('apple');
  expect(getToasts()).toEqual(['Removed 2 words']);

  await pressButton('Undo');
  expect(getRowWords()).toEqual(['fox', 'apple']);
});

it('keeps Undo after the sheet closes', async () => {
  await pressButton('fox');
  await pressButton('Unstar fox');
  await closeSheet();

  await pressButton('Undo');

  expect(getRowWords()).toEqual(['fox', 'apple']);
});

it('expands a row that was removed and restored while its tab was hidden', async () => {
  await startRowRemoval('fox');
  await openTab('Settings');
  await advanceTime(1000);

  await pressButton('Undo');
  await openTab('Vocabulary');

  expect(isRowCollapsed('fox')).toBe(false);
});

it('restores a deleted History row', async () => {
  await openTab('History');
  await swipeRow('lantern');

  await pressButton('Undo');

  expect(getRowWords()).toEqual(['lantern']);
});

it('cancels Undo when its list is cleared', async () => {
  await swipeRow('fox');
  await openTab('Settings');
  expect(queryButton('Undo')).toBeOnTheScreen();

  await pressButton('Clear vocabulary');
  await pressDialogButton('Clear all');
  expect(queryButton('Undo')).toBeNull();
});
