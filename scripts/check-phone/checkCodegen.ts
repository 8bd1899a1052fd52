import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {runReactNativeCli, type PhonePlatform} from './reactNativeCli';

// The generated files that the native code in modules/ compiles against.
const EXPECTED_FILE_NAMES: Record<PhonePlatform, string[]> = {
  android: ['NativeStoreBillingSpec.java'],
  ios: ['StoreBillingSpec.h', 'TextRecognitionSpec.h'],
};

export const checkCodegen = (
  platform: PhonePlatform,
  outputDirectory: string,
): void => {
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);

  const fileNames = readdirSync(codegenDirectory, {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
  for (const expectedFileName of EXPECTED_FILE_NAMES[platform]) {
    assert.ok(
      fileNames.includes(expectedFileName),
      `Codegen did not write ${expectedFileName} under ${codegenDirectory}`,
    );
  }
  console.log(`${platform}: codegen wrote ${fileNames.length} files`);
};
