import {splitIntoShards} from './splitIntoShards';

it('sorts the rows by key', () => {
  expect(
    splitIntoShards(
      [
        ['dog', '2'],
        ['ant', '1'],
      ],
      100,
    ),
  ).toEqual([{firstKey: 'ant', content: '\nant\t1\ndog\t2'}]);
});

it.each([
  [6, ['ant', 'cat', 'dog']],
  [7, ['ant', 'dog']],
  [13, ['ant']],
])('starts shards of length %d at %j', (shardLength, expectedKeys) => {
  const rows = ['ant', 'cat', 'dog'].map(key => [key, '1']);
  expect(
    splitIntoShards(rows, shardLength).map(({firstKey}) => firstKey),
  ).toEqual(expectedKeys);
});
