import {appState} from '../mocks/appState';
import {
  adProvider,
  launchApp,
  launchOnTab,
  presentAd,
  startProcess,
} from './driver/app';
import {advanceTime, createPastTimestamp} from './driver/clock';
import {lookUpWord} from './driver/scanner';
import {
  getHeadings,
  getToasts,
  openTab,
  pressButton,
  sendNativeEvent,
  toggleSwitch,
} from './driver/screen';
import {closeSheet} from './driver/sheet';
import {readStoredSlice} from './driver/storage';

const UNCHANGED_COUNTERS = {lookupsSinceAd: 5, lastAdAt: null};

/** Leaves the sheet open on the lookup that makes an ad due. */
const openFifthLookup = async settings => {
  await launchApp({settings: {lookupsSinceAd: 4, ...settings}});
  await lookUpWord('fox');
};

const resolveAfter = (delayMs, value) =>
  new Promise(resolve => setTimeout(resolve, delayMs, value));

it('shows the first ad only after the sheet closes', async () => {
  await openFifthLookup();
  expect(presentAd).not.toHaveBeenCalled();

  await closeSheet();
  expect(presentAd).toHaveBeenCalledTimes(1);
});

it('shows no ad within 3 minutes of the last one', async () => {
  await openFifthLookup({lastAdAt: createPastTimestamp(179)});

  await closeSheet();

  expect(presentAd).not.toHaveBeenCalled();
});

it('counts repeated and related lookups', async () => {
  await launchApp();
  await lookUpWord('quick');

  await pressButton('speedy');
  await pressButton('quick');

  expect(readStoredSlice('settings').lookupsSinceAd).toBe(3);
});

it('shows no ad until the launch after the tutorial', async () => {
  await launchApp({settings: {tutorialDone: false, lookupsSinceAd: 5}});
  await pressButton('Skip');
  await lookUpWord('fox');
  await closeSheet();
  expect(presentAd).not.toHaveBeenCalled();

  await startProcess();
  await lookUpWord('fox');
  await closeSheet();
  expect(presentAd).toHaveBeenCalledTimes(1);
});

it('resets the counters after an ad that stays up for longer than 2 s', async () => {
  presentAd.mockImplementation(() => resolveAfter(30_000));
  await openFifthLookup();

  await closeSheet();
  await advanceTime(31_000);

  expect(readStoredSlice('settings')).toMatchObject({
    lookupsSinceAd: 0,
    lastAdAt: expect.stringContaining('2026-06-10T16:00:30'),
  });
});

it.each(['empty', 'slow', 'failing'])(
  'skips silently when the provider is %s',
  async mode => {
    adProvider.mode = mode;
    await openFifthLookup();

    await closeSheet();
    await advanceTime(3500);

    expect(presentAd).not.toHaveBeenCalled();
    expect(getToasts()).toEqual([]);
    expect(readStoredSlice('settings')).toMatchObject(UNCHANGED_COUNTERS);
  },
);

it('keeps the counters when a loaded ad fails to show', async () => {
  presentAd.mockRejectedValue(new Error('The interstitial has expired'));
  await openFifthLookup();

  await closeSheet();

  expect(readStoredSlice('settings')).toMatchObject(UNCHANGED_COUNTERS);
});

it('skips the ad while Undo is on offer', async () => {
  await openFifthLookup();
  await pressButton('Star fox');
  await pressButton('Unstar fox');

  await closeSheet();

  expect(presentAd).not.toHaveBeenCalled();
});

describe('when the provider answers after 1.5 s', () => {
  const replayTutorial = async () => {
    await openTab('Settings');
    await pressButton('Replay tutorial');
  };

  beforeEach(async () => {
    jest
      .spyOn(adProvider, 'isLoaded')
      .mockImplementation(() => resolveAfter(1500, true));
    await openFifthLookup();
    await closeSheet();
  });

  it('shows the ad to an idle user', async () => {
    await advanceTime(1500);

    expect(presentAd).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a scan has started', () => pressButton('Scan')],
    ['a sheet has opened', () => pressButton('fox')],
    ['the tutorial has started', replayTutorial],
    [
      'the app is in the background',
      () => sendNativeEvent(appState.enterBackground),
    ],
  ])('skips the ad if %s', async (_condition, causeCondition) => {
    await causeCondition();

    await advanceTime(1500);

    expect(presentAd).not.toHaveBeenCalled();
  });
});

describe('ad privacy choices', () => {
  const requestAd = async () => {
    await pressButton('Close');
    await openTab('Scanner');
    await lookUpWord('fox');
    await closeSheet();
    return adProvider.lastRequest;
  };

  beforeEach(async () => {
    await launchOnTab('Settings', {settings: {lookupsSinceAd: 5}});
    await pressButton('Ad privacy choices');
  });

  it('explains what stays on the phone and what is collected', () => {
    expect(getHeadings()).toEqual([
      'Ad privacy',
      'Your choice',
      'Never leaves your phone',
      'An ad network may collect',
    ]);
  });

  it('requests non-personalized ads by default', async () => {
    expect(await requestAd()).toEqual({personalizedAds: false});
  });

  it('passes the switch to the provider', async () => {
    await toggleSwitch('Personalised ads');

    expect(await requestAd()).toEqual({personalizedAds: true});
  });
});
