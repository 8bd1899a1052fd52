import {createTestStore} from '../../tests/support/createTestStore';
import {
  createHistoryItem,
  createSchedule,
  createVocabItem,
} from '../../tests/support/storeItems';
import {
  addHistoryItem,
  removeHistoryItem,
  selectHistoryItems,
} from '../history';
import {addVocabItems, removeVocabItem, selectVocabItems} from '../vocabulary';
import {closeSheet, openSheet} from './sheet';
import {undoRemovals} from './undo';
import {toggleStar} from './vocabulary';

const fox = createVocabItem('fox', {note: 'sly', review: createSchedule()});
const owl = createVocabItem('owl', {addedAt: '2025-03-02T09:00:00.000Z'});

let store;

beforeEach(() => {
  store = createTestStore();
  store.dispatch(addVocabItems([owl, fox]));
  store.dispatch(removeVocabItem(owl));
  store.dispatch(removeVocabItem(fox));
});

it('restores every removed word with its id, date, note and schedule', () => {
  store.dispatch(undoRemovals());

  expect(selectVocabItems(store.getState())).toEqual([owl, fox]);
});

it('restores a history row that joined the offer', () => {
  const lookup = createHistoryItem('elk');
  store.dispatch(addHistoryItem(lookup));
  store.dispatch(removeHistoryItem(lookup));

  store.dispatch(undoRemovals());

  expect(selectHistoryItems(store.getState())).toEqual([lookup]);
});

it.each([
  ['an earlier Undo', undoRemovals()],
  ['starring a removed word again', toggleStar('fox')],
])('adds no duplicate after %s', (_name, thunk) => {
  store.dispatch(thunk);

  store.dispatch(undoRemovals());

  expect(selectVocabItems(store.getState())).toEqual([owl, fox]);
});

it('outlives the sheet', async () => {
  store.dispatch(openSheet('fox', 'scan'));
  store.dispatch(closeSheet());
  await jest.advanceTimersByTimeAsync(1000);

  store.dispatch(undoRemovals());

  expect(selectVocabItems(store.getState())).toEqual([owl, fox]);
});
