import fc from 'fast-check';
import {createSchedule, createVocabItem} from '../tests/support/storeItems';
import {isVocabItem} from './persistence/typeGuards';
import {computeNextSchedule} from './reviewSchedule';

const NOW = new Date('2025-03-10T12:00:00.000Z');
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Gives each answer at the moment that the word is due. */
const applyAnswers = answers =>
  answers.reduce(
    (schedule, answer) =>
      computeNextSchedule(schedule, answer, new Date(schedule?.dueAt ?? NOW)),
    undefined,
  );

const getIntervalMs = ({dueAt, reviewedAt}) =>
  Date.parse(dueAt) - Date.parse(reviewedAt);

it.each([
  [['again'], 10 * MINUTE_MS],
  [['again', 'again'], 10 * MINUTE_MS],
  [['again', 'gotIt'], DAY_MS],
  [['gotIt'], 2 * DAY_MS],
  [['gotIt', 'gotIt'], 11 * DAY_MS],
  [['gotIt', 'gotIt', 'gotIt'], 46 * DAY_MS],
  [['gotIt', 'again'], 10 * MINUTE_MS],
  [['gotIt', 'again', 'gotIt'], DAY_MS],
])('the answers %j give an interval of %i ms', (answers, expectedMs) => {
  expect(getIntervalMs(applyAnswers(answers))).toBe(expectedMs);
});

it('counts reviews, and lapses of a learned word', () => {
  expect(applyAnswers(['again', 'gotIt', 'again'])).toMatchObject({
    reviewCount: 3,
    lapseCount: 1,
  });
});

it('schedules from the current time after the clock has moved back', () => {
  const schedule = createSchedule({
    reviewedAt: '2026-01-01T00:00:00.000Z',
    dueAt: '2026-01-03T00:00:00.000Z',
  });

  expect(computeNextSchedule(schedule, 'again', NOW)).toMatchObject({
    reviewedAt: '2025-03-10T12:00:00.000Z',
    dueAt: '2025-03-10T12:10:00.000Z',
  });
});

it('gives a schedule that storage accepts, for any answers at any times', () => {
  const reviewArbitrary = fc.tuple(
    fc.constantFrom('again', 'gotIt'),
    fc.date({
      min: new Date('2000-01-01'),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    }),
  );

  fc.assert(
    fc.property(
      fc.array(reviewArbitrary, {minLength: 1, maxLength: 60, size: 'max'}),
      reviews => {
        const review = reviews.reduce(
          (schedule, [answer, now]) =>
            computeNextSchedule(schedule, answer, now),
          undefined,
        );
        expect(isVocabItem(createVocabItem('fox', {review}))).toBe(true);
      },
    ),
    {seed: 1},
  );
});

it('gives a schedule that storage accepts at the minimum stability', () => {
  const review = applyAnswers(Array(100).fill('again'));

  expect(isVocabItem(createVocabItem('fox', {review}))).toBe(true);
});
