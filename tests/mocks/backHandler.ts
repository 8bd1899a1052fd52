import {Platform} from 'react-native';

const listeners = new Set();

export const backButton = {
  hasExitedApp: false,

  /** Calls the listeners, newest first, until one returns true. */
  press: () => {
    if (Platform.OS !== 'android') {
      throw new Error('Only Android has a back button');
    }
    const isHandled = [...listeners].reverse().some(listener => listener());
    backButton.hasExitedApp = !isHandled;
  },

  reset: () => {
    listeners.clear();
    backButton.hasExitedApp = false;
  },
};

beforeEach(backButton.reset);

export default {
  addEventListener: (_eventName, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  },
};
