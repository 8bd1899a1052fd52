import {Platform} from 'react-native';

const listeners = new Set();

const AppState = {
  currentState: 'active',

  addEventListener: (eventName, listener) => {
    if (eventName === 'change') {
      listeners.add(listener);
    }
    return {remove: () => listeners.delete(listener)};
  },
};

const emitChange = state => {
  AppState.currentState = state;
  [...listeners].forEach(listener => listener(state));
};

export const appState = {
  enterBackground: () => {
    if (Platform.OS === 'ios') {
      emitChange('inactive');
    }
    emitChange('background');
  },

  enterForeground: () => emitChange('active'),

  reset: () => {
    listeners.clear();
    AppState.currentState = 'active';
  },
};

beforeEach(appState.reset);

export default AppState;
