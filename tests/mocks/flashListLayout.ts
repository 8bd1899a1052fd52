import {WINDOW_SIZE} from './windowSize';

const ROW_HEIGHT = 72;

// The module that FlashList's own jestSetup.js replaces, with this window's size.
module.exports = {
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => WINDOW_SIZE,
  measureFirstChildLayout: () => ({x: 0, y: 0, ...WINDOW_SIZE}),
  measureItemLayout: () => ({x: 0, y: 0, ...WINDOW_SIZE, height: ROW_HEIGHT}),
};
