import type {FC} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import type {ColorName} from '../../helpers/colors';
import {DISABLED_OPACITY, MIN_TARGET_SIZE, RADII} from '../../helpers/layout';
import {useColorTokens} from '../../helpers/theme';
import {Icon, type IconGlyph} from '../Icon';
import {Touchable} from './Touchable';

interface Props extends Pick<
  AccessibilityProps,
  'aria-selected' | 'aria-disabled'
> {
  label: string;
  glyph: IconGlyph;
  color?: ColorName;
  /** Draws a circle behind the icon. */
  background?: ColorName;
  onPress(): void;
}

export const IconButton: FC<Props> = ({
  label,
  glyph,
  color,
  background,
  onPress,
  ...ariaProps
}) => {
  const colors = useColorTokens();
  return (
    <Touchable aria-label={label} onPress={onPress} {...ariaProps}>
      {/* Android sends no touch to an aria-disabled view, only to its children. */}
      <View
        collapsable={false}
        style={[
          styles.content,
          background && [styles.circle, {backgroundColor: colors[background]}],
          ariaProps['aria-disabled'] && styles.disabled,
        ]}>
        <Icon glyph={glyph} size={24} color={color} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  content: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {width: 48, height: 48, borderRadius: RADII.capsule},
  disabled: {opacity: DISABLED_OPACITY},
});
