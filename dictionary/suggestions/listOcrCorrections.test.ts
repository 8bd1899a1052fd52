import {listOcrCorrections} from './listOcrCorrections';

const findConfusionCount = (word, spelling) =>
  listOcrCorrections(word).find(correction => correction.spelling === spelling)
    ?.confusionCount;

it.each([
  ['0nly', 'only', 1],
  ['rnodern', 'modern', 1],
  ['govemment', 'government', 1],
  ['iiiay', 'may', 1],
  ['g00d', 'good', 2],
])(
  'corrects %s to %s with a confusion count of %d',
  (word, spelling, expectedCount) => {
    expect(findConfusionCount(word, spelling)).toBe(expectedCount);
  },
);

it.each([
  ['three confusions', '900d', 'good'],
  ['the same letter twice', 'b0d', 'bed'],
])('does not correct %s', (_limit, word, spelling) => {
  expect(findConfusionCount(word, spelling)).toBeUndefined();
});

it('lists only single corrections for a barcode read as letters', () => {
  expect(listOcrCorrections('i'.repeat(30))).toHaveLength(146);
});
