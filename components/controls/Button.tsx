import type {FC} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import UiButton from 'react-native-ui-lib/button';
import type {ColorName} from '../../helpers/colors';
import {PRESSED_OPACITY} from '../../helpers/layout';
import {useColorTokens} from '../../helpers/theme';
import {Icon, type IconGlyph} from '../Icon';
import {ThemedText} from '../ThemedText';

const VARIANT_COLORS = {
  primary: {background: 'accent', content: 'onAccent'},
  secondary: {background: 'accentSoft', content: 'accent'},
  neutral: {background: 'fill', content: 'text'},
  destructive: {background: 'danger', content: 'onDanger'},
} satisfies Record<string, {background: ColorName; content: ColorName}>;

interface Props {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  glyph?: IconGlyph;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export const Button: FC<Props> = ({
  label,
  variant = 'primary',
  glyph,
  isDisabled,
  style,
  onPress,
}) => {
  const colors = useColorTokens();
  const {background, content} = VARIANT_COLORS[variant];
  return (
    <UiButton
      backgroundColor={colors[background]}
      disabled={isDisabled}
      disabledBackgroundColor={colors.textSecondary}
      activeOpacity={PRESSED_OPACITY}
      hitSlop={0}
      style={[styles.button, style]}
      onPress={onPress}>
      {glyph && <Icon glyph={glyph} size={20} color={content} />}
      <ThemedText
        variant="button"
        color={content}
        isCentered
        style={styles.label}>
        {label}
      </ThemedText>
    </UiButton>
  );
};

const styles = StyleSheet.create({
  button: {minHeight: 52, paddingHorizontal: 20, gap: 8},
  label: {flexShrink: 1},
});
