import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {RADII} from '../../helpers/layout';
import {useColorTokens} from '../../helpers/theme';
import {Touchable} from '../controls/Touchable';
import {GlassSurface} from '../GlassSurface';

export const CAMERA_BUTTON_SIZE = 54;

interface Props
  extends PropsWithChildren, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  label: string;
  onPress(): void;
}

/** A round glass control over the camera, highlighted while it is checked. */
export const CameraButton: FC<Props> = ({
  label,
  children,
  ...touchableProps
}) => {
  const {highlight} = useColorTokens();
  return (
    <Touchable aria-label={label} {...touchableProps}>
      {touchableProps['aria-checked'] ? (
        <View style={[styles.circle, {backgroundColor: highlight}]}>
          {children}
        </View>
      ) : (
        <GlassSurface style={styles.circle}>{children}</GlassSurface>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CAMERA_BUTTON_SIZE,
    height: CAMERA_BUTTON_SIZE,
    borderRadius: RADII.capsule,
  },
});
