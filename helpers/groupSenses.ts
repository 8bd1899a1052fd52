import {getWordClass} from '../dictionary/getWordClass';
import type {Sense} from '../dictionary/types';

/** Groups by part of speech, in order of first appearance. */
export const groupSenses = (senses: Sense[]): Sense[][] => {
  const groups = new Map<string, Sense[]>();
  for (const sense of senses) {
    const key = getWordClass(sense);
    groups.set(key, [...(groups.get(key) ?? []), sense]);
  }
  return [...groups.values()];
};
