import type {FC} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {MIN_TARGET_SIZE} from '../../helpers/layout';
import {MAX_COMPACT_FONT_SCALE} from '../../helpers/typography';
import {ThemedText} from '../ThemedText';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  variant?: 'button' | 'smallButton';
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export const TextButton: FC<Props> = ({
  label,
  variant = 'button',
  style,
  onPress,
}) => (
  <Touchable style={[styles.button, style]} onPress={onPress}>
    <ThemedText
      variant={variant}
      color="accent"
      isCentered
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {label}
    </ThemedText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
});
