import {AppState} from 'react-native';
import type {Services} from '../services/Services';
import {createAppStore} from '../store/createAppStore';
import {enterBackground, enterForeground} from '../store/device';
import {handleBackPress} from '../store/thunks/backButton';
import {checkDevice} from '../store/thunks/device';
import {verifyOwnership} from '../store/thunks/purchase';
import {launchApp} from './launchApp';
import {registerViews} from './registerViews';
import {syncSystemAppearance} from './syncSystemAppearance';

export const startApp = (services: Services): void => {
  const store = createAppStore(services);

  registerViews(store, services);
  syncSystemAppearance(store, services);

  services.navigator.addLaunchListener(() => launchApp(store));
  services.navigator.addBackListener(() => store.dispatch(handleBackPress()));
  services.billingProvider.addOwnershipListener(() =>
    store.dispatch(verifyOwnership()),
  );

  AppState.addEventListener('change', status => {
    if (status === 'active') {
      store.dispatch(enterForeground());
      store.dispatch(checkDevice());
    } else if (status === 'background') {
      store.dispatch(enterBackground());
      store.flushStoredState();
    }
  });
};
