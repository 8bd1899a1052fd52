import {createMemoryStorage} from '../tests/support/memoryStorage';
import {FakeBillingProvider} from './FakeBillingProvider';

const skipLatency = async promise => {
  const [result] = await Promise.all([promise, jest.runAllTimersAsync()]);
  return result;
};

const purchaseInMode = async (mode, storage = createMemoryStorage()) => {
  const provider = new FakeBillingProvider(storage);
  provider.mode = mode;
  await skipLatency(provider.purchase('remove_ads'));
  return provider;
};

jest.useFakeTimers();

it.each([
  ['owned', ['remove_ads']],
  ['pending', []],
  ['failed', []],
  ['cancelled', []],
])('after the result %s, restores %j', async (mode, expectedProductIds) => {
  const provider = await purchaseInMode(mode);
  expect(await skipLatency(provider.restore())).toEqual(expectedProductIds);
});

it('rejects a purchase when the store is unreachable', async () => {
  await expect(purchaseInMode('unreachable')).rejects.toThrow('unreachable');
});

it('keeps ownership across launches', async () => {
  const storage = createMemoryStorage();
  await purchaseInMode('owned', storage);
  const provider = new FakeBillingProvider(storage);
  expect(await skipLatency(provider.restore())).toEqual(['remove_ads']);
});

it('grants ownership when a pending purchase is approved', async () => {
  const provider = await purchaseInMode('pending');
  await provider.approvePendingPurchase();
  expect(await skipLatency(provider.restore())).toEqual(['remove_ads']);
});

it('revokes ownership on a refund', async () => {
  const provider = await purchaseInMode('owned');
  await provider.refundPurchase();
  expect(await skipLatency(provider.restore())).toEqual([]);
});

it.each(['approvePendingPurchase', 'refundPurchase'])(
  'notifies the ownership listener on %s',
  async methodName => {
    const provider = await purchaseInMode('pending');
    const listener = jest.fn();
    provider.addOwnershipListener(listener);
    await provider[methodName]();
    expect(listener).toHaveBeenCalledTimes(1);
  },
);
