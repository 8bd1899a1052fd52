import {isVowel} from './convertToIpa';

const PRIMARY_STRESS = '1';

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
      .findIndex(vowel => vowel.endsWith(PRIMARY_STRESS)),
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

/** Returns the first of a word's ARPAbet `pronunciations`, and one more if it clearly differs. */
export const selectPronunciations = (pronunciations: string[]): string[] => {
  const [firstPronunciation, ...otherPronunciations] = pronunciations;
  const secondPronunciation = otherPronunciations.find(
    pronunciation =>
      pronunciation.includes(PRIMARY_STRESS) &&
      getDistinctiveFeatures(pronunciation) !==
        getDistinctiveFeatures(firstPronunciation),
  );
  return [firstPronunciation, secondPronunciation].filter(
    pronunciation => pronunciation !== undefined,
  );
};
