import {
  createTestStore,
  launchTestStore,
  resolveAfter,
} from '../../tests/support/createTestStore';
import {
  acceptAllKeys,
  createMemoryStorage,
  readStoredSlice,
  rejectKeys,
  serializeSlices,
} from '../../tests/support/memoryStorage';
import {
  createHistoryItem,
  createVocabItem,
} from '../../tests/support/storeItems';
import {selectHistoryCount} from '../history';
import {selectToastKind} from '../toast';
import {addVocabItems, selectVocabItems, updateVocabItem} from '../vocabulary';

const BACKUP_KEY = 'wordloupe:vocabulary:backup:1741608000000';
const fox = createVocabItem('fox');
const owl = createVocabItem('owl');

describe.each([
  ['truncated JSON', '{"version":1,"state":{"items":[{"id"', []],
  ['an empty string', '', []],
  ['JSON null', 'null', []],
  ['a state of the wrong shape', '{"version":1,"state":{"items":7}}', []],
  [
    'an unknown version',
    JSON.stringify({version: 2, state: {items: [fox]}}),
    [],
  ],
  [
    'one bad row',
    JSON.stringify({version: 1, state: {items: [fox, {id: 7}, owl]}}),
    [fox, owl],
  ],
])('a stored value with %s', (_name, corruptText, expectedItems) => {
  let storage;

  beforeEach(() => {
    storage = createMemoryStorage({
      ...serializeSlices({history: {items: [createHistoryItem('fox')]}}),
      'wordloupe:vocabulary': corruptText,
    });
  });

  it('loads only the valid rows', async () => {
    const store = await launchTestStore(storage);

    expect(selectVocabItems(store.getState())).toEqual(expectedItems);
  });

  it('is copied to a backup key before any other write', async () => {
    const initialValues = {...storage.values};

    await launchTestStore(storage);

    expect(storage.snapshots[0]).toEqual({
      ...initialValues,
      [BACKUP_KEY]: corruptText,
    });
  });

  it('does not affect another slice', async () => {
    const store = await launchTestStore(storage);

    expect(selectHistoryCount(store.getState())).toBe(1);
  });

  it('is reported on one launch only', async () => {
    const firstStore = await launchTestStore(storage);
    const secondStore = await launchTestStore(storage);

    expect(selectToastKind(firstStore.getState())).toBe('dataCorrupt');
    expect(selectToastKind(secondStore.getState())).toBeNull();
  });

  it('is not overwritten when the backup fails', async () => {
    storage.beforeWrite = rejectKeys(/backup/);
    const store = createTestStore(storage);

    await expect(store.loadStoredState()).rejects.toThrow(BACKUP_KEY);
    await jest.runAllTimersAsync();
    await store.flushStoredState();

    expect(storage.snapshots).toEqual([]);
  });
});

describe('a failed write', () => {
  let storage;
  let store;

  beforeEach(async () => {
    // redux-persist logs each failed write outside production.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    storage = createMemoryStorage(
      serializeSlices({vocabulary: {items: [fox]}}),
    );
    store = await launchTestStore(storage);
    storage.beforeWrite = rejectKeys(/vocabulary/);
    store.dispatch(addVocabItems([owl]));
    await jest.advanceTimersByTimeAsync(1);
  });

  afterEach(() => jest.restoreAllMocks());

  it('shows a toast', () => {
    expect(selectToastKind(store.getState())).toBe('writeFailed');
  });

  it('keeps the stored list', () => {
    expect(readStoredSlice(storage, 'vocabulary').items).toEqual([fox]);
  });

  it('is retried by a flush', async () => {
    storage.beforeWrite = acceptAllKeys;

    await store.flushStoredState();

    expect(readStoredSlice(storage, 'vocabulary').items).toEqual([owl, fox]);
  });

  it('is included in the next write', async () => {
    const elk = createVocabItem('elk');
    storage.beforeWrite = acceptAllKeys;

    store.dispatch(addVocabItems([elk]));
    await jest.advanceTimersByTimeAsync(1);

    expect(readStoredSlice(storage, 'vocabulary').items).toEqual([
      elk,
      owl,
      fox,
    ]);
  });

  it('shows the toast again when the retry fails', async () => {
    await jest.runAllTimersAsync();

    await store.flushStoredState();

    expect(selectToastKind(store.getState())).toBe('writeFailed');
  });
});

it('writes only the newest of the changes made during a slow write', async () => {
  const storage = createMemoryStorage(
    serializeSlices({vocabulary: {items: [fox]}}),
  );
  const store = await launchTestStore(storage);
  storage.snapshots = [];
  storage.beforeWrite = jest.fn().mockImplementationOnce(resolveAfter(1000));

  for (const note of ['s', 'sl', 'sly']) {
    store.dispatch(updateVocabItem({id: fox.id, note}));
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.runAllTimersAsync();

  const writtenNotes = storage.snapshots.map(
    values => readStoredSlice({values}, 'vocabulary').items[0].note,
  );
  expect(writtenNotes).toEqual(['s', 'sly']);
});
