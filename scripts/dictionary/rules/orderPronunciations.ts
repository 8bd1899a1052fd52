import {sortBy} from '../collections';
import type {SourceSense} from '../types';
import {listRegularForms} from './regularForms';
import {findStressIndex} from './selectPronunciations';

/**
 * Puts first the pronunciation that suits the first of `senses`. CMUdict has no parts of speech,
 * but "leading" starts with the verb's pronunciation and "winds" with the noun's. A noun or
 * adjective also has an earlier stress than its verb (record, perfect).
 */
export const orderPronunciations = (
  pronunciations: string[],
  senses: SourceSense[],
  getPronunciations: (word: string) => string[],
): string[] => {
  const {headword, pos} = senses[0];
  if (pos === 'other' || !senses.some(sense => sense.pos === 'verb')) {
    return pronunciations;
  }
  // The last regular form is the -ing form of a verb, and the plural of a noun.
  const formSpellings = listRegularForms(headword, pos).at(-1) ?? [];
  const [formPronunciation = ''] = formSpellings.flatMap(getPronunciations);
  return sortBy(pronunciations, pronunciation => [
    pos === 'verb' ? 0 : findStressIndex(pronunciation),
    formPronunciation.startsWith(pronunciation) ? 0 : 1,
  ]);
};
