import type {FC} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {PRESSED_OPACITY} from '../../helpers/layout';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A button that dims for as long as it is pressed. */
export const Touchable: FC<Props> = ({style, ...pressableProps}) => (
  <Pressable
    role="button"
    style={({pressed}) => [style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: PRESSED_OPACITY},
});
