import {selectCurrentTab, selectModals} from '../navigation';
import type {AppThunk} from '../rootState';
import {popSheetPage, selectHasPreviousPage} from '../sheet';
import {closeModal, switchTab} from './navigation';
import {closeSheet} from './sheet';

/** Returns false when there is nothing to go back to. */
export const handleBackPress =
  (): AppThunk<boolean> => (dispatch, getState) => {
    const state = getState();
    const topModal = selectModals(state).at(-1);
    if (topModal === 'Definition' && selectHasPreviousPage(state)) {
      dispatch(popSheetPage());
    } else if (topModal === 'Definition') {
      dispatch(closeSheet());
    } else if (topModal !== undefined) {
      dispatch(closeModal(topModal));
    } else if (selectCurrentTab(state) !== 'Scanner') {
      dispatch(switchTab('Scanner'));
    } else {
      return false;
    }
    return true;
  };
