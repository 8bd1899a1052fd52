import {useEffect, type FC, type PropsWithChildren} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import Animated from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {GlassSurface} from '../../components/GlassSurface';
import {applyOpacity, type ColorTokens} from '../../helpers/colors';
import {RADII} from '../../helpers/layout';
import {useThemedStyles} from '../../helpers/theme';
import {useDoubleTapGuard} from '../../helpers/useDoubleTapGuard';
import {SheetDragContext} from './sheetContexts';
import {useSheetMotion} from './useSheetMotion';

const MIN_TOP_GAP_FRACTION = 0.1;

interface Props extends PropsWithChildren {
  pageCount: number;
  isClosing: boolean;
  onClose(): void;
}

export const BottomSheet: FC<Props> = ({
  pageCount,
  isClosing,
  onClose,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const paddingTop = Math.max(
    useSafeAreaFrame().height * MIN_TOP_GAP_FRACTION,
    useSafeAreaInsets().top,
  );
  const {createDragGesture, backdropStyle, sheetStyle, measureSheet} =
    useSheetMotion(isClosing, onClose);
  const guardStyle = useDoubleTapGuard(isClosing ? 'closing' : pageCount);

  // Blurs the search field beneath an opening sheet, and the note field of a page that is left.
  useEffect(() => Keyboard.dismiss(), [isClosing, pageCount]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // On Android, react-native-navigation already pads the view by the keyboard's height.
      enabled={Platform.OS === 'ios'}
      style={[styles.container, {paddingTop}, guardStyle]}
      onAccessibilityEscape={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          testID="sheet-backdrop"
          accessible={false}
          style={styles.backdrop}
          onPress={onClose}
        />
      </Animated.View>
      <Animated.View style={[styles.sheet, sheetStyle]} onLayout={measureSheet}>
        <GlassSurface role="dialog" material="sheet" style={styles.surface}>
          <SheetDragContext value={createDragGesture}>
            {children}
          </SheetDragContext>
        </GlassSurface>
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    container: {flex: 1, justifyContent: 'flex-end', overflow: 'hidden'},
    backdrop: {flex: 1, backgroundColor: applyOpacity(colors.scrim, 0.5)},
    sheet: {flexShrink: 1},
    surface: {
      flexShrink: 1,
      borderWidth: 0,
      borderTopWidth: 1,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
    },
  });
