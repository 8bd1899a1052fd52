import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface SearchState {
  query: string;
  /** The number of times that typed search has been requested. */
  requestCount: number;
}

const initialState: SearchState = {query: '', requestCount: 0};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    requestSearch: (state, action: PayloadAction<string>) => {
      state.query = action.payload;
      state.requestCount += 1;
    },
    setSearchQuery: (state, action: PayloadAction<string>) => {
      state.query = action.payload;
    },
  },
  selectors: {
    selectSearchQuery: state => state.query,
    selectSearchRequestCount: state => state.requestCount,
  },
});

export const {requestSearch, setSearchQuery} = searchSlice.actions;
export const {selectSearchQuery, selectSearchRequestCount} =
  searchSlice.selectors;
