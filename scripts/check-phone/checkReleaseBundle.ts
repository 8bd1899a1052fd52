import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import licenseNotices from '../../assets/licenses/notices.json';
import {runReactNativeCli, type PhonePlatform} from './reactNativeCli';

const DEV_PATH_PREFIX = path.resolve('dev') + path.sep;
// Captures the name, with its scope, after the last node_modules in a path.
const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** Returns the absolute path of each bundled module. */
const buildReleaseBundle = (
  platform: PhonePlatform,
  bundlePath: string,
): string[] => {
  const sourceMapPath = `${bundlePath}.map`;
  // Gradle and Xcode also leave minification to hermesc.
  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
};

const findPackagesWithoutNotice = (modulePaths: string[]): string[] => {
  const packageNames = new Set(
    modulePaths.flatMap(
      modulePath =>
        PACKAGE_NAME_PATTERN.exec(modulePath.replaceAll(path.sep, '/'))?.[1] ??
        [],
    ),
  );
  licenseNotices.libraries.forEach(({name}) => packageNames.delete(name));
  return [...packageNames];
};

export const checkReleaseBundle = (
  platform: PhonePlatform,
  bundlePath: string,
): void => {
  const modulePaths = buildReleaseBundle(platform, bundlePath);

  const devModulePaths = modulePaths.filter(modulePath =>
    modulePath.startsWith(DEV_PATH_PREFIX),
  );
  assert.ok(
    devModulePaths.length === 0,
    `The ${platform} release bundle contains ${devModulePaths.join(', ')}`,
  );

  const packagesWithoutNotice = findPackagesWithoutNotice(modulePaths);
  assert.ok(
    packagesWithoutNotice.length === 0,
    `scripts/buildLicenseNotices.ts omits the bundled packages ${packagesWithoutNotice.join(', ')}`,
  );

  console.log(
    `${platform}: ${modulePaths.length} modules bundled, none from dev/, none without a license notice`,
  );
};
