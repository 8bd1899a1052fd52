import storageVersion1 from '../tests/fixtures/storageVersion1.json';
import {
  createTestStore,
  launchTestStore,
  resolveAfter,
} from '../tests/support/createTestStore';
import {
  acceptAllKeys,
  createMemoryStorage,
  readStoredSlice,
  rejectKeys,
  serializeSlices,
} from '../tests/support/memoryStorage';
import {createVocabItem} from '../tests/support/storeItems';
import {DEFAULT_SETTINGS, updateSettings} from './settings';
import {verifyOwnership} from './thunks/purchase';
import {selectToastKind} from './toast';
import {addVocabItems, removeVocabItem, selectVocabItems} from './vocabulary';

const fox = createVocabItem('fox');
const owl = createVocabItem('owl');

const createStorageWithFox = () =>
  createMemoryStorage(serializeSlices({vocabulary: {items: [fox]}}));

describe('format version 1', () => {
  const createFixtureStorage = () =>
    createMemoryStorage(
      Object.fromEntries(
        Object.entries(storageVersion1).map(([key, envelope]) => [
          key,
          JSON.stringify(envelope),
        ]),
      ),
    );

  it.each(['settings', 'history', 'vocabulary', 'purchase'])(
    'loads every field of %s',
    async sliceName => {
      const store = await launchTestStore(createFixtureStorage());

      expect(store.getState()[sliceName]).toMatchObject(
        storageVersion1[`wordloupe:${sliceName}`].state,
      );
    },
  );

  it('writes nothing at launch', async () => {
    const storage = createFixtureStorage();
    const store = await launchTestStore(storage);

    await store.flushStoredState();

    expect(storage.snapshots).toEqual([]);
  });

  it('writes nothing when the launch check confirms the stored purchase', async () => {
    const storage = createFixtureStorage();
    const store = await launchTestStore(storage);
    store.services.billingProvider.checkOwned.mockResolvedValue([
      {
        productId: 'remove_ads',
        transactionId: '2000000871234567',
        purchasedAt: '2025-03-01T08:35:00.000Z',
      },
    ]);

    await store.dispatch(verifyOwnership());
    await store.flushStoredState();

    expect(storage.snapshots).toEqual([]);
  });
});

describe('a failed read', () => {
  const launchWithFailedRead = async storage => {
    const store = createTestStore(storage);
    storage.beforeRead = rejectKeys(/vocabulary/);
    await expect(store.loadStoredState()).rejects.toThrow(
      'Simulated I/O error',
    );
    storage.beforeRead = acceptAllKeys;
    return store;
  };

  it('leads to no write, even after a change and a flush', async () => {
    const storage = createStorageWithFox();
    const store = await launchWithFailedRead(storage);

    store.dispatch(addVocabItems([owl]));
    await jest.runAllTimersAsync();
    await store.flushStoredState();

    expect(storage.snapshots).toEqual([]);
  });

  it('loads the stored words on a retry', async () => {
    const store = await launchWithFailedRead(createStorageWithFox());

    await store.loadStoredState();

    expect(selectVocabItems(store.getState())).toEqual([fox]);
  });

  it('resolves both of two concurrent retries with the words loaded', async () => {
    const store = await launchWithFailedRead(createStorageWithFox());
    const loadedLists = [];
    const retryLoad = async () => {
      await store.loadStoredState();
      loadedLists.push(selectVocabItems(store.getState()));
    };

    retryLoad();
    retryLoad();
    await jest.runAllTimersAsync();

    expect(loadedLists).toEqual([[fox], [fox]]);
  });

  it('does not let a slow read of the failed attempt suppress a later write', async () => {
    const storage = createMemoryStorage(
      serializeSlices({settings: DEFAULT_SETTINGS}),
    );
    const store = createTestStore(storage);
    storage.beforeRead = key =>
      rejectKeys(/vocabulary/)(key).then(resolveAfter(1000));

    store.loadStoredState().catch(async () => {
      storage.beforeRead = acceptAllKeys;
      await store.loadStoredState();
      store.dispatch(updateSettings({theme: 'dark'}));
    });
    await jest.runAllTimersAsync();
    store.dispatch(updateSettings({theme: 'system'}));
    await store.flushStoredState();

    expect(readStoredSlice(storage, 'settings').theme).toBe('system');
  });
});

describe('a slow read', () => {
  const startSlowLoad = storage => {
    const store = createTestStore(storage);
    storage.beforeRead = resolveAfter(60_000);
    store.loadStoredState();
    return store;
  };

  it('leads to no write while it is pending', async () => {
    const storage = createStorageWithFox();
    const store = startSlowLoad(storage);

    await jest.advanceTimersByTimeAsync(59_000);
    await store.flushStoredState();

    expect(storage.snapshots).toEqual([]);
  });

  it('loads the stored words when it ends', async () => {
    const store = startSlowLoad(createStorageWithFox());

    await jest.advanceTimersByTimeAsync(60_000);

    expect(selectVocabItems(store.getState())).toEqual([fox]);
  });
});

it('shows no toast on a fresh install', async () => {
  const store = await launchTestStore(createMemoryStorage());

  expect(selectToastKind(store.getState())).toBeNull();
});

it('keeps unwritten changes when a new Android Activity loads again', async () => {
  const store = await launchTestStore(createStorageWithFox());
  store.dispatch(removeVocabItem(fox));

  await store.loadStoredState();

  expect(selectVocabItems(store.getState())).toEqual([]);
});
