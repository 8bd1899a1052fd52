// Each mock resets itself in a `beforeEach`, so it must load before the first test.
const MOCK_BY_MODULE_NAME = {
  '@react-native-async-storage/async-storage': require('../mocks/asyncStorage'),
  'react-native-haptic-feedback': require('../mocks/hapticFeedback'),
  'react-native-mlkit-ocr': require('../mocks/mlkitOcr'),
  'react-native-nitro-image': require('../mocks/nitroImage'),
  'react-native-nitro-modules': require('../mocks/nitroModules'),
  'react-native-pager-view': require('../mocks/pagerView'),
  'react-native-permissions': require('../mocks/permissions'),
  'react-native-share': require('../mocks/share'),
  'react-native-tts': require('../mocks/tts'),
  'react-native/Libraries/AppState/AppState': require('../mocks/appState'),
  'react-native/Libraries/Utilities/Appearance': require('../mocks/appearance'),
  'react-native/Libraries/Utilities/BackHandler': require('../mocks/backHandler'),
  '../../modules/store-billing/NativeStoreBilling': require('../mocks/storeBillingModule'),
  '../../modules/text-recognition/NativeTextRecognition': require('../mocks/textRecognitionModule'),
};

for (const [moduleName, mock] of Object.entries(MOCK_BY_MODULE_NAME)) {
  jest.doMock(moduleName, () => mock);
}

// The preset's mock is constant; the real hook subscribes to Appearance.
jest.unmock('react-native/Libraries/Utilities/useColorScheme');

// Node already provides crypto.getRandomValues.
jest.mock('react-native-get-random-values', () => ({}));
