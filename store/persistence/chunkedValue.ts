import {v4 as createUuid} from 'uuid';
import type {KeyValueStorage} from '../../services/Services';

// Android cannot read a value over about 2 MB, and a UTF-16 unit takes up to 3 bytes in UTF-8.
const MAX_CHUNK_LENGTH = 500_000;
// A chunked value's own key holds "chunks:<writeId>:<chunkCount>".
const CHUNK_INDEX_PATTERN = /^chunks:([\da-f-]+):(\d{1,4})$/;
const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

interface ChunkedValue {
  text: string;
  /** False when a chunk is missing from `text`. */
  isComplete: boolean;
}

const getChunkPrefix = (key: string) => `${key}:chunk:`;

const createChunkKeys = (key: string, writeId: string, chunkCount: number) =>
  Array.from(
    {length: chunkCount},
    (_, index) => `${getChunkPrefix(key)}${writeId}:${index}`,
  );

const splitIntoChunks = (text: string) => {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive encoding as UTF-8.
    if (HIGH_SURROGATE_PATTERN.test(text.charAt(end - 1))) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
};

const writeChunks = async (
  storage: KeyValueStorage,
  key: string,
  text: string,
) => {
  const writeId = createUuid();
  const chunks = splitIntoChunks(text);
  const chunkKeys = createChunkKeys(key, writeId, chunks.length);
  for (const [index, chunk] of chunks.entries()) {
    await storage.setItem(chunkKeys[index], chunk);
  }
  await storage.setItem(key, `chunks:${writeId}:${chunks.length}`);
};

/** Returns no keys when `value` is stored inline. */
const parseChunkIndex = (key: string, value: string | null) => {
  const match = value?.match(CHUNK_INDEX_PATTERN);
  return match ? createChunkKeys(key, match[1], Number(match[2])) : [];
};

const removeUnreferencedChunks = async (
  storage: KeyValueStorage,
  key: string,
) => {
  const allKeys = await storage.getAllKeys();
  const chunkKeys = allKeys.filter(storedKey =>
    storedKey.startsWith(getChunkPrefix(key)),
  );
  if (chunkKeys.length === 0) {
    return;
  }
  const referencedKeys = parseChunkIndex(key, await storage.getItem(key));
  for (const chunkKey of chunkKeys) {
    if (!referencedKeys.includes(chunkKey)) {
      await storage.removeItem(chunkKey);
    }
  }
};

/**
 * Stores a long `text` as chunks under new keys. The single write to `key` is the commit point,
 * so an interruption leaves either the old value or the new one.
 */
export const writeChunkedValue = async (
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<void> => {
  try {
    if (text.length > MAX_CHUNK_LENGTH) {
      await writeChunks(storage, key, text);
    } else {
      await storage.setItem(key, text);
    }
  } finally {
    await removeUnreferencedChunks(storage, key);
  }
};

export const readChunkedValue = async (
  storage: KeyValueStorage,
  key: string,
): Promise<ChunkedValue | null> => {
  const value = await storage.getItem(key);
  if (value === null) {
    return null;
  }
  const chunkKeys = parseChunkIndex(key, value);
  if (chunkKeys.length === 0) {
    return {text: value, isComplete: true};
  }
  const chunks = await Promise.all(
    chunkKeys.map(chunkKey => storage.getItem(chunkKey)),
  );
  return {text: chunks.join(''), isComplete: !chunks.includes(null)};
};
