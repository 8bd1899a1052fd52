/** The attributes of one SVG `<path>`, by name. */
export type PathAttributes = Record<string, string>;

export interface DrawableLayout {
  canvasSizeDp: number;
  /** The size of the SVG's view box, which is centered on the canvas. */
  artworkSizeDp: number;
}

const VIEW_BOX_SIZE = 1024;

const ANDROID_ATTRIBUTE_NAMES = new Map([
  ['id', 'name'],
  ['d', 'pathData'],
  ['fill', 'fillColor'],
  ['stroke', 'strokeColor'],
  ['stroke-linecap', 'strokeLineCap'],
  ['stroke-width', 'strokeWidth'],
]);

const formatAttribute = (name: string, value: string): string => {
  const androidName = ANDROID_ATTRIBUTE_NAMES.get(name);
  if (androidName === undefined) {
    throw new Error(`Unsupported SVG path attribute "${name}"`);
  }
  return `android:${androidName}="${value}"`;
};

const formatPath = (attributes: PathAttributes): string => {
  const attributeLines = Object.entries(attributes)
    .filter(([, value]) => value !== 'none')
    .map(([name, value]) => `            ${formatAttribute(name, value)}`);
  return `        <path\n${attributeLines.join('\n')} />`;
};

export const formatVectorDrawable = (
  paths: PathAttributes[],
  {canvasSizeDp, artworkSizeDp}: DrawableLayout,
): string => {
  const viewportSize = (VIEW_BOX_SIZE * canvasSizeDp) / artworkSizeDp;
  const offset = (viewportSize - VIEW_BOX_SIZE) / 2;
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/icon/ by "npm run build:icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${canvasSizeDp}dp"
    android:height="${canvasSizeDp}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    <group
        android:translateX="${offset}"
        android:translateY="${offset}">
${paths.map(formatPath).join('\n')}
    </group>
</vector>
`;
};
