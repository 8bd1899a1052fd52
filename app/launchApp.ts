import type {AppStore} from '../store/createAppStore';
import {updateDevice} from '../store/device';
import {selectSettings} from '../store/settings';
import {checkDevice} from '../store/thunks/device';
import {showRoot} from '../store/thunks/navigation';
import {verifyOwnership} from '../store/thunks/purchase';

/** The launch screen stays up until this sets a root, so no view renders with default settings. */
export const launchApp = async (store: AppStore): Promise<void> => {
  try {
    await store.loadStoredState();
  } catch {
    store.dispatch(showRoot('StorageError'));
    return;
  }
  store.dispatch(verifyOwnership());
  await store.dispatch(checkDevice());
  if (selectSettings(store.getState()).tutorialDone) {
    store.dispatch(showRoot('Tabs'));
  } else {
    store.dispatch(updateDevice({isFirstLaunch: true}));
    store.dispatch(showRoot('Tutorial'));
  }
};
