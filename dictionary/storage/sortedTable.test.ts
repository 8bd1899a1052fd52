import {openSortedTable} from './sortedTable';

const table = openSortedTable(
  ['ant', 'card'],
  [() => '\nant\t1\ncar\t2\ncar park\t3', () => '\ncard\t4\ndog\t5\t6'],
);

it.each([
  ['ant', ['ant', '1']],
  ['car', ['car', '2']],
  ['car park', ['car park', '3']],
  ['card', ['card', '4']],
  ['dog', ['dog', '5', '6']],
  ['', null],
  ['aardvark', null],
  ['ca', null],
  ['zebra', null],
])('finds for the key "%s" the row %j', (key, expectedRow) => {
  expect(table.findRow(key)).toEqual(expectedRow);
});

it('finds rows by prefix across shards', () => {
  expect(table.findRowsByPrefix('car').map(([key]) => key)).toEqual([
    'car',
    'car park',
    'card',
  ]);
});

it('loads only the shard that holds the key', () => {
  const loadOtherShard = jest.fn();
  openSortedTable(['ant', 'dog'], [() => '\nant\t1', loadOtherShard]).findRow(
    'ant',
  );
  expect(loadOtherShard).not.toHaveBeenCalled();
});
