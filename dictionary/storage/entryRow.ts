import type {DictEntry, PartOfSpeech, Sense, UsageLabel} from '../types';
import type {Row} from './sortedTable';

/** A row is: headword, pronunciations, synonyms, antonyms, then one field a sense. */
const FIRST_SENSE_INDEX = 4;
const LIST_SEPARATOR = '|';
const CODE_RADIX = 36;

/** The first character of a sense field is an index into this list. */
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

/** The second character of a sense field is an index into this list. */
const USAGE_LABELS: (UsageLabel | undefined)[] = [
  undefined,
  'offensive',
  'archaic',
];

// One non-ASCII character would make Hermes store the whole shard as UTF-16.
const escapeText = (text: string): string =>
  text.replace(
    /[^ -~]|[|\\]/g,
    character => `\\${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const unescapeText = (text: string): string =>
  text.includes('\\')
    ? text.replace(/\\(.{4})/g, (_escape, hexCode: string) =>
        String.fromCharCode(parseInt(hexCode, 16)),
      )
    : text;

const encodeList = (items: string[]): string =>
  items.map(escapeText).join(LIST_SEPARATOR);

const decodeList = (field: string): string[] =>
  field === '' ? [] : field.split(LIST_SEPARATOR).map(unescapeText);

const encodeSense = (sense: Sense): string => {
  const classIndex = SENSE_CLASSES.findIndex(
    ({pos, wordClass}) => pos === sense.pos && wordClass === sense.wordClass,
  );
  return (
    classIndex.toString(CODE_RADIX) +
    USAGE_LABELS.indexOf(sense.usageLabel).toString(CODE_RADIX) +
    encodeList([sense.definition, ...sense.examples])
  );
};

const decodeSenseClass = (field: string) =>
  SENSE_CLASSES[parseInt(field[0], CODE_RADIX)];

const decodeSense = (field: string): Sense => {
  const usageLabel = USAGE_LABELS[parseInt(field[1], CODE_RADIX)];
  const texts = decodeList(field.slice(2));
  return {
    ...decodeSenseClass(field),
    definition: texts[0],
    examples: texts.slice(1),
    ...(usageLabel && {usageLabel}),
  };
};

const listSenseFields = (row: Row, leadingPos?: PartOfSpeech): string[] => {
  const fields = row.slice(FIRST_SENSE_INDEX);
  if (!leadingPos) {
    return fields;
  }
  const isLeading = (field: string) =>
    decodeSenseClass(field)?.pos === leadingPos &&
    USAGE_LABELS[parseInt(field[1], CODE_RADIX)] !== 'offensive';
  return fields
    .filter(isLeading)
    .concat(fields.filter(field => !isLeading(field)));
};

export const encodeEntryRow = (entry: DictEntry): Row => [
  entry.headword,
  encodeList(entry.pronunciations),
  encodeList(entry.synonyms),
  encodeList(entry.antonyms),
  ...entry.senses.map(encodeSense),
];

/** Returns null for a truncated row. Senses of `leadingPos` come first. */
export const decodeEntryRow = (
  row: Row,
  leadingPos?: PartOfSpeech,
): DictEntry | null => {
  const senses = listSenseFields(row, leadingPos).map(decodeSense);
  if (senses.length === 0) {
    return null;
  }
  const [headword, pronunciations, synonyms, antonyms] = row;
  return {
    headword,
    pronunciations: decodeList(pronunciations),
    senses,
    synonyms: decodeList(synonyms),
    antonyms: decodeList(antonyms),
  };
};

export const decodeFirstSense = (
  row: Row,
  leadingPos?: PartOfSpeech,
): Sense | null => {
  const fields = listSenseFields(row, leadingPos);
  return fields.length === 0 ? null : decodeSense(fields[0]);
};
