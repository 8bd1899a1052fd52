import {LOOKUP_SOURCES, type HistoryItem} from '../history';
import type {Purchase} from '../purchase';
import type {ReviewSchedule} from '../reviewSchedule';
import type {VocabItem} from '../vocabulary';

// The values of ts-fsrs's `State`: New, Learning, Review and Relearning.
const FSRS_STATES = [0, 1, 2, 3];
const MIN_STABILITY = 0.001;
const MIN_DIFFICULTY = 1;
const MAX_DIFFICULTY = 10;

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

export const isOneOf = (
  value: unknown,
  allowedValues: readonly unknown[],
): boolean => allowedValues.includes(value);

export const isNumberInRange = (
  value: unknown,
  min: number,
  max = Infinity,
): boolean => typeof value === 'number' && value >= min && value <= max;

export const isTimestamp = (value: unknown): boolean =>
  typeof value === 'string' && !Number.isNaN(Date.parse(value));

export const isHistoryItem = (value: unknown): value is HistoryItem =>
  isObject(value) &&
  typeof value.id === 'string' &&
  typeof value.word === 'string' &&
  (value.headword === null || typeof value.headword === 'string') &&
  isTimestamp(value.lookedUpAt) &&
  isOneOf(value.source, LOOKUP_SOURCES);

const isReviewSchedule = (value: unknown): value is ReviewSchedule =>
  isObject(value) &&
  isTimestamp(value.dueAt) &&
  isTimestamp(value.reviewedAt) &&
  isNumberInRange(value.stability, MIN_STABILITY) &&
  isNumberInRange(value.difficulty, MIN_DIFFICULTY, MAX_DIFFICULTY) &&
  isNumberInRange(value.reviewCount, 0) &&
  isNumberInRange(value.lapseCount, 0) &&
  isOneOf(value.state, FSRS_STATES);

export const isVocabItem = (value: unknown): value is VocabItem =>
  isObject(value) &&
  typeof value.id === 'string' &&
  typeof value.headword === 'string' &&
  isTimestamp(value.addedAt) &&
  (value.note === null || typeof value.note === 'string') &&
  (value.review === undefined || isReviewSchedule(value.review));

export const isPurchase = (value: unknown): value is Purchase =>
  isObject(value) &&
  typeof value.productId === 'string' &&
  typeof value.transactionId === 'string' &&
  isTimestamp(value.purchasedAt) &&
  isOneOf(value.state, ['pending', 'owned']);
