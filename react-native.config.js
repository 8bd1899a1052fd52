const path = require('node:path');

module.exports = {
  assets: [
    './assets/fonts',
    './node_modules/@ant-design/icons-react-native/fonts',
  ],
  dependencies: {
    'wordloupe-store-billing': {
      root: path.join(__dirname, 'modules/store-billing'),
    },
    'wordloupe-text-recognition': {
      root: path.join(__dirname, 'modules/text-recognition'),
      platforms: {android: null},
    },
    // Its BlurView version conflicts with react-native-navigation's.
    '@react-native-community/blur': {platforms: {android: null}},
    // Its ML Kit pod cannot link for the simulator on Apple silicon.
    'react-native-mlkit-ocr': {platforms: {ios: null}},
    // None of the react-native-ui-lib controls in use needs native code.
    'uilib-native': {platforms: {android: null, ios: null}},
  },
};
