import pTimeout from 'p-timeout';
import {canShowAd} from '../adPolicy';
import {selectModals} from '../navigation';
import type {AsyncAppThunk, RootState} from '../rootState';
import {selectLatestScanId} from '../scanner';
import {selectSettings, updateSettings} from '../settings';

const AD_PROVIDER_TIMEOUT_MS = 2000;

/** Compares `modals` by identity, so a modal that opened and closed again also counts. */
const hasUserStartedTask = (before: RootState, after: RootState) =>
  selectLatestScanId(before) !== selectLatestScanId(after) ||
  selectModals(before) !== selectModals(after);

export const showAdIfDue =
  (): AsyncAppThunk =>
  async (dispatch, getState, {adProvider}) => {
    const initialState = getState();
    if (!canShowAd(initialState, new Date())) {
      return;
    }
    const {personalizedAds} = selectSettings(initialState);
    try {
      const isLoaded = await pTimeout(adProvider.isLoaded({personalizedAds}), {
        milliseconds: AD_PROVIDER_TIMEOUT_MS,
      });
      const state = getState();
      if (
        !isLoaded ||
        !canShowAd(state, new Date()) ||
        hasUserStartedTask(initialState, state)
      ) {
        return;
      }
      await adProvider.show();
    } catch {
      // A slow or failing provider skips the ad and leaves the counters unchanged.
      return;
    }
    dispatch(
      updateSettings({lookupsSinceAd: 0, lastAdAt: new Date().toISOString()}),
    );
  };
