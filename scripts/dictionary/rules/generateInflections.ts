import type {PartOfSpeech} from '../../../dictionary/types';
import {removeDuplicates} from '../collections';
import type {Inflection, ScowlLevels, SourceSense} from '../types';
import {listRegularForms} from './regularForms';
import {isProperName, isSupplementSense} from './senseQueries';

/** "to stay", or "in Scots, to go". */
const INFINITIVE_DEFINITION = /^(?:[^;]*[,:] )?to /;
const CAPITALIZED_WORD = /^[A-Z][a-z]{2,}$/;
const LOWERCASE_WORD = /^\p{Ll}+$/u;

// Two-letter verbs inflect ("go"). Other words that short are mostly letters and symbols.
const MIN_VERB_LENGTH = 2;
const MIN_NON_VERB_LENGTH = 3;

/** The supplement defines a base verb as "to …". Any other verb there is a form already: "wast". */
const isInflectedVerb = (sense: SourceSense): boolean =>
  isSupplementSense(sense) &&
  sense.pos === 'verb' &&
  !INFINITIVE_DEFINITION.test(sense.definition);

/** "American" and "Monday" inflect. Symbols ("WA"), individuals, genera and modals do not. */
const isInflectable = (sense: SourceSense): boolean => {
  if (isProperName(sense)) {
    const isTaxon = sense.topic === 'plant' || sense.topic === 'animal';
    return (
      CAPITALIZED_WORD.test(sense.spelling) && !sense.isInstance && !isTaxon
    );
  }
  const minLength =
    sense.pos === 'verb' ? MIN_VERB_LENGTH : MIN_NON_VERB_LENGTH;
  return (
    sense.source !== 'function-words' &&
    !isInflectedVerb(sense) &&
    sense.headword.length >= minLength &&
    LOWERCASE_WORD.test(sense.headword)
  );
};

const selectForms = (
  base: string,
  pos: PartOfSpeech,
  scowlLevels: ScowlLevels,
): string[] => {
  const forms = listRegularForms(base, pos);
  const attestedForms = forms.map(spellings =>
    spellings.filter(spelling => scowlLevels.has(spelling)),
  );
  if (pos === 'adjective' || pos === 'adverb') {
    // Without "offest", "offer" is no comparative of "off".
    const isGradable = attestedForms.every(spellings => spellings.length > 0);
    return isGradable ? attestedForms.flat() : [];
  }
  return attestedForms.flatMap((spellings, formIndex) =>
    spellings.length > 0 ? spellings : forms[formIndex][0],
  );
};

/** Generates forms forward from one headword, since stripping suffixes turns "hoped" into "hop". */
export const generateInflections = (
  senses: SourceSense[],
  scowlLevels: ScowlLevels,
): Inflection[] => {
  const base = senses[0].headword;
  const partsOfSpeech = senses.filter(isInflectable).map(({pos}) => pos);
  return removeDuplicates(partsOfSpeech).flatMap(pos =>
    selectForms(base, pos, scowlLevels).map(form => ({form, base, pos})),
  );
};
