import {bundledDataSource} from '../../dictionary/data/bundledDataSource';
import {createHistoryItem, createVocabItem} from '../support/storeItems';
import {launchApp, startProcess} from './driver/app';
import {advanceTime} from './driver/clock';
import {getRowWords} from './driver/list';
import {lookUpWord, scanText} from './driver/scanner';
import {openTab, pressButton} from './driver/screen';
import {closeSheet} from './driver/sheet';

const ITEM_COUNT = 5000;
// The window fits 12 rows, and the list renders a few more beyond its edges.
const MAX_MOUNTED_ROW_COUNT = 25;

it('reads no dictionary shard until the first scan', async () => {
  const {shardLoaders, spellingBucketLoaders} = bundledDataSource;
  const loaderSpies = [
    ...Object.values(shardLoaders),
    spellingBucketLoaders,
  ].flatMap(loaders =>
    loaders.map((_loader, index) => jest.spyOn(loaders, String(index))),
  );
  const countLoadedShards = () =>
    loaderSpies.filter(spy => spy.mock.calls.length > 0).length;

  await startProcess();
  await launchApp();
  expect(countLoadedShards()).toBe(0);

  await scanText('fox');
  expect(countLoadedShards()).toBeGreaterThan(0);
});

describe('with 5,000 history rows and 5,000 words', () => {
  const words = Array.from({length: ITEM_COUNT}, (_, index) => `word${index}`);
  let services;

  beforeEach(async () => {
    services = await launchApp({
      history: words.map(word => createHistoryItem(word)),
      vocabulary: words.map(word => createVocabItem(word)),
    });
  });

  it.each(['History', 'Vocabulary'])(
    'mounts only the visible rows of %s',
    async tabName => {
      await openTab(tabName);
      await advanceTime(1000);

      const mountedWords = getRowWords();
      expect(mountedWords).toContain('word10');
      expect(mountedWords.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
    },
  );

  it('renders no row of a hidden tab for a lookup and a star', async () => {
    for (const tabName of ['History', 'Vocabulary', 'Scanner']) {
      await openTab(tabName);
    }
    await advanceTime(1000);
    // Each row summarizes its word on every render.
    const summarizeWord = jest.spyOn(services.dictionary, 'summarizeWord');

    await lookUpWord('fox');
    await pressButton('Star fox');
    await closeSheet();

    expect(new Set(summarizeWord.mock.calls.flat())).toEqual(new Set(['fox']));
  });
});
