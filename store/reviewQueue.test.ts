import {createSchedule, createVocabItem} from '../tests/support/storeItems';
import {
  createReviewRound,
  filterDueItems,
  findNextDueDate,
} from './reviewQueue';

const NOW = new Date('2025-03-10T12:00:00.000Z');

const createScheduledItem = (headword, dueAt) =>
  createVocabItem(headword, {review: createSchedule({dueAt})});

it.each([
  ['with no schedule', 1, createVocabItem('fox')],
  [
    'with no schedule, added before the clock moved back',
    1,
    createVocabItem('fox', {addedAt: '2026-01-01T00:00:00.000Z'}),
  ],
  [
    'that is overdue',
    1,
    createScheduledItem('fox', '2025-03-09T12:00:00.000Z'),
  ],
  [
    'scheduled for now',
    1,
    createScheduledItem('fox', '2025-03-10T12:00:00.000Z'),
  ],
  [
    'scheduled for later',
    0,
    createScheduledItem('fox', '2025-03-10T12:00:00.001Z'),
  ],
])('a word %s gives a due count of %i', (_name, expectedCount, item) => {
  expect(filterDueItems([item], NOW)).toHaveLength(expectedCount);
});

it('orders a round by due date, or by date added without a schedule', () => {
  const items = Object.freeze([
    createScheduledItem('owl', '2025-03-09T09:00:00.000Z'),
    createScheduledItem('yak', '2025-03-11T09:00:00.000Z'),
    createScheduledItem('fox', '2025-03-03T09:00:00.000Z'),
    createVocabItem('elk', {addedAt: '2025-03-05T09:00:00.000Z'}),
  ]);

  expect(createReviewRound(items, NOW).map(item => item.headword)).toEqual([
    'fox',
    'elk',
    'owl',
  ]);
});

it.each([
  [0, 0],
  [20, 20],
  [21, 20],
])('%i due words give a round of %i', (length, expectedSize) => {
  const items = Array.from({length}, (_, index) =>
    createVocabItem(`word${index}`),
  );

  expect(createReviewRound(items, NOW)).toHaveLength(expectedSize);
});

it('drops the least overdue word from a full round', () => {
  const items = [
    ...Array.from({length: 20}, (_, index) =>
      createScheduledItem(`word${index}`, '2025-03-03T09:00:00.000Z'),
    ),
    createScheduledItem('owl', '2025-03-09T09:00:00.000Z'),
  ];

  expect(createReviewRound(items, NOW).at(-1).headword).toBe('word19');
});

it('finds the earliest due date', () => {
  const items = [
    createScheduledItem('fox', '2025-03-20T09:00:00.000Z'),
    createScheduledItem('owl', '2025-03-12T09:00:00.000Z'),
    createScheduledItem('elk', '2025-03-15T09:00:00.000Z'),
  ];

  expect(findNextDueDate(items)).toEqual(new Date('2025-03-12T09:00:00.000Z'));
});
