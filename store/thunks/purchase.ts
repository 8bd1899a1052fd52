import pTimeout from 'p-timeout';
import {
  REMOVE_ADS_PRODUCT_ID,
  type BillingProvider,
  type StoreTransaction,
} from '../../services/BillingProvider';
import {
  selectBillingOperation,
  selectPrice,
  setBillingOperation,
  setPrice,
  type BillingOperation,
} from '../billing';
import {
  grantOwnership,
  markPurchasePending,
  revokeOwnership,
  selectPurchase,
} from '../purchase';
import type {AsyncAppThunk} from '../rootState';
import {clearTransientToast, showToast} from '../toast';

const PRICE_TIMEOUT_MS = 15_000;

const createUnconfirmedTransaction = (): StoreTransaction => ({
  productId: REMOVE_ADS_PRODUCT_ID,
  transactionId: '',
  purchasedAt: new Date().toISOString(),
});

const fetchOwnership = async (billingProvider: BillingProvider) => {
  try {
    const transactions = await billingProvider.checkOwned();
    const transaction = transactions.find(
      ({productId}) => productId === REMOVE_ADS_PRODUCT_ID,
    );
    return {isStoreReachable: true, transaction};
  } catch {
    return {isStoreReachable: false};
  }
};

/** Removes ads immediately, then completes the record with the store's transaction. */
const recordOwnership =
  (): AsyncAppThunk =>
  async (dispatch, _getState, {billingProvider}) => {
    dispatch(grantOwnership(createUnconfirmedTransaction()));
    const {transaction} = await fetchOwnership(billingProvider);
    if (transaction) {
      dispatch(grantOwnership(transaction));
    }
  };

export const verifyOwnership =
  (): AsyncAppThunk =>
  async (dispatch, getState, {billingProvider}) => {
    const initialRecord = selectPurchase(getState());
    const {isStoreReachable, transaction} =
      await fetchOwnership(billingProvider);
    // A purchase or restore during the request replaces the record.
    const isResponseStale = selectPurchase(getState()) !== initialRecord;
    if (transaction) {
      dispatch(grantOwnership(transaction));
    } else if (isStoreReachable && !isResponseStale) {
      dispatch(revokeOwnership());
    }
  };

export const loadPrice =
  (): AsyncAppThunk =>
  async (dispatch, getState, {billingProvider}) => {
    if (selectPrice(getState()).status === 'available') {
      return;
    }
    dispatch(setPrice({status: 'loading'}));
    try {
      const {priceString} = await pTimeout(
        billingProvider.getProduct(REMOVE_ADS_PRODUCT_ID),
        {milliseconds: PRICE_TIMEOUT_MS},
      );
      dispatch(setPrice({status: 'available', priceString}));
    } catch {
      dispatch(setPrice({status: 'unavailable'}));
    }
  };

const runBillingOperation =
  (operation: BillingOperation, thunk: AsyncAppThunk): AsyncAppThunk =>
  async (dispatch, getState) => {
    if (selectBillingOperation(getState()) !== null) {
      return;
    }
    dispatch(clearTransientToast());
    dispatch(setBillingOperation(operation));
    try {
      await dispatch(thunk);
    } catch {
      dispatch(showToast('storeUnreachable'));
    }
    dispatch(setBillingOperation(null));
  };

export const purchaseRemoveAds = (): AsyncAppThunk =>
  runBillingOperation(
    'purchase',
    async (dispatch, _getState, {billingProvider}) => {
      const result = await billingProvider.purchase(REMOVE_ADS_PRODUCT_ID);
      if (result === 'owned') {
        dispatch(recordOwnership());
      } else if (result === 'pending') {
        dispatch(markPurchasePending(createUnconfirmedTransaction()));
      } else {
        dispatch(
          showToast(
            result === 'failed' ? 'purchaseFailed' : 'purchaseCancelled',
          ),
        );
      }
    },
  );

export const restorePurchases = (): AsyncAppThunk =>
  runBillingOperation(
    'restore',
    async (dispatch, _getState, {billingProvider}) => {
      const ownedProductIds = await billingProvider.restore();
      if (ownedProductIds.includes(REMOVE_ADS_PRODUCT_ID)) {
        dispatch(recordOwnership());
        dispatch(showToast('purchaseRestored'));
      } else {
        dispatch(revokeOwnership());
        dispatch(showToast('nothingToRestore'));
      }
    },
  );
