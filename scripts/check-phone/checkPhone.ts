// Runs the steps of a release build that need neither Xcode nor the Android SDK.
import {mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {checkAutolinking} from './checkAutolinking';
import {checkBytecodeSize} from './checkBytecodeSize';
import {checkCodegen} from './checkCodegen';
import {checkReleaseBundle} from './checkReleaseBundle';

for (const platform of ['android', 'ios'] as const) {
  const outputDirectory = path.resolve('output/phone', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  checkAutolinking(platform);
  checkCodegen(platform, outputDirectory);
  checkReleaseBundle(platform, bundlePath);
  checkBytecodeSize(platform, bundlePath);
}
