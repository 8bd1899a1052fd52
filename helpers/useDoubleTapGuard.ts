import {useState} from 'react';
import {StyleSheet, type ViewStyle} from 'react-native';
import {useTimeout} from './useTimeout';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Returns a style that blocks input just after mount and after each change of `contentKey`, so
 * that the second tap of a double tap does not hit the content that the first one revealed.
 */
export const useDoubleTapGuard = (
  contentKey: string | number | boolean,
): ViewStyle | null => {
  const [unguardedKey, setUnguardedKey] = useState<typeof contentKey>();
  const isGuarded = contentKey !== unguardedKey;
  useTimeout(isGuarded, DOUBLE_TAP_INTERVAL_MS, () =>
    setUnguardedKey(contentKey),
  );
  return isGuarded ? styles.inputBlocked : null;
};

const styles = StyleSheet.create({
  inputBlocked: {pointerEvents: 'box-only'},
});
