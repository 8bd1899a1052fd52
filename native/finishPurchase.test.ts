import NativeStoreBilling from '../modules/store-billing/NativeStoreBilling';
import {storeBilling} from '../tests/mocks/storeBillingModule';
import {describeOnPlatform} from '../tests/setup/describeOnPlatform';
import {billingProvider} from './billingProvider';

const UNREACHABLE_ERROR = {code: 'unreachable'};

it('finishes an owned purchase', async () => {
  await billingProvider.purchase('remove_ads');

  expect(storeBilling.isFinished).toBe(true);
});

it.each(['pending', 'unverified'])(
  'does not finish a purchase that is %s',
  async paymentOutcome => {
    storeBilling.paymentOutcome = paymentOutcome;

    await billingProvider.purchase('remove_ads');

    expect(NativeStoreBilling.finishPurchase).not.toHaveBeenCalled();
  },
);

it('finishes a purchase made while the app was closed', async () => {
  storeBilling.setPurchase('purchased');

  await billingProvider.checkOwned();

  expect(storeBilling.isFinished).toBe(true);
});

it('finishes an approved purchase', () => {
  billingProvider.addOwnershipListener(jest.fn());

  storeBilling.approvePurchase();

  expect(storeBilling.isFinished).toBe(true);
});

describeOnPlatform('ios', () => {
  it('finishes a revoked transaction', () => {
    billingProvider.addOwnershipListener(jest.fn());

    storeBilling.refundPurchase();

    expect(storeBilling.isFinished).toBe(true);
  });
});

describeOnPlatform('android', () => {
  it('acknowledges a purchase only once', async () => {
    await billingProvider.purchase('remove_ads');

    await billingProvider.checkOwned();

    expect(NativeStoreBilling.finishPurchase).toHaveBeenCalledTimes(1);
  });

  it('resolves to owned when the acknowledgement fails', async () => {
    NativeStoreBilling.finishPurchase.mockRejectedValueOnce(UNREACHABLE_ERROR);

    expect(await billingProvider.purchase('remove_ads')).toBe('owned');
  });

  it('retries a failed acknowledgement on the next check', async () => {
    NativeStoreBilling.finishPurchase.mockRejectedValueOnce(UNREACHABLE_ERROR);
    await billingProvider.purchase('remove_ads');

    await billingProvider.checkOwned();

    expect(storeBilling.isFinished).toBe(true);
  });
});
