import type {DictEntry, PartOfSpeech, Sense, UsageLabel} from '../types';
import {decodeList, encodeList, escapeText, unescapeText} from './escapeText';
import type {Row} from './sortedTable';

// A row is: headword, pronunciations, synonyms, antonyms, then one field a sense.
// A sense field is: class code, label code, then a list of its definition id and examples.
const FIRST_SENSE_INDEX = 4;
const SENSE_LIST_OFFSET = 2;
const CODE_RADIX = 36;

/** Indexed by class code. */
export const SENSE_CLASSES: Pick<Sense, 'pos' | 'wordClass'>[] = [
  {pos: 'noun'},
  {pos: 'verb'},
  {pos: 'adjective'},
  {pos: 'adverb'},
  {pos: 'other', wordClass: 'pronoun'},
  {pos: 'other', wordClass: 'determiner'},
  {pos: 'other', wordClass: 'preposition'},
  {pos: 'other', wordClass: 'conjunction'},
  {pos: 'other', wordClass: 'interjection'},
  {pos: 'other', wordClass: 'contraction'},
  {pos: 'other', wordClass: 'abbreviation'},
  {pos: 'other', wordClass: 'prefix'},
  {pos: 'other', wordClass: 'suffix'},
];

/** Indexed by label code. */
const USAGE_LABELS: (UsageLabel | undefined)[] = [
  undefined,
  'offensive',
  'archaic',
];

const encodeSense = (sense: Sense, definitionId: string): string => {
  const classCode = SENSE_CLASSES.findIndex(
    ({pos, wordClass}) => pos === sense.pos && wordClass === sense.wordClass,
  );
  return (
    classCode.toString(CODE_RADIX) +
    USAGE_LABELS.indexOf(sense.usageLabel).toString(CODE_RADIX) +
    encodeList([definitionId, ...sense.examples])
  );
};

/** Synonyms share their definitions, so a row holds only the id of each. */
export const encodeEntryRow = (
  entry: DictEntry,
  getDefinitionId: (definition: string) => string,
): Row => [
  escapeText(entry.headword),
  encodeList(entry.pronunciations),
  encodeList(entry.synonyms),
  encodeList(entry.antonyms),
  ...entry.senses.map(sense =>
    encodeSense(sense, getDefinitionId(sense.definition)),
  ),
];

const decodeSenseClass = (field: string) =>
  SENSE_CLASSES[parseInt(field[0], CODE_RADIX)];

const decodeUsageLabel = (field: string) =>
  USAGE_LABELS[parseInt(field[1], CODE_RADIX)];

/** Returns the sense fields in display order, with those of `leadingPos` moved to the front. */
export const listSenseFields = (
  row: Row,
  leadingPos: PartOfSpeech[],
): string[] => {
  const fields = row.slice(FIRST_SENSE_INDEX);
  if (leadingPos.length === 0) {
    return fields;
  }
  const leadingFields: string[] = [];
  const otherFields: string[] = [];
  fields.forEach(field => {
    const isLeading =
      leadingPos.includes(decodeSenseClass(field)?.pos) &&
      decodeUsageLabel(field) !== 'offensive';
    (isLeading ? leadingFields : otherFields).push(field);
  });
  return leadingFields.concat(otherFields);
};

/** Returns null when the definition is unreadable. */
export const decodeSense = (
  field: string,
  findDefinition: (definitionId: string) => string | null,
): Sense | null => {
  const items = decodeList(field.slice(SENSE_LIST_OFFSET));
  const definition = findDefinition(items[0] ?? '');
  if (definition === null) {
    return null;
  }
  const sense = {
    ...decodeSenseClass(field),
    definition,
    examples: items.slice(1),
  };
  const usageLabel = decodeUsageLabel(field);
  return usageLabel ? {...sense, usageLabel} : sense;
};

export const decodeEntryRow = (row: Row, senses: Sense[]): DictEntry => {
  const [headword, pronunciations, synonyms, antonyms] = row;
  return {
    headword: unescapeText(headword),
    pronunciations: decodeList(pronunciations),
    senses,
    synonyms: decodeList(synonyms),
    antonyms: decodeList(antonyms),
  };
};
