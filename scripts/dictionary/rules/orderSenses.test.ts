import {createSense} from '../testFixtures';
import {orderSenses} from './orderSenses';

it.each([
  ['the supplement before WordNet', {source: 'food'}, {tagCount: 50}],
  [
    'function words before other supplements',
    {source: 'function-words'},
    {source: 'food'},
  ],
  [
    'current senses before archaic ones',
    {source: 'modern'},
    {source: 'archaic'},
  ],
  [
    'the most tagged part of speech first',
    {pos: 'verb', tagCount: 2},
    {tagCount: 1},
  ],
  ['nouns first on a tie', {pos: 'noun'}, {pos: 'verb'}],
  ['lower sense numbers first', {senseNumber: 1}, {senseNumber: 2}],
  ['common nouns before untagged names', {senseNumber: 2}, {spelling: 'Word'}],
  [
    'tagged names by sense number',
    {spelling: 'Word', tagCount: 1},
    {senseNumber: 2},
  ],
  [
    'names before offensive senses',
    {spelling: 'Word'},
    {usageLabel: 'offensive', tagCount: 5},
  ],
  [
    'a food before its plant',
    {topic: 'food', senseNumber: 2},
    {topic: 'plant'},
  ],
  [
    'a more tagged plant before a food',
    {topic: 'plant', tagCount: 5},
    {topic: 'food', senseNumber: 2},
  ],
])('orders %s', (_rule, firstOverrides, secondOverrides) => {
  const firstSense = createSense('word', firstOverrides);
  const secondSense = createSense('word', secondOverrides);
  expect(orderSenses([secondSense, firstSense], new Map())).toEqual([
    firstSense,
    secondSense,
  ]);
});

it.each([
  ['sanguine', 'sanguinely', 'adjective'],
  ['caustic', 'caustically', 'adjective'],
  ['notable', 'notably', 'adjective'],
  ['rowdy', 'rowdiness', 'adjective'],
  ['sunset', 'sunsets', 'noun'],
])(
  'breaks the tie of %s, given the word %s, for the %s',
  (word, attestedWord, expectedPos) => {
    const senses = [createSense(word), createSense(word, {pos: 'adjective'})];
    expect(orderSenses(senses, new Map([[attestedWord, 50]]))[0].pos).toBe(
      expectedPos,
    );
  },
);
