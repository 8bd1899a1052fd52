import {readFileSync} from 'node:fs';

/** Returns the rows after the header. Fields are never quoted. */
export const readTsv = (filePath: string): string[][] =>
  readFileSync(filePath, 'utf8')
    .split(/\r?\n/)
    .slice(1)
    .filter(line => line !== '')
    .map(line => line.split('\t'));
