import NativeStoreBilling from '../modules/store-billing/NativeStoreBilling';
import {appState} from '../tests/mocks/appState';
import {storeBilling} from '../tests/mocks/storeBillingModule';
import {describeOnPlatform} from '../tests/setup/describeOnPlatform';
import {billingProvider} from './billingProvider';

const UNREACHABLE_ERROR = {code: 'unreachable'};

describe('getProduct', () => {
  it('resolves to the localized price', async () => {
    storeBilling.priceString = '3,49 €';

    expect(await billingProvider.getProduct('remove_ads')).toEqual({
      productId: 'remove_ads',
      priceString: '3,49 €',
    });
  });

  it('rejects for a product that the store does not list', async () => {
    await expect(billingProvider.getProduct('unknown')).rejects.toMatchObject({
      code: 'failed',
    });
  });
});

describe('purchase', () => {
  it.each([
    ['purchased', 'owned'],
    ['pending', 'pending'],
    ['unverified', 'failed'],
    ['cancelled', 'cancelled'],
    ['failed', 'failed'],
  ])('maps the outcome %s to %s', async (paymentOutcome, expectedResult) => {
    storeBilling.paymentOutcome = paymentOutcome;

    expect(await billingProvider.purchase('remove_ads')).toBe(expectedResult);
  });

  it('resolves to owned when the product is already owned', async () => {
    storeBilling.setPurchase('purchased');

    expect(await billingProvider.purchase('remove_ads')).toBe('owned');
  });

  it('resolves to pending again while approval is outstanding', async () => {
    storeBilling.paymentOutcome = 'pending';
    await billingProvider.purchase('remove_ads');

    expect(await billingProvider.purchase('remove_ads')).toBe('pending');
  });
});

describe('checkOwned', () => {
  it('resolves to the transaction of an owned product', async () => {
    storeBilling.setPurchase('purchased');

    expect(await billingProvider.checkOwned()).toEqual([
      {
        productId: 'remove_ads',
        transactionId: 'transaction-1',
        purchasedAt: '2026-03-01T12:00:00.000Z',
      },
    ]);
  });

  it('resolves to no transactions when nothing was purchased', async () => {
    expect(await billingProvider.checkOwned()).toEqual([]);
  });

  it.each(['pending', 'unverified', 'revoked'])(
    'omits a purchase that is %s',
    async state => {
      storeBilling.setPurchase(state);

      expect(await billingProvider.checkOwned()).toEqual([]);
    },
  );

  it('does not synchronize, which would prompt for sign-in', async () => {
    await billingProvider.checkOwned();

    expect(NativeStoreBilling.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('resolves to the product ids that synchronizing finds', async () => {
    NativeStoreBilling.syncPurchases.mockImplementationOnce(async () =>
      storeBilling.setPurchase('purchased'),
    );

    expect(await billingProvider.restore()).toEqual(['remove_ads']);
  });

  it('resolves to no product ids when nothing was purchased', async () => {
    expect(await billingProvider.restore()).toEqual([]);
  });
});

describe('addOwnershipListener', () => {
  it('calls the listener when a purchase is approved', () => {
    const listener = jest.fn();
    billingProvider.addOwnershipListener(listener);

    storeBilling.approvePurchase();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('with the store unreachable', () => {
  beforeEach(() => {
    storeBilling.isReachable = false;
  });

  it.each(['getProduct', 'purchase'])('rejects %s', async methodName => {
    await expect(
      billingProvider[methodName]('remove_ads'),
    ).rejects.toMatchObject(UNREACHABLE_ERROR);
  });

  it.each(['checkOwned', 'restore'])(
    'rejects %s instead of reading an empty cache as not owned',
    async methodName => {
      await expect(billingProvider[methodName]()).rejects.toMatchObject(
        UNREACHABLE_ERROR,
      );
    },
  );

  it('still reports a cached purchase as owned', async () => {
    storeBilling.setPurchase('purchased');

    expect(await billingProvider.checkOwned()).toMatchObject([
      {productId: 'remove_ads'},
    ]);
  });
});

describeOnPlatform('ios', () => {
  it('restores from the cache when sign-in is cancelled', async () => {
    storeBilling.setPurchase('purchased');
    storeBilling.isSignInCancelled = true;

    expect(await billingProvider.restore()).toEqual(['remove_ads']);
  });

  it('receives the unfinished transaction emitted when updates start', () => {
    storeBilling.setPurchase('purchased');
    const listener = jest.fn();

    billingProvider.addOwnershipListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('calls the ownership listener on a refund', () => {
    const listener = jest.fn();
    billingProvider.addOwnershipListener(listener);

    storeBilling.refundPurchase();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('android', () => {
  it('calls the ownership listener on return to the foreground', () => {
    const listener = jest.fn();
    billingProvider.addOwnershipListener(listener);

    appState.enterBackground();
    appState.enterForeground();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
