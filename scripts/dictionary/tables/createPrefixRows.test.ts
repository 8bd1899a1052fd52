import {createPrefixRows} from './createPrefixRows';

/** The words ab0, ab1, … in ascending order of frequency. */
const createRecords = count =>
  Array.from({length: count}, (_, index) => ({
    word: `ab${index}`,
    headwords: [`ab${index}`],
    score: index,
  }));

it.each([
  [150, []],
  [151, ['a', 'ab']],
])('stores for %d words the prefixes %j', (wordCount, expectedPrefixes) => {
  const rows = createPrefixRows(createRecords(wordCount));
  expect(rows.map(([prefix]) => prefix)).toEqual(expectedPrefixes);
});

it('lists the most frequent words first', () => {
  const [row] = createPrefixRows(createRecords(151));
  expect(row.slice(0, 3)).toEqual(['a', 'ab150', 'ab149']);
});
