import {execFileSync} from 'node:child_process';

export type PhonePlatform = 'android' | 'ios';

/** Returns the command's stdout. A failure throws, with stdout and stderr attached. */
export const runReactNativeCli = (args: string[]): string =>
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {encoding: 'utf8', stdio: 'pipe'},
  );
