import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type Price =
  | {status: 'loading' | 'unavailable'}
  | {status: 'available'; priceString: string};

export type BillingOperation = 'purchase' | 'restore';

interface BillingState {
  price: Price;
  activeOperation: BillingOperation | null;
}

const initialState: BillingState = {
  price: {status: 'loading'},
  activeOperation: null,
};

export const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    setPrice: (state, action: PayloadAction<Price>) => {
      // An earlier request can fail after a later one has succeeded.
      if (state.price.status !== 'available') {
        state.price = action.payload;
      }
    },
    setBillingOperation: (
      state,
      action: PayloadAction<BillingOperation | null>,
    ) => {
      state.activeOperation = action.payload;
    },
  },
  selectors: {
    selectPrice: state => state.price,
    selectBillingOperation: state => state.activeOperation,
  },
});

export const {setPrice, setBillingOperation} = billingSlice.actions;
export const {selectPrice, selectBillingOperation} = billingSlice.selectors;
