import type {ModalName, RootName, TabName} from '../../services/Navigator';
import {
  addModal,
  removeModal,
  selectCurrentTab,
  selectModals,
  setCurrentTab,
  setRoot,
} from '../navigation';
import type {AppThunk, AsyncAppThunk} from '../rootState';
import {requestSearch} from '../search';

export const showRoot =
  (name: RootName): AppThunk =>
  (dispatch, _getState, {navigator}) => {
    navigator.setRoot(name);
    dispatch(setRoot(name));
  };

export const switchTab =
  (name: TabName): AppThunk =>
  (dispatch, getState, {navigator}) => {
    if (selectCurrentTab(getState()) !== name) {
      navigator.switchTab(name);
      dispatch(setCurrentTab(name));
    }
  };

export const openModal =
  (name: ModalName): AppThunk =>
  (dispatch, getState, {navigator}) => {
    if (!selectModals(getState()).includes(name)) {
      navigator.showModal(name);
      dispatch(addModal(name));
    }
  };

export const closeModal =
  (name: ModalName): AsyncAppThunk =>
  async (dispatch, getState, {navigator}) => {
    if (selectModals(getState()).includes(name)) {
      const dismissal = navigator.dismissModal(name);
      dispatch(removeModal(name));
      await dismissal;
    }
  };

export const openSearch =
  (query = ''): AppThunk =>
  dispatch => {
    dispatch(requestSearch(query));
    dispatch(openModal('Search'));
  };
