import {Platform} from 'react-native';

const PRODUCT_ID = 'remove_ads';
const isAndroid = Platform.OS === 'android';

const createInitialState = () => ({
  priceString: '$2.99',
  /** While false, `getPurchases` still resolves, as both stores read a cache. */
  isReachable: true,
  /** 'purchased', 'pending', 'unverified', 'cancelled' or 'failed'. */
  paymentOutcome: 'purchased',
  /** Whether the user cancels the sign-in prompt of `AppStore.sync`. */
  isSignInCancelled: false,
  /** The store account's purchase of `remove_ads`. */
  purchase: null,
  isFinished: false,
  hasStartedUpdates: false,
  updateListeners: [],
});

const createStoreError = code =>
  Object.assign(new Error(`Store error: ${code}`), {code});

const assertReachable = () => {
  if (!storeBilling.isReachable) {
    throw createStoreError('unreachable');
  }
};

const assertProductAvailable = productId => {
  assertReachable();
  if (productId !== PRODUCT_ID) {
    throw createStoreError('failed');
  }
};

const serializePurchase = () => ({
  ...storeBilling.purchase,
  ...(isAndroid && {isAcknowledged: storeBilling.isFinished}),
});

const emitPurchaseUpdate = () => {
  if (storeBilling.hasStartedUpdates) {
    storeBilling.updateListeners.forEach(listener =>
      listener(serializePurchase()),
    );
  }
};

/** The store account, which outlives the app's data. */
export const storeBilling = {
  ...createInitialState(),

  /** Sets an unfinished purchase without an update, as if made while the app was closed. */
  setPurchase: state => {
    storeBilling.isFinished = false;
    storeBilling.purchase = {
      productId: PRODUCT_ID,
      transactionId: 'transaction-1',
      purchaseTimeMs: Date.parse('2026-03-01T12:00:00.000Z'),
      state,
    };
  },

  approvePurchase: () => {
    storeBilling.setPurchase('purchased');
    emitPurchaseUpdate();
  },

  /** StoreKit emits the revoked transaction; Google Play only stops listing the purchase. */
  refundPurchase: () => {
    if (!isAndroid) {
      storeBilling.setPurchase('revoked');
      emitPurchaseUpdate();
    }
    storeBilling.purchase = null;
  },
};

const createNativeMethods = () => ({
  fetchPrice: async productId => {
    assertProductAvailable(productId);
    return storeBilling.priceString;
  },

  launchPurchase: async productId => {
    assertProductAvailable(productId);
    const {paymentOutcome, purchase} = storeBilling;
    if (purchase && isAndroid) {
      throw createStoreError('alreadyOwned');
    }
    if (purchase) {
      return serializePurchase();
    }
    if (paymentOutcome === 'cancelled' || paymentOutcome === 'failed') {
      throw createStoreError(paymentOutcome);
    }
    if (paymentOutcome === 'pending' && !isAndroid) {
      throw createStoreError('deferred');
    }
    storeBilling.setPurchase(paymentOutcome);
    return serializePurchase();
  },

  getPurchases: async () =>
    storeBilling.purchase ? [serializePurchase()] : [],

  finishPurchase: jest.fn(async transactionId => {
    if (isAndroid) {
      assertReachable();
    }
    if (transactionId === storeBilling.purchase?.transactionId) {
      storeBilling.isFinished = true;
    }
  }),

  syncPurchases: jest.fn(async () => {
    if (isAndroid) {
      return;
    }
    assertReachable();
    if (storeBilling.isSignInCancelled) {
      throw createStoreError('cancelled');
    }
  }),

  startPurchaseUpdates: () => {
    storeBilling.hasStartedUpdates = true;
    if (!isAndroid && storeBilling.purchase && !storeBilling.isFinished) {
      emitPurchaseUpdate();
    }
  },

  onPurchaseUpdated: listener => {
    storeBilling.updateListeners.push(listener);
  },
});

const storeBillingModule = createNativeMethods();

beforeEach(() => {
  Object.assign(storeBilling, createInitialState());
  Object.assign(storeBillingModule, createNativeMethods());
});

export default storeBillingModule;
