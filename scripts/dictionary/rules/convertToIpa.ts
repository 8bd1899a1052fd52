// prettier-ignore
const IPA_BY_PHONEME: Record<string, string> = {
  AA: 'ɑ', AE: 'æ', AH: 'ʌ', AH0: 'ə', AO: 'ɔ', AW: 'aʊ', AY: 'aɪ', EH: 'ɛ', ER: 'ɜr', ER0: 'ər',
  EY: 'eɪ', IH: 'ɪ', IY: 'i', OW: 'oʊ', OY: 'ɔɪ', UH: 'ʊ', UW: 'u',
  B: 'b', CH: 'tʃ', D: 'd', DH: 'ð', F: 'f', G: 'ɡ', HH: 'h', JH: 'dʒ', K: 'k', L: 'l', M: 'm',
  N: 'n', NG: 'ŋ', P: 'p', R: 'r', S: 's', SH: 'ʃ', T: 't', TH: 'θ', V: 'v', W: 'w', Y: 'j',
  Z: 'z', ZH: 'ʒ',
};

const STRESS_MARKS: Record<string, string> = {1: 'ˈ', 2: 'ˌ'};

/** The consonant clusters that can start an English syllable. */
// prettier-ignore
const ONSET_CLUSTERS = new Set([
  'B L', 'B R', 'B Y', 'D R', 'D W', 'F L', 'F R', 'F Y', 'G L', 'G R', 'G W', 'G Y', 'HH W',
  'HH Y', 'K L', 'K R', 'K W', 'K Y', 'M Y', 'P L', 'P R', 'P Y', 'S F', 'S K', 'S L', 'S M', 'S N',
  'S P', 'S T', 'S W', 'SH R', 'T R', 'T W', 'TH R', 'TH W', 'V Y', 'S K L', 'S K R', 'S K W',
  'S K Y', 'S P L', 'S P R', 'S P Y', 'S T R',
]);

/** In ARPAbet, each vowel ends in its stress: 1 primary, 2 secondary, 0 none. */
export const isVowel = (phoneme: string): boolean => /\d$/.test(phoneme);

const isOnset = (consonants: string[]): boolean =>
  consonants.length <= 1
    ? consonants[0] !== 'NG'
    : ONSET_CLUSTERS.has(consonants.join(' '));

/** A syllable starts with the longest valid onset before its vowel. */
const findSyllableStart = (phonemes: string[], vowelIndex: number): number => {
  let startIndex = phonemes.slice(0, vowelIndex).findLastIndex(isVowel) + 1;
  while (startIndex > 0 && !isOnset(phonemes.slice(startIndex, vowelIndex))) {
    startIndex++;
  }
  return startIndex;
};

export const convertToIpa = (arpabet: string): string => {
  // The r of "around" (ER0 AW1 N D) starts the stressed syllable.
  const phonemes = arpabet.replace(/ER0 (?=\w+[12])/g, 'AH0 R ').split(' ');
  const symbols = phonemes.map(
    phoneme => IPA_BY_PHONEME[phoneme] ?? IPA_BY_PHONEME[phoneme.slice(0, -1)],
  );
  if (phonemes.filter(isVowel).length > 1) {
    phonemes.forEach((phoneme, index) => {
      const stressMark = STRESS_MARKS[phoneme.slice(-1)];
      if (stressMark) {
        const startIndex = findSyllableStart(phonemes, index);
        symbols[startIndex] = stressMark + symbols[startIndex];
      }
    });
  }
  return symbols.join('');
};
