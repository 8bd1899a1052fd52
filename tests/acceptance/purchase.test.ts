import storeBillingModule, {storeBilling} from '../mocks/storeBillingModule';
import {launchApp, launchOnTab, startProcess} from './driver/app';
import {advanceTime} from './driver/clock';
import {
  getToasts,
  openTab,
  pressButton,
  queryButton,
  queryLabel,
  queryText,
  sendNativeEvent,
} from './driver/screen';
import {readStoredSlice} from './driver/storage';

const UNREACHABLE_TOAST = 'Couldn’t reach the store. Check your connection.';
const STORE_DELAY_MS = 3000;

const launchOnSettings = () => launchOnTab('Settings');

const relaunchOnSettings = async () => {
  await startProcess();
  await openTab('Settings');
};

/** The next call of `methodName` computes its result immediately and delivers it late. */
const delayNextStoreCall = methodName => {
  const callStore = storeBillingModule[methodName];
  jest
    .spyOn(storeBillingModule, methodName)
    .mockImplementationOnce(async productId => {
      const result = await callStore(productId);
      await new Promise(resolve => setTimeout(resolve, STORE_DELAY_MS));
      return result;
    });
};

describe('price', () => {
  it('shows a spinner, then the price', async () => {
    await launchApp();
    delayNextStoreCall('fetchPrice');

    await openTab('Settings');
    expect(queryLabel('Loading price')).toBeOnTheScreen();

    await advanceTime(STORE_DELAY_MS);
    expect(queryText('$2.99')).toBeOnTheScreen();
  });

  it('reads "Unavailable" offline, and retries on a tap', async () => {
    storeBilling.isReachable = false;
    await launchOnSettings();
    expect(queryText('Unavailable')).toBeOnTheScreen();

    storeBilling.isReachable = true;
    await pressButton('Remove Ads');
    expect(queryText('$2.99')).toBeOnTheScreen();
  });
});

describe('before a purchase', () => {
  beforeEach(launchOnSettings);

  it.each([
    [
      'Remove Ads',
      {paymentOutcome: 'failed'},
      'The purchase didn’t go through.',
    ],
    [
      'Remove Ads',
      {paymentOutcome: 'unverified'},
      'The purchase didn’t go through.',
    ],
    ['Remove Ads', {paymentOutcome: 'cancelled'}, 'Purchase cancelled.'],
    ['Remove Ads', {isReachable: false}, UNREACHABLE_TOAST],
    [
      'Restore Purchases',
      {purchase: null},
      'No purchase to restore on this account.',
    ],
    ['Restore Purchases', {isReachable: false}, UNREACHABLE_TOAST],
  ])(
    'only shows a toast for "%s" with %j',
    async (rowLabel, storeState, expectedToast) => {
      Object.assign(storeBilling, storeState);

      await pressButton(rowLabel);

      expect(getToasts()).toEqual([expectedToast]);
      expect(queryText('$2.99')).toBeOnTheScreen();
    },
  );

  it('confirms a restored purchase', async () => {
    storeBilling.setPurchase('purchased');

    await pressButton('Restore Purchases');

    expect(getToasts()).toEqual(['Purchase restored. Ads are off.']);
  });

  it.each([
    ['Remove Ads', 'launchPurchase'],
    ['Restore Purchases', 'getPurchases'],
  ])('disables both rows while "%s" runs', async (rowLabel, methodName) => {
    delayNextStoreCall(methodName);

    await pressButton(rowLabel);

    expect(queryLabel('In progress')).toBeOnTheScreen();
    expect(queryButton('Remove Ads')).toBeDisabled();
    expect(queryButton('Restore Purchases')).toBeDisabled();
  });
});

describe('a pending purchase', () => {
  beforeEach(async () => {
    storeBilling.paymentOutcome = 'pending';
    await launchOnSettings();
    await pressButton('Remove Ads');
  });

  it('leaves its row enabled', () => {
    expect(queryButton('Waiting for approval')).toBeEnabled();
  });

  it('does not remove ads', () => {
    expect(readStoredSlice('settings').adsRemoved).toBe(false);
  });

  it('survives a relaunch', async () => {
    await relaunchOnSettings();

    expect(queryText('Waiting for approval')).toBeOnTheScreen();
  });

  it('resolves when the store reports the approval', async () => {
    await sendNativeEvent(storeBilling.approvePurchase);

    expect(queryText('Purchased')).toBeOnTheScreen();
  });
});

describe('an owned purchase', () => {
  beforeEach(async () => {
    await launchOnSettings();
    await pressButton('Remove Ads');
  });

  it('is stored immediately', () => {
    expect(readStoredSlice('purchase').record).toEqual({
      productId: 'remove_ads',
      transactionId: 'transaction-1',
      purchasedAt: '2026-03-01T12:00:00.000Z',
      state: 'owned',
    });
  });

  it('holds on a launch when the store does not answer', async () => {
    Object.assign(storeBilling, {isReachable: false, purchase: null});

    await relaunchOnSettings();

    expect(queryText('Purchased')).toBeOnTheScreen();
  });

  it('is cleared on a launch after a refund', async () => {
    storeBilling.purchase = null;

    await relaunchOnSettings();

    expect(queryText('$2.99')).toBeOnTheScreen();
  });
});

describe('the launch check', () => {
  it('grants and finishes a purchase made while the app was closed', async () => {
    storeBilling.setPurchase('purchased');

    await launchOnSettings();

    expect(queryText('Purchased')).toBeOnTheScreen();
    expect(storeBilling.isFinished).toBe(true);
  });

  it('does not undo a purchase made before its late answer', async () => {
    delayNextStoreCall('getPurchases');
    await launchOnSettings();
    await pressButton('Remove Ads');

    await advanceTime(STORE_DELAY_MS);

    expect(queryText('Purchased')).toBeOnTheScreen();
  });
});
