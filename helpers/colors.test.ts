import {applyOpacity, PALETTES, TAG_BACKGROUND_OPACITY} from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const PARTS_OF_SPEECH = ['noun', 'verb', 'adjective', 'adverb', 'other'];

/** Each row is a text color, then its background layers from back to front. */
const TEXT_PAIRS = [
  ...['background', 'surface', 'fill', 'glass'].flatMap(background => [
    ['text', [background]],
    ['textSecondary', [background]],
  ]),
  ['text', ['selectedSegment']],
  ['text', ['textHighlight']],
  ['accent', ['background']],
  ['accent', ['surface']],
  ['accent', ['background', 'accentSoft']],
  ['accent', ['surface', 'accentSoft']],
  ['accent', ['glass', 'accentSoft']],
  ['danger', ['background']],
  ['danger', ['surface']],
  ['onAccent', ['accent']],
  ['onDanger', ['danger']],
  ['onHighlight', ['highlight']],
  ['onHighlight', ['thumb']],
  ['background', ['text']],
];

/** Parses #RRGGBB, #RRGGBBAA or rgba() into channels from 0 to 1. */
const parseColor = color => {
  if (color.startsWith('#')) {
    return color.match(/\w\w/g).map(byte => parseInt(byte, 16) / 255);
  }
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  return [red / 255, green / 255, blue / 255, alpha];
};

const blendColors = (back, [red, green, blue, alpha = 1]) =>
  [red, green, blue].map(
    (channel, index) => channel * alpha + back[index] * (1 - alpha),
  );

/** Relative luminance, as WCAG 2 defines it. */
const computeLuminance = layers => {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce(blendColors)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = (textColor, backgroundLayers) => {
  const ratio =
    (computeLuminance([textColor]) + 0.05) /
    (computeLuminance(backgroundLayers) + 0.05);
  return Math.max(ratio, 1 / ratio);
};

it.each([
  [0, '#0B655700'],
  [0.5, '#0B655780'],
  [1, '#0B6557ff'],
])('appends the opacity %d as an alpha byte', (opacity, expectedColor) => {
  expect(applyOpacity('#0B6557', opacity)).toBe(expectedColor);
});

describe.each(['light', 'dark'])('text contrast of the %s palette', scheme => {
  const colors = PALETTES[scheme];

  it.each(TEXT_PAIRS)(
    'is at least 4.5 for %s on %j',
    (textName, layerNames) => {
      const layers = layerNames.map(name => colors[name]);

      expect(computeContrast(colors[textName], layers)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  describe.each(['background', 'surface'])('on %s', backgroundName => {
    it.each(PARTS_OF_SPEECH)('is at least 4.5 for the %s tag', pos => {
      const layers = [
        colors[backgroundName],
        applyOpacity(colors[pos], TAG_BACKGROUND_OPACITY),
      ];

      expect(computeContrast(colors[pos], layers)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });
  });
});

it('gives the action of a toast, which is always dark, a contrast of at least 4.5', () => {
  const {highlight, glass} = PALETTES.dark;

  expect(computeContrast(highlight, [glass])).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
