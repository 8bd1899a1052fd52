import Papa from 'papaparse';
import {createVocabItem} from '../tests/support/storeItems';
import {formatVocabularyCsv} from './vocabularyCsv';

const FIRST_SENSES = {
  fox: {
    pos: 'noun',
    definition: 'a wild, red animal; a sly person',
    examples: ['a fox ran by', 'an old fox'],
  },
  she: {
    pos: 'other',
    wordClass: 'pronoun',
    definition: 'that woman',
    examples: [],
  },
};

const dictionary = {
  summarizeWord: headword =>
    headword in FIRST_SENSES
      ? {headword, firstSense: FIRST_SENSES[headword], parts: []}
      : null,
};

// Late on 1 March in the local time zone.
const addedAt = new Date(2025, 2, 1, 23, 59).toISOString();

const formatItem = (headword, note = null) =>
  formatVocabularyCsv([createVocabItem(headword, {note, addedAt})], dictionary);

const parseFirstRow = csv => Papa.parse(csv, {delimiter: ','}).data[1];

it('writes a byte-order mark, a commented header and CRLF line endings', () => {
  expect(formatItem('fox', 'page 12')).toBe(
    '\ufeff#word,part of speech,definition,example,note,date added\r\n' +
      'fox,noun,"a wild, red animal; a sly person",a fox ran by,page 12,2025-03-01',
  );
});

it('writes one row for each word, in list order', () => {
  const csv = formatVocabularyCsv(
    [createVocabItem('she'), createVocabItem('fox')],
    dictionary,
  );

  const rows = Papa.parse(csv, {comments: '#'}).data;
  expect(rows.map(([word]) => word)).toEqual(['she', 'fox']);
});

it('writes the word class of a function word', () => {
  expect(parseFirstRow(formatItem('she'))).toEqual([
    'she',
    'pronoun',
    'that woman',
    '',
    '',
    '2025-03-01',
  ]);
});

it('keeps a headword that the dictionary lacks, with its note', () => {
  expect(parseFirstRow(formatItem('crème', 'menu'))).toEqual([
    'crème',
    '',
    '',
    '',
    'menu',
    '2025-03-01',
  ]);
});

it.each([
  'one, two; three',
  'she said "fox"',
  '“curly” and ’tis',
  'crème brûlée',
  '🦊 狐',
  'first\nsecond',
  'first\r\n=second',
  ' padded ',
  'a = b',
])('preserves the note %j', note => {
  expect(parseFirstRow(formatItem('fox', note))[4]).toBe(note);
});

it.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['\t=1', "'\t=1"],
  ['\r=1', "'\r=1"],
  ['=1+1\nsecond line', "'=1+1\nsecond line"],
  ['=CONCAT("a","b")', '\'=CONCAT("a","b")'],
])('escapes the formula %j', (note, expectedCell) => {
  expect(parseFirstRow(formatItem('fox', note))[4]).toBe(expectedCell);
});
