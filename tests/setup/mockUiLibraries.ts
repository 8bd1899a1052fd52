import 'react-native-gesture-handler/jestSetup';
import {Dimensions} from 'react-native';
import {WINDOW_SIZE} from '../mocks/windowSize';

const displayMetrics = {...WINDOW_SIZE, scale: 3, fontScale: 1};
Dimensions.set({window: displayMetrics, screen: displayMetrics});

// Reanimated itself is not mocked: in Jest it runs its animations on timers.
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);

jest.mock('react-native-safe-area-context', () =>
  require('../mocks/safeAreaContext'),
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  require('../mocks/flashListLayout'),
);
