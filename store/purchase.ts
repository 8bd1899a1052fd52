import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {StoreTransaction} from '../services/BillingProvider';

/** `transactionId` is empty until the store reports the transaction. */
export interface Purchase extends StoreTransaction {
  state: 'pending' | 'owned';
}

export interface PurchaseState {
  record: Purchase | null;
}

const initialState: PurchaseState = {record: null};

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    markPurchasePending: (state, action: PayloadAction<StoreTransaction>) => {
      state.record ??= {...action.payload, state: 'pending'};
    },
    grantOwnership: (state, action: PayloadAction<StoreTransaction>) => {
      const record: Purchase = {...action.payload, state: 'owned'};
      // Each launch confirms the same transaction, which must not cause a write.
      if (!shallowEqual(state.record, record)) {
        state.record = record;
      }
    },
    revokeOwnership: state => {
      if (state.record?.state === 'owned') {
        state.record = null;
      }
    },
  },
  selectors: {
    selectPurchase: state => state.record,
  },
});

export const {markPurchasePending, grantOwnership, revokeOwnership} =
  purchaseSlice.actions;
export const {selectPurchase} = purchaseSlice.selectors;
