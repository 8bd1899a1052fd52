import {type FileLoader, readDataFile} from './dataSource';

/** A row's fields. The first is its key. */
export type Row = string[];

interface SortedTable {
  findRow(key: string): Row | null;
  findRowsByPrefix(prefix: string): Row[];
}

const ROW_START = '\n';
const FIELD_SEPARATOR = '\t';

/** Sorts after every character of a key. */
const LAST_ASCII_CHARACTER = '\x7f';

/** A shard is the concatenation of its serialized rows, sorted by key. */
export const serializeRow = (row: Row): string =>
  ROW_START + row.join(FIELD_SEPARATOR);

const isString = (value: unknown): value is string => typeof value === 'string';

/** Returns the index of the last shard whose first key is at most `key`. */
const findShardIndex = (firstKeys: string[], key: string): number => {
  let low = 0;
  let high = firstKeys.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (firstKeys[middle] <= key) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
};

/**
 * Returns the offset of the first row whose key is at least `key`. The search runs over
 * character offsets, so that a shard is never split or parsed.
 */
const findRowOffset = (shard: string, key: string): number => {
  let low = 0;
  let high = shard.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const rowOffset = shard.lastIndexOf(ROW_START, middle);
    if (shard.slice(rowOffset + 1, rowOffset + 1 + key.length) < key) {
      low = middle + 1;
    } else {
      high = rowOffset;
    }
  }
  return low;
};

const findRowEnd = (shard: string, rowOffset: number): number => {
  const nextRowOffset = shard.indexOf(ROW_START, rowOffset + 1);
  return nextRowOffset === -1 ? shard.length : nextRowOffset;
};

const readRow = (shard: string, rowOffset: number): Row =>
  shard
    .slice(rowOffset + 1, findRowEnd(shard, rowOffset))
    .split(FIELD_SEPARATOR);

/** An unreadable shard behaves as one with no rows. */
export const openSortedTable = (
  firstKeys: string[],
  shardLoaders: FileLoader[],
): SortedTable => {
  const loadedShards = new Array<string | undefined>(firstKeys.length);
  const readShard = (shardIndex: number): string => {
    loadedShards[shardIndex] ??=
      readDataFile(shardLoaders[shardIndex], isString) ?? '';
    return loadedShards[shardIndex];
  };

  const findRow = (key: string): Row | null => {
    const shard = readShard(findShardIndex(firstKeys, key));
    const row = readRow(shard, findRowOffset(shard, key));
    return row.length > 1 && row[0] === key ? row : null;
  };

  const findRowsByPrefix = (prefix: string): Row[] => {
    const rows: Row[] = [];
    const firstIndex = findShardIndex(firstKeys, prefix);
    const lastIndex = findShardIndex(firstKeys, prefix + LAST_ASCII_CHARACTER);
    for (let shardIndex = firstIndex; shardIndex <= lastIndex; shardIndex++) {
      const shard = readShard(shardIndex);
      let rowOffset = findRowOffset(shard, prefix);
      while (shard.startsWith(ROW_START + prefix, rowOffset)) {
        rows.push(readRow(shard, rowOffset));
        rowOffset = findRowEnd(shard, rowOffset);
      }
    }
    return rows;
  };

  return {findRow, findRowsByPrefix};
};
