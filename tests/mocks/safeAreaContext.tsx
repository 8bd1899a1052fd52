import {Platform} from 'react-native';
import {WINDOW_SIZE} from './windowSize';

const library = jest.requireActual('react-native-safe-area-context');

const initialWindowMetrics = {
  frame: {x: 0, y: 0, ...WINDOW_SIZE},
  insets: Platform.select({
    ios: {top: 47, right: 0, bottom: 34, left: 0},
    android: {top: 24, right: 0, bottom: 24, left: 0},
  }),
};

// Without initial metrics the provider renders nothing until a native event.
const SafeAreaProvider = props => (
  <library.SafeAreaProvider {...props} initialMetrics={initialWindowMetrics} />
);

module.exports = {...library, initialWindowMetrics, SafeAreaProvider};
