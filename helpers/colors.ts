import type {ColorScheme} from '../services/ColorScheme';

const LIGHT_PALETTE = {
  background: '#F6F4EE',
  surface: '#FFFFFF',
  fill: '#ECE9E0',
  selectedSegment: '#FFFFFF',
  separator: '#E3E0D6',
  outline: '#8B938F',
  text: '#17201E',
  textSecondary: '#59635F',
  accent: '#0B6557',
  onAccent: '#FFFFFF',
  accentSoft: 'rgba(11, 101, 87, 0.12)',
  highlight: '#FFD84D',
  onHighlight: '#17201E',
  textHighlight: '#FFE58A',
  star: '#B07400',
  danger: '#B93226',
  onDanger: '#FFFFFF',
  thumb: '#FFFFFF',
  glass: '#FFFFFF',
  glassBorder: 'rgba(23, 32, 30, 0.08)',
  scrim: '#070B0A',
  noun: '#1F5AA6',
  verb: '#A2441A',
  adjective: '#0B6557',
  adverb: '#6B3FA8',
  other: '#4D5753',
};

export type ColorTokens = typeof LIGHT_PALETTE;
export type ColorName = keyof ColorTokens;

const DARK_PALETTE: ColorTokens = {
  background: '#0D1312',
  surface: '#18211F',
  fill: '#242F2C',
  selectedSegment: '#3C4A46',
  separator: '#293431',
  outline: '#66736F',
  text: '#F1F3EF',
  textSecondary: '#A0ACA8',
  accent: '#74DCC5',
  onAccent: '#06231D',
  accentSoft: 'rgba(116, 220, 197, 0.16)',
  highlight: '#FFD84D',
  onHighlight: '#17201E',
  textHighlight: '#5C4B0C',
  star: '#FFD84D',
  danger: '#FF8A7D',
  onDanger: '#2B0906',
  thumb: '#FFFFFF',
  glass: '#222B29',
  glassBorder: 'rgba(255, 255, 255, 0.14)',
  scrim: '#070B0A',
  noun: '#92BEFA',
  verb: '#F7AC86',
  adjective: '#74DCC5',
  adverb: '#C8AAF5',
  other: '#B9C4C0',
};

export const PALETTES: Record<ColorScheme, ColorTokens> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
};

/** The opacity of a part-of-speech color behind its own text. */
export const TAG_BACKGROUND_OPACITY = 0.12;

/** `hexColor` has the form #RRGGBB. */
export const applyOpacity = (hexColor: string, opacity: number): string =>
  hexColor +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
