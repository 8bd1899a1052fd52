import adjectiveExceptions from 'wink-lexicon/src/wn-adjective-exceptions.js';
import nounExceptions from 'wink-lexicon/src/wn-noun-exceptions.js';
import verbExceptions from 'wink-lexicon/src/wn-verb-exceptions.js';
import type {PartOfSpeech} from '../../../dictionary/types';
import type {Inflection} from '../types';
import {
  parseSenseClass,
  readSupplementForms,
  readSupplementList,
} from './readSupplement';

const listExceptions = (
  baseByForm: Record<string, string>,
  pos: PartOfSpeech,
): Inflection[] =>
  Object.entries(baseByForm).map(([form, base]) => ({form, base, pos}));

export const readIrregularForms = (): Inflection[] => [
  ...readSupplementList('irregular-forms').map(([form, base, className]) => ({
    form,
    base,
    pos: parseSenseClass(className).pos,
  })),
  ...listExceptions(verbExceptions, 'verb'),
  ...listExceptions(nounExceptions, 'noun'),
  ...listExceptions(adjectiveExceptions, 'adjective'),
  ...readSupplementForms(),
];
