import {readFile, writeFile} from 'node:fs/promises';
import {chromium, type Page} from '@playwright/test';
import {findChromium} from '../findChromium';
import {
  formatVectorDrawable,
  type DrawableLayout,
  type PathAttributes,
} from './formatVectorDrawable';

const ASSET_CATALOG_DIRECTORY = 'ios/Wordloupe/Images.xcassets';
const DRAWABLE_DIRECTORY = 'android/app/src/main/res/drawable';

const IOS_ICON_SIZE_PX = 1024;
const IOS_LAUNCH_MARK_SIZE_PT = 120;
// Approximates the mask that iOS applies to an app icon.
const IOS_ICON_CORNER_RADIUS = '22.5%';

// Android fixes both canvas sizes. A launcher's mask keeps at least a 66 dp circle.
const ADAPTIVE_ICON_LAYOUT = {canvasSizeDp: 108, artworkSizeDp: 64};
const LAUNCH_MARK_LAYOUT = {canvasSizeDp: 288, artworkSizeDp: 128};
const LAUNCH_MARK_CIRCLE: PathAttributes = {
  d: 'M-64 512a576 576 0 1 0 1152 0a576 576 0 1 0 -1152 0Z',
  fill: '@color/icon_background',
};

const loadSvg = async (page: Page, fileName: string): Promise<void> => {
  const svg = await readFile(`assets/icon/${fileName}`, 'utf8');
  await page.setContent(`<body style="margin: 0">${svg}</body>`);
};

const readPaths = (page: Page): Promise<PathAttributes[]> =>
  page
    .locator('path')
    .evaluateAll(paths =>
      paths.map(({attributes}) =>
        Object.fromEntries(
          Array.from(attributes, ({name, value}) => [name, value]),
        ),
      ),
    );

const writeDrawable = (
  name: string,
  paths: PathAttributes[],
  layout: DrawableLayout,
): Promise<void> =>
  writeFile(
    `${DRAWABLE_DIRECTORY}/${name}.xml`,
    formatVectorDrawable(paths, layout),
  );

const buildAndroidDrawables = async (page: Page): Promise<void> => {
  await loadSvg(page, 'icon.svg');
  const paths = await readPaths(page);
  await writeDrawable('ic_launcher_foreground', paths, ADAPTIVE_ICON_LAYOUT);
  await writeDrawable(
    'launch_mark',
    [LAUNCH_MARK_CIRCLE, ...paths],
    LAUNCH_MARK_LAYOUT,
  );

  await loadSvg(page, 'icon-monochrome.svg');
  await writeDrawable(
    'ic_launcher_monochrome',
    await readPaths(page),
    ADAPTIVE_ICON_LAYOUT,
  );
};

const buildIosImages = async (page: Page): Promise<void> => {
  await loadSvg(page, 'icon.svg');
  await page.setViewportSize({
    width: IOS_ICON_SIZE_PX,
    height: IOS_ICON_SIZE_PX,
  });
  // An opaque screenshot has no alpha channel, as the App Store requires.
  await page.screenshot({
    path: `${ASSET_CATALOG_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  });

  await page.addStyleTag({
    content: `svg {border-radius: ${IOS_ICON_CORNER_RADIUS}}`,
  });
  for (const scale of [2, 3]) {
    const sizePx = IOS_LAUNCH_MARK_SIZE_PT * scale;
    await page.setViewportSize({width: sizePx, height: sizePx});
    await page.screenshot({
      path: `${ASSET_CATALOG_DIRECTORY}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
      omitBackground: true,
    });
  }
};

const buildIcons = async (): Promise<void> => {
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage();
    await buildAndroidDrawables(page);
    await buildIosImages(page);
  } finally {
    await browser.close();
  }
};

buildIcons();
