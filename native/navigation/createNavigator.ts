import {BackHandler} from 'react-native';
import {Navigation} from 'react-native-navigation';
import type {
  ModalName,
  Navigator,
  RootName,
  SystemBarStyle,
  ViewName,
} from '../../services/Navigator';
import {createModalLayout, createRootLayout, TABS_LAYOUT_ID} from './layouts';
import {createDefaultOptions, createSystemBarOptions} from './options';

export const createNavigator = (): Navigator => {
  const openModalNames = new Set<ModalName>();
  let rootViewName: ViewName | null = null;
  let systemBarStyle: SystemBarStyle | null = null;
  let lastTransition = Promise.resolve();

  // iOS cannot present or dismiss a modal during another transition.
  const enqueueTransition = (runTransition: () => Promise<void>) => {
    lastTransition = lastTransition.then(runTransition, runTransition);
    return lastTransition;
  };

  const applySystemBarStyle = () => {
    if (systemBarStyle === null || rootViewName === null) {
      return;
    }
    Navigation.setDefaultOptions(createDefaultOptions(systemBarStyle));
    // On iOS the view beneath a transparent modal still controls the status bar.
    for (const name of [rootViewName, ...openModalNames]) {
      Navigation.mergeOptions(
        name,
        createSystemBarOptions(name, systemBarStyle),
      );
    }
  };

  const replaceRoot = async (name: RootName) => {
    // On iOS, setRoot empties the presented modals without dismissing them.
    if (openModalNames.size > 0) {
      openModalNames.clear();
      await Navigation.dismissAllModals();
    }
    // A new Android Activity starts without default options.
    if (systemBarStyle !== null) {
      Navigation.setDefaultOptions(createDefaultOptions(systemBarStyle));
    }
    rootViewName = name === 'Tabs' ? 'Scanner' : name;
    await Navigation.setRoot({root: createRootLayout(name)});
  };

  return {
    registerView: (name, view) => {
      Navigation.registerComponent(name, () => view);
    },

    addLaunchListener: listener => {
      Navigation.events().registerAppLaunchedListener(() => {
        // The views of a previous Android Activity no longer exist.
        rootViewName = null;
        openModalNames.clear();
        listener();
      });
    },

    addBackListener: listener => {
      BackHandler.addEventListener('hardwareBackPress', listener);
    },

    setRoot: name => {
      // Restarts the queue: a command sent to a finishing Activity never settles.
      lastTransition = replaceRoot(name);
      return lastTransition;
    },

    switchTab: name => {
      rootViewName = name;
      Navigation.mergeOptions(TABS_LAYOUT_ID, {
        bottomTabs: {currentTabId: name},
      });
      // A tab keeps the options that it had when it was last current.
      applySystemBarStyle();
    },

    showModal: name =>
      enqueueTransition(async () => {
        openModalNames.add(name);
        await Navigation.showModal(createModalLayout(name));
        applySystemBarStyle();
      }),

    dismissModal: name =>
      enqueueTransition(async () => {
        if (openModalNames.delete(name)) {
          await Navigation.dismissModal(name);
          // Android restores only the status bar of the view beneath a transparent modal.
          applySystemBarStyle();
        }
      }),

    setSystemBarStyle: style => {
      systemBarStyle = style;
      applySystemBarStyle();
    },
  };
};
