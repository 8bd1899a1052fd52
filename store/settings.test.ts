import {setSpeechRate, settingsSlice} from './settings';

it.each([
  [0.699999988, 0.7],
  [0.49999997, 0.5],
  [1.50000012, 1.5],
])(
  'rounds the slider value %d to the speech rate %d',
  (value, expectedRate) => {
    expect(
      settingsSlice.reducer(undefined, setSpeechRate(value)).speechRate,
    ).toBe(expectedRate);
  },
);
