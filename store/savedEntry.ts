import type {DictEntry, Dictionary, Sense} from '../dictionary/types';
import type {VocabItem} from './vocabulary';

// Both functions return null when a later dictionary lacks the saved headword. A match by parts
// does not count, because a part can have the opposite meaning.

export const findSavedEntry = (
  {headword}: VocabItem,
  dictionary: Dictionary,
): DictEntry | null => {
  const {entry, parts} = dictionary.lookUpWord(headword);
  return parts.length === 0 ? entry : null;
};

export const findSavedSense = (
  {headword}: VocabItem,
  dictionary: Dictionary,
): Sense | null => {
  const summary = dictionary.summarizeWord(headword);
  return summary?.parts.length === 0 ? summary.firstSense : null;
};
