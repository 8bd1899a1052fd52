import {selectPronunciations} from './selectPronunciations';

it.each([
  ['lead', ['L EH1 D', 'L IY1 D']],
  ['import', ['IH0 M P AO1 R T', 'IH1 M P AO2 R T']],
  ['close', ['K L OW1 S', 'K L OW1 Z']],
  ['separate', ['S EH1 P ER0 EY2 T', 'S EH1 P ER0 IH0 T']],
])('keeps both pronunciations of %s', (_word, pronunciations) => {
  expect(selectPronunciations(pronunciations)).toEqual(pronunciations);
});

it.each([
  ['can', 'K AE1 N', 'K AH0 N'],
  ['caught', 'K AA1 T', 'K AO1 T'],
  ['carry', 'K AE1 R IY0', 'K EH1 R IY0'],
  ['every', 'EH1 V ER0 IY0', 'EH1 V R IY0'],
  ['what', 'W AH1 T', 'HH W AH1 T'],
])(
  'keeps only the first pronunciation of %s',
  (_word, firstPronunciation, variant) => {
    expect(selectPronunciations([firstPronunciation, variant])).toEqual([
      firstPronunciation,
    ]);
  },
);

it('returns nothing for a word without pronunciations', () => {
  expect(selectPronunciations([])).toEqual([]);
});
