import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  ModalName,
  RootName,
  TabName,
  ViewName,
} from '../services/Navigator';

interface NavigationState {
  root: RootName;
  currentTab: TabName;
  /** Bottom to top. */
  modals: ModalName[];
}

const initialState: NavigationState = {
  root: 'Tabs',
  currentTab: 'Scanner',
  modals: [],
};

const getBaseView = ({root, currentTab}: NavigationState) =>
  root === 'Tabs' ? currentTab : root;

export const navigationSlice = createSlice({
  name: 'navigation',
  initialState,
  reducers: {
    setRoot: (_state, action: PayloadAction<RootName>) => ({
      ...initialState,
      root: action.payload,
    }),
    setCurrentTab: (state, action: PayloadAction<TabName>) => {
      state.currentTab = action.payload;
    },
    addModal: (state, action: PayloadAction<ModalName>) => {
      state.modals.push(action.payload);
    },
    removeModal: (state, action: PayloadAction<ModalName>) => {
      state.modals = state.modals.filter(name => name !== action.payload);
    },
  },
  selectors: {
    selectCurrentTab: state => state.currentTab,
    selectModals: state => state.modals,
    selectTopView: (state): ViewName =>
      state.modals.at(-1) ?? getBaseView(state),
    /** The top view, or the view that shows behind the definition sheet. */
    selectTopOpaqueView: (state): ViewName =>
      state.modals.filter(name => name !== 'Definition').at(-1) ??
      getBaseView(state),
  },
});

export const {setRoot, setCurrentTab, addModal, removeModal} =
  navigationSlice.actions;
export const {
  selectCurrentTab,
  selectModals,
  selectTopView,
  selectTopOpaqueView,
} = navigationSlice.selectors;
