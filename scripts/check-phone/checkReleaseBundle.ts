import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {runReactNativeCli, type PhonePlatform} from './reactNativeCli';

const DEV_PATH_PREFIX = path.resolve('dev') + path.sep;

export const checkReleaseBundle = (
  platform: PhonePlatform,
  bundlePath: string,
): void => {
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

  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const devSources = sources.filter(source =>
    source.startsWith(DEV_PATH_PREFIX),
  );
  assert.ok(
    devSources.length === 0,
    `The ${platform} release bundle contains ${devSources.join(', ')}`,
  );
  console.log(`${platform}: ${sources.length} modules bundled, none from dev/`);
};
