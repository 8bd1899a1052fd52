import {
  createTestStore,
  launchTestStore,
} from '../../tests/support/createTestStore';
import {
  createMemoryStorage,
  rejectKeys,
} from '../../tests/support/memoryStorage';
import {createSchedule, createVocabItem} from '../../tests/support/storeItems';
import {selectToastKind} from '../toast';
import {
  addVocabItems,
  clearVocabulary,
  selectVocabCount,
  selectVocabItems,
} from '../vocabulary';
import {readChunkedValue, writeChunkedValue} from './chunkedValue';

// 200 UTF-16 units, nearly all of which take 3 bytes in UTF-8.
const LONGEST_NOTE = `${'語'.repeat(198)}🦊`;

const replaceVocabulary = (store, itemCount) => {
  const items = Array.from({length: itemCount}, (_, index) =>
    createVocabItem(`word${index}`, {
      note: LONGEST_NOTE,
      review: createSchedule(),
    }),
  );
  store.dispatch(clearVocabulary());
  store.dispatch(addVocabItems(items));
  return store.flushStoredState();
};

const launchWithVocabulary = async itemCount => {
  const storage = createMemoryStorage();
  const store = await launchTestStore(storage);
  await replaceVocabulary(store, itemCount);
  storage.snapshots = [];
  return {storage, store};
};

const getChunkKeys = storage =>
  Object.keys(storage.values).filter(key => key.includes(':chunk:'));

describe('writeChunkedValue', () => {
  it.each([
    [500_000, 0],
    [500_001, 2],
    [1_000_000, 2],
    [1_000_001, 3],
  ])('stores %i characters in %i chunks', async (length, expectedCount) => {
    const storage = createMemoryStorage();

    await writeChunkedValue(storage, 'key', 'a'.repeat(length));

    expect(getChunkKeys(storage)).toHaveLength(expectedCount);
  });

  it.each([499_998, 499_999, 500_000])(
    'preserves an emoji at offset %i',
    async offset => {
      const storage = createMemoryStorage();

      await writeChunkedValue(storage, 'key', `${'a'.repeat(offset)}🦊 fox`);

      const {text} = await readChunkedValue(storage, 'key');
      expect(text.slice(offset - 1)).toBe('a🦊 fox');
    },
  );

  it('leaves only the old value when a chunk cannot be written', async () => {
    const storage = createMemoryStorage({key: 'old'});
    storage.beforeWrite = rejectKeys(/:1$/);

    await expect(
      writeChunkedValue(storage, 'key', 'a'.repeat(600_000)),
    ).rejects.toThrow('Simulated I/O error');

    expect(storage.values).toEqual({key: 'old'});
  });
});

it('saves and loads 20,000 words with notes under the 2 MB read limit', async () => {
  const {storage, store} = await launchWithVocabulary(20_000);

  const relaunchedStore = await launchTestStore(storage);

  const loadedItems = selectVocabItems(relaunchedStore.getState());
  expect(loadedItems).toHaveLength(20_000);
  expect(loadedItems).toEqual(selectVocabItems(store.getState()));
});

describe('a kill between two writes', () => {
  // One count per operation: the new chunks, the commit, then the removal of the old chunks.
  it.each([
    ['inline to inline', 1, 2, [2]],
    ['inline to chunked', 1, 1500, [1, 1, 1500]],
    ['chunked to chunked', 1500, 2500, [1500, 1500, 1500, 2500, 2500, 2500]],
    ['chunked to inline', 1500, 2, [2, 2, 2]],
  ])(
    'leaves the old list or the new one: %s',
    async (_name, oldCount, newCount, expectedCounts) => {
      const {storage, store} = await launchWithVocabulary(oldCount);
      await replaceVocabulary(store, newCount);

      const loadedCounts = [];
      for (const snapshot of storage.snapshots) {
        const relaunchedStore = await launchTestStore(
          createMemoryStorage(snapshot),
        );
        loadedCounts.push(selectVocabCount(relaunchedStore.getState()));
      }

      expect(loadedCounts).toEqual(expectedCounts);
    },
  );

  it('leaves unreferenced chunks only until the next write', async () => {
    const {storage, store} = await launchWithVocabulary(1);
    await replaceVocabulary(store, 1500);
    const interruptedStorage = createMemoryStorage(storage.snapshots[0]);
    expect(getChunkKeys(interruptedStorage)).toHaveLength(1);

    await replaceVocabulary(await launchTestStore(interruptedStorage), 2);

    expect(getChunkKeys(interruptedStorage)).toEqual([]);
  });
});

describe('a missing chunk', () => {
  it('is reported as corrupt data', async () => {
    const {storage} = await launchWithVocabulary(1500);
    delete storage.values[getChunkKeys(storage)[0]];

    const store = await launchTestStore(storage);

    expect(selectToastKind(store.getState())).toBe('dataCorrupt');
  });

  it('leaves the other chunks in a readable backup', async () => {
    const {storage} = await launchWithVocabulary(5000);
    delete storage.values[getChunkKeys(storage)[1]];
    const expectedText = getChunkKeys(storage)
      .map(key => storage.values[key])
      .join('');

    const backupKey = `wordloupe:vocabulary:backup:${Date.now()}`;
    await launchTestStore(storage);

    expect(await readChunkedValue(storage, backupKey)).toEqual({
      text: expectedText,
      isComplete: true,
    });
  });
});

it('treats an unreadable chunk as a failed read, and writes nothing', async () => {
  const {storage} = await launchWithVocabulary(1500);
  storage.beforeRead = rejectKeys(/:chunk:/);

  await expect(createTestStore(storage).loadStoredState()).rejects.toThrow(
    'Simulated I/O error',
  );
  await jest.runAllTimersAsync();

  expect(storage.snapshots).toEqual([]);
});
