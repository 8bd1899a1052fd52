import {setSpeechRate, settingsSlice} from './settings';

it.each([
  [0.699999988, 0.7],
  [0.4, 0.5],
  [1.6, 1.5],
])('stores the speech rate %d as %d', (value, expectedRate) => {
  expect(
    settingsSlice.reducer(undefined, setSpeechRate(value)).speechRate,
  ).toBe(expectedRate);
});
