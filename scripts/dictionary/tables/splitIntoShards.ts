import {type Row, serializeRow} from '../../../dictionary/storage/sortedTable';
import {sortBy} from '../collections';

export interface Shard {
  firstKey: string;
  content: string;
}

/** Sorts `rows` by key, and starts a new shard each time one reaches `shardLength` characters. */
export const splitIntoShards = (rows: Row[], shardLength: number): Shard[] => {
  const shards: Shard[] = [];
  for (const row of sortBy(rows, ([key]) => [key])) {
    const lastShard = shards.at(-1);
    if (lastShard && lastShard.content.length < shardLength) {
      lastShard.content += serializeRow(row);
    } else {
      shards.push({firstKey: row[0], content: serializeRow(row)});
    }
  }
  return shards;
};
