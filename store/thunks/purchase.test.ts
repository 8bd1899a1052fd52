import {
  createTestStore,
  resolveAfter,
} from '../../tests/support/createTestStore';
import {TRANSACTION} from '../../tests/support/storeItems';
import {selectBillingOperation, selectPrice} from '../billing';
import {grantOwnership, selectPurchase} from '../purchase';
import {selectSettings, updateSettings} from '../settings';
import {
  loadPrice,
  purchaseRemoveAds,
  restorePurchases,
  verifyOwnership,
} from './purchase';

const STORE_ERROR = new Error('Simulated billing error');

let store;
let billingProvider;

beforeEach(() => {
  store = createTestStore();
  billingProvider = store.services.billingProvider;
  billingProvider.checkOwned.mockResolvedValue([TRANSACTION]);
  billingProvider.restore.mockResolvedValue(['remove_ads']);
});

const areAdsRemoved = () => selectSettings(store.getState()).adsRemoved;

describe('a slow "not owned" answer', () => {
  beforeEach(() => {
    billingProvider.checkOwned.mockImplementationOnce(resolveAfter(5000, []));
  });

  it.each([
    ['a purchase', purchaseRemoveAds()],
    ['a restore', restorePurchases()],
    ['an approval', verifyOwnership()],
  ])('does not undo %s made meanwhile', async (_name, thunk) => {
    store.dispatch(verifyOwnership());
    store.dispatch(thunk);
    await jest.runAllTimersAsync();

    expect(areAdsRemoved()).toBe(true);
  });

  it('does not undo a restore of the cached purchase', async () => {
    store.dispatch(grantOwnership(TRANSACTION));

    store.dispatch(verifyOwnership());
    store.dispatch(restorePurchases());
    await jest.runAllTimersAsync();

    expect(areAdsRemoved()).toBe(true);
  });

  it('revokes the cached purchase when nothing changed meanwhile', async () => {
    store.dispatch(grantOwnership(TRANSACTION));

    store.dispatch(verifyOwnership());
    await jest.runAllTimersAsync();

    expect(areAdsRemoved()).toBe(false);
  });
});

it('repairs adsRemoved when only the purchase record was stored', async () => {
  store.dispatch(grantOwnership(TRANSACTION));
  store.dispatch(updateSettings({adsRemoved: false}));

  await store.dispatch(verifyOwnership());

  expect(areAdsRemoved()).toBe(true);
});

describe('a completed purchase', () => {
  it("records the store's transaction", async () => {
    store.dispatch(purchaseRemoveAds());
    await jest.runAllTimersAsync();

    expect(selectPurchase(store.getState())).toEqual({
      ...TRANSACTION,
      state: 'owned',
    });
  });

  it.each([
    ['rejects', () => Promise.reject(STORE_ERROR)],
    ['never settles', () => new Promise(() => {})],
    ['does not list it yet', async () => []],
  ])('removes ads when checkOwned then %s', async (_name, checkOwned) => {
    billingProvider.checkOwned.mockImplementation(checkOwned);

    store.dispatch(purchaseRemoveAds());
    await jest.runAllTimersAsync();

    expect(areAdsRemoved()).toBe(true);
  });
});

it('ignores Buy and Restore while a purchase runs', () => {
  store.dispatch(purchaseRemoveAds());

  store.dispatch(purchaseRemoveAds());
  store.dispatch(restorePurchases());

  expect(billingProvider.purchase).toHaveBeenCalledTimes(1);
  expect(billingProvider.restore).not.toHaveBeenCalled();
});

it.each([
  ['purchase', purchaseRemoveAds()],
  ['restore', restorePurchases()],
])('ends the operation when %s rejects', async (methodName, thunk) => {
  billingProvider[methodName].mockRejectedValue(STORE_ERROR);

  await store.dispatch(thunk);

  expect(selectBillingOperation(store.getState())).toBeNull();
});

describe('a price request that never settles', () => {
  beforeEach(() => {
    billingProvider.getProduct.mockReturnValueOnce(new Promise(() => {}));
    store.dispatch(loadPrice());
  });

  it('makes the price unavailable after 15 s', async () => {
    await jest.advanceTimersByTimeAsync(15_000);

    expect(selectPrice(store.getState())).toEqual({status: 'unavailable'});
  });

  it('does not replace the price from a later request', async () => {
    store.dispatch(loadPrice());
    await jest.advanceTimersByTimeAsync(15_000);

    expect(selectPrice(store.getState())).toEqual({
      status: 'available',
      priceString: '$2.99',
    });
  });
});
