import {createVocabItem} from '../../tests/support/storeItems';
import {filterByPrefix, sortVocabItems} from './vocabularyQuery';

// Frozen like the store's list, so that sorting in place throws.
const ITEMS = Object.freeze(
  ['cat', "o'clock", 'apple', 'cafe'].map(headword =>
    createVocabItem(headword),
  ),
);

const getHeadwords = items => items.map(item => item.headword);

it.each([
  ['newest', ['cat', "o'clock", 'apple', 'cafe']],
  ['alphabetical', ['apple', 'cafe', 'cat', "o'clock"]],
])('sorts in the order "%s"', (order, expectedHeadwords) => {
  expect(getHeadwords(sortVocabItems(ITEMS, order))).toEqual(expectedHeadwords);
});

it.each([
  ['ca', ['cat', 'cafe']],
  [' CAFÉ ', ['cafe']],
  ['o’c', ["o'clock"]],
  ['pple', []],
  ['  ', ['cat', "o'clock", 'apple', 'cafe']],
])('filters by the prefix %j', (query, expectedHeadwords) => {
  expect(getHeadwords(filterByPrefix(ITEMS, query))).toEqual(expectedHeadwords);
});

describe('with an accented headword', () => {
  const items = ['rose', 'résumé', 'rest'].map(headword =>
    createVocabItem(headword),
  );

  it('sorts it by its unaccented spelling', () => {
    expect(getHeadwords(sortVocabItems(items, 'alphabetical'))).toEqual([
      'rest',
      'résumé',
      'rose',
    ]);
  });

  it.each(['resu', 'résu'])('finds it by the prefix %j', query => {
    expect(getHeadwords(filterByPrefix(items, query))).toEqual(['résumé']);
  });
});
