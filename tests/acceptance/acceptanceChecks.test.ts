import {PALETTES} from '../../helpers/colors';
import {asyncStorage} from '../mocks/asyncStorage';
import {pager} from '../mocks/pagerView';
import {permissions} from '../mocks/permissions';
import {storeBilling} from '../mocks/storeBillingModule';
import {tts} from '../mocks/tts';
import {createHistoryItem, createVocabItem} from '../support/storeItems';
import {launchApp, launchOnTab, presentAd, startProcess} from './driver/app';
import {createPastTimestamp} from './driver/clock';
import {getViewColors} from './driver/colors';
import {getRowWords, swipeRow} from './driver/list';
import {getChipWords, lookUpWord, scanText} from './driver/scanner';
import {
  getHeadings,
  getTitle,
  openTab,
  pressButton,
  pressDialogButton,
  queryButton,
  queryText,
  releaseSlider,
  selectSegment,
  sendNativeEvent,
} from './driver/screen';
import {closeSheet, openAndCloseSheet} from './driver/sheet';
import {readStoredHistory} from './driver/storage';

it('1. First launch: shows the tutorial once, then Scanner', async () => {
  await startProcess();
  expect(getTitle()).toBe('Aim at the page');

  await sendNativeEvent(() => pager.swipeToPage(3));
  await pressButton('Done');
  expect(queryButton('Scan')).toBeOnTheScreen();

  await startProcess();
  expect(queryButton('Scan')).toBeOnTheScreen();
});

it('2. Camera permission denied: shows the panel and its settings button', async () => {
  permissions.cameraStatus = 'blocked';
  await launchApp();

  await pressButton('Open Settings');

  expect(getTitle()).toBe('Let Wordloupe see the page');
  expect(permissions.hasOpenedSettings).toBe(true);
});

it('3. Scan to chips: shows the words in reading order', async () => {
  await launchApp();

  await scanText('The quick brown fox');

  expect(getChipWords()).toEqual(['the', 'quick', 'brown', 'fox']);
});

it('4. Offline lookup: shows senses and synonyms, and adds a History row', async () => {
  const fetch = jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new Error('Offline'));
  storeBilling.isReachable = false;
  await launchApp();

  await lookUpWord('quick', 'The quick brown fox');
  expect(getHeadings().slice(0, 2)).toEqual(['quick', 'adjective']);
  expect(queryText('accomplished rapidly and without delay')).toBeOnTheScreen();
  expect(queryButton('speedy')).toBeOnTheScreen();

  await closeSheet();
  await openTab('History');
  expect(getRowWords()).toEqual(['quick']);
  expect(fetch).not.toHaveBeenCalled();
});

it('5. Lemma fallback: shows "run" for "running"', async () => {
  await launchApp();

  await lookUpWord('running');

  expect(getTitle()).toBe('run');
});

it('6. Word not found: shows "No entry" and stores a null headword', async () => {
  await launchApp();

  await lookUpWord('zzqx');

  expect(getTitle()).toBe("No entry for 'zzqx'");
  expect(await readStoredHistory()).toMatchObject([
    {word: 'zzqx', headword: null},
  ]);
});

it('7. Favourite and undo: shares the star, and restores a swiped word', async () => {
  await launchApp();
  await lookUpWord('fox');
  await pressButton('Star fox');
  await closeSheet();

  await openTab('History');
  expect(queryButton('Unstar fox')).toBeSelected();

  await openTab('Vocabulary');
  await swipeRow('fox');
  expect(getRowWords()).toEqual([]);

  await pressButton('Undo');
  expect(getRowWords()).toEqual(['fox']);
});

it('8. Speech rate: speaks slowly at 0.5, and restarts on a second tap', async () => {
  await launchOnTab('Settings');
  await releaseSlider('speech-rate-slider', 0.5);
  await openTab('Scanner');
  await lookUpWord('fox');
  tts.utterances = [];

  await pressButton('Speak fox');
  await pressButton('Speak fox');

  expect(tts.utterances).toEqual([
    {text: 'fox', speed: 0.5},
    {text: 'fox', speed: 0.5},
  ]);
  expect(tts.queuedTexts).toEqual(['fox']);
});

it('9. Ad timing: shows an interstitial after the 5th lookup, not the 6th', async () => {
  await launchApp({settings: {lastAdAt: createPastTimestamp(181)}});
  await scanText('one two three four five six');
  const adCounts = [];

  for (const word of getChipWords()) {
    await openAndCloseSheet(word);
    adCounts.push(presentAd.mock.calls.length);
  }

  expect(adCounts).toEqual([0, 0, 0, 0, 1, 1]);
});

describe('10. Remove Ads', () => {
  beforeEach(async () => {
    await launchOnTab('Settings', {settings: {lookupsSinceAd: 5}});
    await pressButton('Remove Ads');
  });

  it('shows "Purchased" and no interstitial', async () => {
    expect(queryText('Purchased')).toBeOnTheScreen();

    await openTab('Scanner');
    await lookUpWord('fox');
    await closeSheet();
    expect(presentAd).not.toHaveBeenCalled();
  });

  it('is restored after a reinstall', async () => {
    asyncStorage.values.clear();
    // The store's cache is empty at launch, so only Restore can find the purchase.
    storeBilling.purchase = null;
    await launchOnTab('Settings');
    expect(queryText('Purchased')).toBeNull();

    storeBilling.setPurchase('purchased');
    await pressButton('Restore Purchases');
    expect(queryText('Purchased')).toBeOnTheScreen();
  });
});

it('11. Clear history: empties History and keeps Vocabulary', async () => {
  const words = 'one two three four five six seven eight nine ten'.split(' ');
  await launchOnTab('History', {
    history: words.map(word => createHistoryItem(word)),
    vocabulary: [createVocabItem('two')],
  });

  await pressButton('Clear all');
  await pressDialogButton('Clear all');
  expect(queryText('Words you look up will appear here.')).toBeOnTheScreen();

  await openTab('Vocabulary');
  expect(getRowWords()).toEqual(['two']);
});

it('12. Dark mode: renders every tab and the sheet in the dark palette', async () => {
  const darkColors = {
    text: PALETTES.dark.text,
    background: PALETTES.dark.background,
  };
  // Without the permission, Scanner shows a themed panel instead of the camera.
  permissions.cameraStatus = 'denied';
  await launchOnTab('Settings');
  await selectSegment('Dark');

  for (const tabName of ['Settings', 'History', 'Vocabulary', 'Scanner']) {
    await openTab(tabName);
    expect(getViewColors()).toEqual(darkColors);
  }

  await pressButton('Allow camera');
  await lookUpWord('fox');
  expect(getViewColors()).toEqual(darkColors);
});
