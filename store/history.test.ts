import {createHistoryItem} from '../tests/support/storeItems';
import {
  addHistoryItem,
  historySlice,
  removeHistoryItem,
  restoreHistoryItems,
} from './history';
import {createItemList} from './itemList';

const reduceItems = (items, action) =>
  historySlice.reducer(createItemList(items), action).items;

const createLookup = (word, time) =>
  createHistoryItem(word, {
    id: `${word} ${time}`,
    lookedUpAt: `2025-03-01T${time}Z`,
  });

const fox = createLookup('fox', '10:00:00.000');
const owl = createLookup('owl', '10:00:10.000');
const elk = createLookup('elk', '10:00:20.000');

describe('the 60 s rule', () => {
  it.each([
    ['fox', '10:00:00.000', 1],
    ['fox', '10:01:00.000', 1],
    ['fox', '10:01:00.001', 2],
    ['foxes', '10:00:01.000', 2],
  ])(
    'after fox at 10:00, %s at %s gives %i rows',
    (word, time, expectedCount) => {
      expect(
        reduceItems([fox], addHistoryItem(createLookup(word, time))),
      ).toHaveLength(expectedCount);
    },
  );

  it('moves a repeated row to the top and changes only lookedUpAt', () => {
    const repeatedLookup = {
      ...createLookup('fox', '10:00:30.000'),
      source: 'history',
    };

    expect(
      reduceItems([elk, owl, fox], addHistoryItem(repeatedLookup)),
    ).toEqual([{...fox, lookedUpAt: '2025-03-01T10:00:30.000Z'}, elk, owl]);
  });

  it('leaves a row unchanged when the clock has moved back before it', () => {
    const earlierLookup = createLookup('fox', '08:00:00.000');

    expect(reduceItems([fox], addHistoryItem(earlierLookup))).toEqual([
      earlierLookup,
      fox,
    ]);
  });
});

it.each([
  ['a lookup', addHistoryItem(fox)],
  ['Undo', restoreHistoryItems([fox])],
])('prunes the oldest row when %s exceeds 5,000 rows', (_name, action) => {
  const fullHistory = Array.from({length: 5000}, (_, index) =>
    createHistoryItem(`word${index}`),
  );

  const items = reduceItems(fullHistory, action);

  expect(items).toHaveLength(5000);
  expect([items[0].word, items[4999].word]).toEqual(['fox', 'word4998']);
});

it('removes one row and keeps another lookup of the same word', () => {
  const laterFox = createLookup('fox', '11:00:00.000');

  expect(reduceItems([laterFox, fox], removeHistoryItem(fox))).toEqual([
    laterFox,
  ]);
});

it('restores rows in date order', () => {
  expect(reduceItems([owl], restoreHistoryItems([fox, elk]))).toEqual([
    elk,
    owl,
    fox,
  ]);
});
