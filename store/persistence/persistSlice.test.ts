import {launchTestStore} from '../../tests/support/createTestStore';
import {
  createMemoryStorage,
  readStoredSlice,
  serializeSlices,
} from '../../tests/support/memoryStorage';
import {
  createHistoryItem,
  createSchedule,
  createVocabItem,
  TRANSACTION,
} from '../../tests/support/storeItems';
import {setBillingOperation} from '../billing';
import {addHistoryItem} from '../history';
import {addModal} from '../navigation';
import {grantOwnership, markPurchasePending} from '../purchase';
import {finishScan} from '../scanner';
import {setSearchQuery} from '../search';
import {updateSettings} from '../settings';
import {pushSheetPage} from '../sheet';
import {showToast} from '../toast';
import {addVocabItems, removeVocabItem, updateVocabItem} from '../vocabulary';

const fox = createVocabItem('fox');
const owl = createVocabItem('owl');
const review = createSchedule();
const lookup = createHistoryItem('fox');

let storage;
let store;

beforeEach(async () => {
  storage = createMemoryStorage(serializeSlices({vocabulary: {items: [fox]}}));
  store = await launchTestStore(storage);
});

it.each([
  ['a star', addVocabItems([owl]), 'vocabulary', {items: [owl, fox]}],
  ['a removal', removeVocabItem(fox), 'vocabulary', {items: []}],
  [
    'a note',
    updateVocabItem({id: fox.id, note: 'sly'}),
    'vocabulary',
    {items: [{note: 'sly'}]},
  ],
  [
    'a review',
    updateVocabItem({id: fox.id, review}),
    'vocabulary',
    {items: [{review}]},
  ],
  [
    'a pending purchase',
    markPurchasePending(TRANSACTION),
    'purchase',
    {record: {state: 'pending'}},
  ],
  [
    'an owned purchase',
    grantOwnership(TRANSACTION),
    'purchase',
    {record: {state: 'owned'}},
  ],
  ['adsRemoved', grantOwnership(TRANSACTION), 'settings', {adsRemoved: true}],
  ['a setting', updateSettings({theme: 'dark'}), 'settings', {theme: 'dark'}],
])('writes %s immediately', async (_name, action, sliceName, expectedState) => {
  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(1);

  expect(readStoredSlice(storage, sliceName)).toMatchObject(expectedState);
});

it.each([
  [599, []],
  [600, [lookup]],
])(
  'delays a history write by 600 ms: state at %i ms',
  async (elapsedMs, expectedItems) => {
    store.dispatch(addHistoryItem(lookup));
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(readStoredSlice(storage, 'history').items).toEqual(expectedItems);
  },
);

it('writes delayed history on a flush, without any timer', async () => {
  store.dispatch(addHistoryItem(lookup));

  await store.flushStoredState();

  expect(readStoredSlice(storage, 'history').items).toEqual([lookup]);
});

it('stores each slice under its own key', () => {
  expect(Object.keys(storage.values).sort()).toEqual([
    'wordloupe:history',
    'wordloupe:purchase',
    'wordloupe:settings',
    'wordloupe:vocabulary',
  ]);
});

it('stores the format version and no redux-persist metadata', () => {
  expect(storage.values['wordloupe:history']).toBe(
    '{"version":1,"state":{"items":[]}}',
  );
});

it.each([
  ['a toast', showToast('noWords')],
  ['the scan', finishScan({id: 'scan-1', text: 'A private letter', chips: []})],
  ['the sheet', pushSheetPage({word: 'fox', sentence: null})],
  ['a modal', addModal('Definition')],
  ['the search query', setSearchQuery('fo')],
  ['a running purchase', setBillingOperation('purchase')],
])('never stores %s', async (_name, action) => {
  const initialValues = {...storage.values};

  store.dispatch(action);
  await store.flushStoredState();

  expect(storage.values).toEqual(initialValues);
});
