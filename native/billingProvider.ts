import {AppState, Platform} from 'react-native';
import NativeStoreBilling, {
  type StoreErrorCode,
  type StorePurchase,
} from '../modules/store-billing/NativeStoreBilling';
import {
  REMOVE_ADS_PRODUCT_ID,
  type BillingProvider,
  type PurchaseResult,
  type StoreTransaction,
} from '../services/BillingProvider';

const hasErrorCode = (error: unknown, code: StoreErrorCode) =>
  error instanceof Error && 'code' in error && error.code === code;

const isOwned = (purchase: StorePurchase) => purchase.state === 'purchased';

const convertPurchase = (purchase: StorePurchase): StoreTransaction => ({
  productId: purchase.productId,
  transactionId: purchase.transactionId,
  purchasedAt: new Date(purchase.purchaseTimeMs).toISOString(),
});

// Google Play refunds a purchase that stays unacknowledged for three days, and
// StoreKit redelivers an unfinished transaction on each launch.
const finishPurchaseIfSettled = (purchase: StorePurchase) => {
  const isSettled = isOwned(purchase) || purchase.state === 'revoked';
  if (isSettled && !purchase.isAcknowledged) {
    NativeStoreBilling.finishPurchase(purchase.transactionId).catch(() => {
      // The acknowledgement failed. The user has paid, so ownership stands and
      // the next `loadPurchases` retries.
    });
  }
};

const loadPurchases = async () => {
  const purchases = await NativeStoreBilling.getPurchases();
  purchases.forEach(finishPurchaseIfSettled);
  return purchases;
};

const checkOwned = async () => {
  const ownedPurchases = (await loadPurchases()).filter(isOwned);
  if (ownedPurchases.length === 0) {
    // Offline, an empty cache looks like a refund. A price request needs the
    // store, so it rejects in that case.
    await NativeStoreBilling.fetchPrice(REMOVE_ADS_PRODUCT_ID);
  }
  return ownedPurchases.map(convertPurchase);
};

const getPurchaseResult = (purchase?: StorePurchase): PurchaseResult => {
  switch (purchase?.state) {
    case 'purchased':
      return 'owned';
    case 'pending':
      return 'pending';
    default:
      return 'failed';
  }
};

const purchaseProduct = async (productId: string): Promise<PurchaseResult> => {
  try {
    const purchase = await NativeStoreBilling.launchPurchase(productId);
    finishPurchaseIfSettled(purchase);
    return getPurchaseResult(purchase);
  } catch (error) {
    if (hasErrorCode(error, 'alreadyOwned')) {
      // Google Play also gives this code while the earlier purchase is pending.
      const purchases = await loadPurchases();
      return getPurchaseResult(
        purchases.find(purchase => purchase.productId === productId),
      );
    }
    if (hasErrorCode(error, 'deferred')) {
      return 'pending';
    }
    if (hasErrorCode(error, 'cancelled')) {
      return 'cancelled';
    }
    if (hasErrorCode(error, 'failed')) {
      return 'failed';
    }
    throw error;
  }
};

const restorePurchases = async () => {
  try {
    await NativeStoreBilling.syncPurchases();
  } catch (error) {
    // A cancelled sign-in still leaves the cached purchases to restore.
    if (!hasErrorCode(error, 'cancelled')) {
      throw error;
    }
  }
  return (await checkOwned()).map(transaction => transaction.productId);
};

const addOwnershipListener = (listener: () => void) => {
  NativeStoreBilling.onPurchaseUpdated(purchase => {
    finishPurchaseIfSettled(purchase);
    listener();
  });
  NativeStoreBilling.startPurchaseUpdates();
  if (Platform.OS === 'android') {
    // Google Play emits no refunds, and no approvals while it is disconnected.
    AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        listener();
      }
    });
  }
};

export const billingProvider: BillingProvider = {
  getProduct: async productId => ({
    productId,
    priceString: await NativeStoreBilling.fetchPrice(productId),
  }),
  purchase: purchaseProduct,
  restore: restorePurchases,
  checkOwned,
  addOwnershipListener,
};
