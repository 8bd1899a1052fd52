module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // react-intl ships class static blocks, which the preset does not transform.
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
};
