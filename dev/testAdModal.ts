import {BackHandler} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {
  OPAQUE_MODAL_OPTIONS,
  SYSTEM_BAR_OPTIONS,
} from '../native/navigation/options';
import {TestAd} from './TestAd';

const COMPONENT_NAME = 'TestAd';

export const registerTestAd = (): void => {
  Navigation.registerComponent(COMPONENT_NAME, () => TestAd);
};

/** Resolves after the user closes the ad and its modal is dismissed. */
export const presentTestAd = async (): Promise<void> => {
  let requestClose = () => {};
  const closeRequest = new Promise<void>(resolve => {
    requestClose = resolve;
  });
  // BackHandler calls the newest listener first, so this one precedes the app's.
  const backSubscription = BackHandler.addEventListener(
    'hardwareBackPress',
    () => {
      requestClose();
      return true;
    },
  );
  try {
    const componentId = await Navigation.showModal({
      component: {
        name: COMPONENT_NAME,
        passProps: {onClose: requestClose},
        options: {...OPAQUE_MODAL_OPTIONS, ...SYSTEM_BAR_OPTIONS.dark},
      },
    });
    await closeRequest;
    await Navigation.dismissModal(componentId);
  } finally {
    backSubscription.remove();
  }
};
