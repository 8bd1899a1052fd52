import {readdirSync} from 'node:fs';
import path from 'node:path';
import {SENSE_CLASSES} from '../../../dictionary/storage/entryRow';
import {sortBy} from '../collections';
import type {Inflection, SourceSense} from '../types';
import {readTsv} from './readTsv';

const SUPPLEMENT_DIRECTORY = path.join(
  __dirname,
  '../../../dictionary/supplement',
);
const FORMS_FILE = 'forms.tsv';

export const parseSenseClass = (className: string) => {
  const senseClass = SENSE_CLASSES.find(
    ({pos, wordClass}) => (wordClass ?? pos) === className,
  );
  if (!senseClass) {
    throw new Error(`Unknown class "${className}" in the supplement`);
  }
  return senseClass;
};

const readSenseFile = (fileName: string): SourceSense[] => {
  const source = path.basename(fileName, '.tsv');
  return readTsv(path.join(SUPPLEMENT_DIRECTORY, fileName)).map(
    ([headword, className, definition, example]) => ({
      headword,
      ...parseSenseClass(className),
      definition,
      examples: example ? [example] : [],
      usageLabel: source === 'archaic' ? 'archaic' : undefined,
      source,
      senseNumber: 1,
      tagCount: 0,
      topic: source === 'food' ? 'food' : undefined,
      spelling: headword,
      isInstance: false,
      synonyms: [],
      similarWords: [],
      antonyms: [],
      baseSenses: [],
    }),
  );
};

export const readSupplementSenses = (): SourceSense[] => {
  const fileNames = readdirSync(SUPPLEMENT_DIRECTORY).filter(
    fileName => fileName.endsWith('.tsv') && fileName !== FORMS_FILE,
  );
  return sortBy(fileNames, fileName => [fileName]).flatMap(readSenseFile);
};

export const readSupplementForms = (): Inflection[] =>
  readTsv(path.join(SUPPLEMENT_DIRECTORY, FORMS_FILE)).map(([form, base]) => ({
    form,
    base,
  }));

export const readSupplementList = (listName: string): string[][] =>
  readTsv(path.join(SUPPLEMENT_DIRECTORY, 'lists', `${listName}.tsv`));
