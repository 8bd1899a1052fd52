import type {FC} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {applyOpacity} from '../helpers/colors';
import {useColorScheme, useColorTokens} from '../helpers/theme';
import {useServices} from '../services/ServicesContext';

const TINT_OPACITIES = {
  glass: {withBlur: 0.8, withoutBlur: 0.96},
  background: {withBlur: 0.95, withoutBlur: 1},
};

interface Props extends ViewProps {
  tint?: keyof typeof TINT_OPACITIES;
}

export const GlassSurface: FC<Props> = ({
  tint = 'glass',
  style,
  children,
  ...viewProps
}) => {
  const {BlurView} = useServices();
  const colorScheme = useColorScheme();
  const colors = useColorTokens();
  const {withBlur, withoutBlur} = TINT_OPACITIES[tint];
  const backgroundColor = applyOpacity(
    colors[tint],
    BlurView ? withBlur : withoutBlur,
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
