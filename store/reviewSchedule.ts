import {
  createEmptyCard,
  fsrs,
  Rating,
  type CardInput,
  type State,
} from 'ts-fsrs';

export type ReviewAnswer = 'again' | 'gotIt';

/** The stored form of an FSRS card, independent of the library's field names. */
export interface ReviewSchedule {
  dueAt: string;
  reviewedAt: string;
  stability: number;
  difficulty: number;
  reviewCount: number;
  lapseCount: number;
  state: State;
}

// With a single step, "again" is due in 10 minutes and "gotIt" always in a day or more.
const scheduler = fsrs({learning_steps: ['10m'], relearning_steps: ['10m']});

const convertToCard = (schedule: ReviewSchedule, now: Date): CardInput => ({
  ...createEmptyCard(schedule.dueAt),
  // ts-fsrs throws on a review in the future, which a clock change can produce.
  last_review: Math.min(Date.parse(schedule.reviewedAt), now.getTime()),
  stability: schedule.stability,
  difficulty: schedule.difficulty,
  reps: schedule.reviewCount,
  lapses: schedule.lapseCount,
  state: schedule.state,
});

export const computeNextSchedule = (
  schedule: ReviewSchedule | undefined,
  answer: ReviewAnswer,
  now: Date,
): ReviewSchedule => {
  const {card} = scheduler.next(
    schedule ? convertToCard(schedule, now) : createEmptyCard(now),
    now,
    answer === 'again' ? Rating.Again : Rating.Good,
  );
  return {
    dueAt: card.due.toISOString(),
    reviewedAt: now.toISOString(),
    stability: card.stability,
    difficulty: card.difficulty,
    reviewCount: card.reps,
    lapseCount: card.lapses,
    state: card.state,
  };
};
