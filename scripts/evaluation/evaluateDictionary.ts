import {existsSync} from 'node:fs';
import path from 'node:path';
import {loadDictionary} from '../../dictionary/loadDictionary';
import {readTsv} from '../dictionary/sources/readTsv';
import {scoreCorrections, scoreCoverage, scoreLemmas} from './metrics';

const SCORER_BY_FILE_NAME = {
  'books.tsv': scoreCoverage,
  'menus.tsv': scoreCoverage,
  'signs.tsv': scoreCoverage,
  'lemmas.tsv': scoreLemmas,
  'inflections.tsv': scoreLemmas,
  'misspellings.tsv': scoreCorrections,
  'ocr-errors.tsv': scoreCorrections,
};

const inputDirectory = process.argv[2] ?? '.';
const scorers = Object.entries(SCORER_BY_FILE_NAME).filter(([fileName]) =>
  existsSync(path.join(inputDirectory, fileName)),
);
if (scorers.length === 0) {
  const fileNames = Object.keys(SCORER_BY_FILE_NAME).join(', ');
  console.error(`Directory "${inputDirectory}" has none of: ${fileNames}`);
  console.error('Usage: npm run eval -- <directory>');
  process.exit(1);
}

const dictionary = loadDictionary();
for (const [fileName, scoreRows] of scorers) {
  const rows = readTsv(path.join(inputDirectory, fileName));
  const scores = Object.entries(scoreRows(dictionary, rows)).map(
    ([metric, percentage]) => `${metric} ${percentage.toFixed(2)}%`,
  );
  console.log(`${fileName} (${rows.length} rows): ${scores.join(', ')}`);
}
