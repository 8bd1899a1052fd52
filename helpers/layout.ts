import {useSafeAreaInsets} from 'react-native-safe-area-context';

export const SCREEN_MARGIN = 16;
export const SHEET_MARGIN = 22;
export const MIN_TARGET_SIZE = 44;
export const TAB_BAR_HEIGHT = 64;
export const RADII = {field: 14, card: 20, sheet: 30, capsule: 999};
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** The distance that bottom controls keep from the screen's edge. */
export const useBottomInset = (): number =>
  Math.max(useSafeAreaInsets().bottom, 12);

/** The distance from the screen's bottom edge to the top of the floating tab bar. */
export const useTabBarInset = (): number => useBottomInset() + TAB_BAR_HEIGHT;

/** The padding of scrolling content, whose last row must clear the tab bar. */
export const useContentPadding = () => ({
  paddingHorizontal: SCREEN_MARGIN,
  paddingBottom: useTabBarInset() + SCREEN_MARGIN,
});
