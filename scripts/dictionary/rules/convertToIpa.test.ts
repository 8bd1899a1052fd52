import {convertToIpa} from './convertToIpa';

it.each([
  ['marks no stress on one syllable', 'K W IH1 K', 'kwɪk'],
  ['marks a first syllable', 'HH AE1 P IY0', 'ˈhæpi'],
  ['distinguishes ə from ʌ', 'AH0 B AH1 V', 'əˈbʌv'],
  ['starts a syllable at a cluster', 'D IH0 S T R OY1', 'dɪˈstrɔɪ'],
  ['splits an impossible cluster', 'AH0 T L AE1 N T IH0 K', 'ətˈlæntɪk'],
  ['starts no syllable with ŋ', 'HH AE1 NG AW2 T', 'ˈhæŋˌaʊt'],
  ['marks a syllable without an onset', 'K R IY0 EY1 T', 'kriˈeɪt'],
  ['moves r to the stressed syllable', 'ER0 AW1 N D', 'əˈraʊnd'],
  ['marks secondary stress', 'AH2 N D ER0 S T AE1 N D', 'ˌʌndərˈstænd'],
])('%s', (_rule, arpabet, expectedIpa) => {
  expect(convertToIpa(arpabet)).toBe(expectedIpa);
});
