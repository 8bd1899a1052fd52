import {formatISO} from 'date-fns/formatISO';
import Papa from 'papaparse';
import {getWordClass} from '../dictionary/getWordClass';
import type {Dictionary} from '../dictionary/types';
import {findSavedSense} from './savedEntry';
import type {VocabItem} from './vocabulary';

// Excel decodes a CSV file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\ufeff';

// Anki skips a first line that starts with "#"; it would import any other header as a card.
const COLUMN_NAMES = [
  '#word',
  'part of speech',
  'definition',
  'example',
  'note',
  'date added',
];

// papaparse's default pattern does not match a value that spans several lines.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export const formatVocabularyCsv = (
  items: readonly VocabItem[],
  dictionary: Dictionary,
): string => {
  const rows = items.map(item => {
    const sense = findSavedSense(item, dictionary);
    return [
      item.headword,
      sense && getWordClass(sense),
      sense?.definition,
      sense?.examples[0],
      item.note,
      formatISO(item.addedAt, {representation: 'date'}),
    ];
  });
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(
      {fields: COLUMN_NAMES, data: rows},
      {escapeFormulae: FORMULA_PATTERN},
    )
  );
};
