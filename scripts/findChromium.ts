import {existsSync} from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the Chromium executable named by CHROMIUM_PATH, or else the first one on PATH. */
export const findChromium = (): string => {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) {
      throw new Error(`CHROMIUM_PATH "${CHROMIUM_PATH}" does not exist`);
    }
    return CHROMIUM_PATH;
  }
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    PATH.split(path.delimiter).map(directory => path.join(directory, name)),
  ).find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
};
