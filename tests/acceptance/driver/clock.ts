import {act} from '@testing-library/react-native';

// Not UTC, so that a local day differs from a UTC day.
const TIME_ZONE = 'America/New_York';
const LOCALE = 'en-US';
/** A Wednesday, at noon. */
const START_TIME = Date.parse('2026-06-10T12:00:00-04:00');

const pinDefaultLocale = methodName => {
  const formatDate = Date.prototype[methodName];
  jest.spyOn(Date.prototype, methodName).mockImplementation(function (
    locale = LOCALE,
    options,
  ) {
    return formatDate.call(this, locale, options);
  });
};

beforeEach(() => {
  global.setTimeZone(TIME_ZONE);
  jest.useFakeTimers({now: START_TIME});
  pinDefaultLocale('toLocaleDateString');
  pinDefaultLocale('toLocaleTimeString');
});

afterEach(() => jest.restoreAllMocks());

export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const createPastTimestamp = ageSeconds =>
  new Date(Date.now() - ageSeconds * 1000).toISOString();
