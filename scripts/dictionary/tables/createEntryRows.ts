import {encodeEntryRow} from '../../../dictionary/storage/entryRow';
import {escapeText} from '../../../dictionary/storage/escapeText';
import type {DictEntry} from '../../../dictionary/types';

const ID_RADIX = 36;
const ID_LENGTH = 4;

/**
 * Stores each distinct definition once. The longest entries take their ids first, so that
 * their definitions are adjacent and a lookup loads few shards.
 */
export const createEntryRows = (entries: DictEntry[]) => {
  const idByDefinition = new Map<string, string>();
  const getDefinitionId = (definition: string): string => {
    const id =
      idByDefinition.get(definition) ??
      idByDefinition.size.toString(ID_RADIX).padStart(ID_LENGTH, '0');
    idByDefinition.set(definition, id);
    return id;
  };
  const entryRows = entries
    .toSorted((first, second) => second.senses.length - first.senses.length)
    .map(entry => encodeEntryRow(entry, getDefinitionId));
  const definitionRows = [...idByDefinition].map(([definition, id]) => [
    id,
    escapeText(definition),
  ]);
  return {entryRows, definitionRows};
};
