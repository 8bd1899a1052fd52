import {BlurView as NativeBlurView} from '@react-native-community/blur';
import type {FC} from 'react';
import {Platform, StyleSheet} from 'react-native';
import type {BlurViewProps} from '../services/Services';

const BLUR_RADIUS = 24;

// The thinnest materials, because the caller draws its own tint on top.
const BLUR_TYPES = {
  light: 'ultraThinMaterialLight',
  dark: 'ultraThinMaterialDark',
} as const;

const IosBlurView: FC<BlurViewProps> = ({colorScheme}) => (
  <NativeBlurView
    blurType={BLUR_TYPES[colorScheme]}
    blurAmount={BLUR_RADIUS}
    pointerEvents="none"
    style={StyleSheet.absoluteFill}
  />
);

/** Null on Android, where react-native.config.js does not link the library. */
export const BlurView = Platform.OS === 'ios' ? IosBlurView : null;
