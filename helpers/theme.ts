import {createContext, useContext, useMemo} from 'react';
import type {ColorScheme} from '../services/ColorScheme';
import {PALETTES, type ColorTokens} from './colors';

/** A subtree can override the app's scheme, as the controls over the camera do. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export const useColorScheme = (): ColorScheme => useContext(ColorSchemeContext);

export const useColorTokens = (): ColorTokens => PALETTES[useColorScheme()];

export const useThemedStyles = <Styles>(
  createStyles: (colors: ColorTokens) => Styles,
): Styles => {
  const colors = useColorTokens();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
};
