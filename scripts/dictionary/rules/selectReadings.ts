import {isVowel} from './convertToIpa';

/** Many speakers say caught as cot, marry as merry, and either vowel in hero. */
const applyVowelMergers = (arpabet: string): string =>
  arpabet
    .replace(/AO/g, 'AA')
    .replace(/AE(?=\d R)/g, 'EH')
    .replace(/IY(?=\d R)/g, 'IH');

/** Returns the index of the syllable with the primary stress, or 0 when there is none. */
export const findStressIndex = (arpabet: string): number =>
  Math.max(
    arpabet
      .split(' ')
      .filter(isVowel)
      .findIndex(vowel => vowel.endsWith('1')),
    0,
  );

/** Heteronyms differ in one of these features. Weak forms and accents differ in others. */
const getDistinctiveFeatures = (arpabet: string): string => {
  const vowels = applyVowelMergers(arpabet).split(' ').filter(isVowel);
  const stressIndex = findStressIndex(arpabet);
  return JSON.stringify({
    stressIndex, // record
    stressedVowel: vowels[stressIndex]?.slice(0, -1), // lead
    endsVoiced: /(?:Z|DH)$/.test(arpabet), // close
    endsInLongAte: /EY\d T$/.test(arpabet), // separate
  });
};

/** Returns the first of a word's ARPAbet `readings`, and one more if it clearly differs. */
export const selectReadings = (readings: string[]): string[] => {
  const [firstReading, ...otherReadings] = readings;
  const secondReading = otherReadings.find(
    reading =>
      reading.includes('1') &&
      getDistinctiveFeatures(reading) !== getDistinctiveFeatures(firstReading),
  );
  return [firstReading, secondReading].filter(reading => reading !== undefined);
};
