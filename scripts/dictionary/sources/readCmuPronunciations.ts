import {dictionary as arpabetByKey} from 'cmu-pronouncing-dictionary';

/** CMUdict keys a word's further pronunciations as "lead(2)". */
const VARIANT_NUMBER = /\(\d\)$/;
const TRAILING_COMMENT = / #.*/;

/** Returns the ARPAbet pronunciations of each word, in CMUdict's order. */
export const readCmuPronunciations = (): Map<string, string[]> => {
  const pronunciationsByWord = new Map<string, string[]>();
  for (const [key, arpabet] of Object.entries(arpabetByKey)) {
    const word = key.replace(VARIANT_NUMBER, '');
    pronunciationsByWord.set(word, [
      ...(pronunciationsByWord.get(word) ?? []),
      arpabet.replace(TRAILING_COMMENT, ''),
    ]);
  }
  return pronunciationsByWord;
};
