import type {FC} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {applyOpacity} from '../helpers/colors';
import {useColorScheme, useColorTokens} from '../helpers/theme';
import {useServices} from '../services/ServicesContext';

const MATERIALS = {
  control: {tint: 'glass', opacity: 0.8, opacityWithoutBlur: 0.96},
  toast: {tint: 'glass', opacity: 0.96, opacityWithoutBlur: 1},
  sheet: {tint: 'background', opacity: 0.95, opacityWithoutBlur: 1},
} as const;

interface Props extends ViewProps {
  material?: keyof typeof MATERIALS;
}

export const GlassSurface: FC<Props> = ({
  material = 'control',
  style,
  children,
  ...viewProps
}) => {
  const {BlurView} = useServices();
  const colorScheme = useColorScheme();
  const colors = useColorTokens();
  const {tint, opacity, opacityWithoutBlur} = MATERIALS[material];
  const backgroundColor = applyOpacity(
    colors[tint],
    BlurView ? opacity : opacityWithoutBlur,
  );

  return (
    <View
      style={[styles.surface, {borderColor: colors.glassBorder}, style]}
      {...viewProps}>
      <View style={styles.background}>
        {BlurView && <BlurView colorScheme={colorScheme} />}
        <View style={[StyleSheet.absoluteFill, {backgroundColor}]} />
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  surface: {borderWidth: 1, overflow: 'hidden'},
  background: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});
