import {dictionary as arpabetByKey} from 'cmu-pronouncing-dictionary';

/** CMUdict keys further readings as "lead(2)", and may end a reading with a comment. */
export const readCmuReadings = (word: string): string[] =>
  [word, `${word}(2)`, `${word}(3)`, `${word}(4)`]
    .filter(key => Object.hasOwn(arpabetByKey, key))
    .map(key => arpabetByKey[key].replace(/ #.*/, ''));
