import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {statSync} from 'node:fs';
import path from 'node:path';
import type {PhonePlatform} from './reactNativeCli';

const BYTECODE_LIMIT_MB = 30;
const BYTES_PER_MB = 1_000_000;

// The flags of both platforms' release builds.
const HERMESC_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map'];
const HERMESC_DIRECTORY = 'node_modules/hermes-compiler/hermesc';
const HERMESC_BY_HOST = new Map([
  ['darwin-arm64', 'osx-bin/hermesc'],
  ['darwin-x64', 'osx-bin/hermesc'],
  ['linux-x64', 'linux64-bin/hermesc'],
  ['win32-x64', 'win64-bin/hermesc.exe'],
]);

export const checkBytecodeSize = (
  platform: PhonePlatform,
  bundlePath: string,
): void => {
  const host = `${process.platform}-${process.arch}`;
  const executable = HERMESC_BY_HOST.get(host);
  if (executable === undefined) {
    console.warn(`${platform}: bytecode NOT checked: no hermesc for ${host}`);
    return;
  }

  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(HERMESC_DIRECTORY, executable),
    [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );

  const sizeMb = statSync(bytecodePath).size / BYTES_PER_MB;
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB of bytecode`);
  assert.ok(
    sizeMb < BYTECODE_LIMIT_MB,
    `${bytecodePath} must be under ${BYTECODE_LIMIT_MB} MB`,
  );
};
