import {sortBy} from '../collections';
import type {SourceSense} from '../types';
import {listRegularForms} from './regularForms';
import {findStressIndex} from './selectReadings';

/**
 * Puts first the reading that suits the first of `senses`. CMUdict has no parts of speech, but
 * "leading" starts with the verb's reading and "winds" with the noun's. A noun or adjective
 * also has an earlier stress than its verb (record, perfect).
 */
export const orderReadings = (
  readings: string[],
  senses: SourceSense[],
  getReadings: (word: string) => string[],
): string[] => {
  const {headword, pos} = senses[0];
  if (pos === 'other' || !senses.some(sense => sense.pos === 'verb')) {
    return readings;
  }
  const formSpellings = listRegularForms(headword, pos).at(-1) ?? [];
  const [formReading = ''] = formSpellings.flatMap(getReadings);
  return sortBy(readings, reading => [
    pos === 'verb' ? 0 : findStressIndex(reading),
    formReading.startsWith(reading) ? 0 : 1,
  ]);
};
