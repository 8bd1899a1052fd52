import {createHistoryItem} from '../../tests/support/storeItems';
import {findDayBoundaries} from './dayBoundaries';

const ITEMS = [
  '2026-06-10T23:59:59',
  '2026-06-10T12:00:00',
  '2026-06-10T00:00:00',
  '2026-06-09T23:59:59',
  '2025-06-09T12:00:00',
].map(localTime =>
  createHistoryItem('fox', {lookedUpAt: new Date(localTime).toISOString()}),
);

it.each([
  ['the newest row', 0, {isFirstOfDay: true, isLastOfDay: false}],
  ['a row within a day', 1, {isFirstOfDay: false, isLastOfDay: false}],
  ['a row at local midnight', 2, {isFirstOfDay: false, isLastOfDay: true}],
  ['the only row of a day', 3, {isFirstOfDay: true, isLastOfDay: true}],
  ['the same date a year earlier', 4, {isFirstOfDay: true, isLastOfDay: true}],
])('finds the boundaries of %s', (_name, index, expectedBoundaries) => {
  expect(findDayBoundaries(ITEMS, index)).toEqual(expectedBoundaries);
});
