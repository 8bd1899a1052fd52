import {Buffer} from 'node:buffer';

const MAX_READ_BYTES = 2 * 1024 * 1024;

export const acceptAllKeys = async () => {};

/** A `KeyValueStorage` with Android's limits: values are UTF-8, and a read over 2 MB rejects. */
export const createMemoryStorage = (initialValues = {}) => {
  const storage = {
    values: {...initialValues},
    /** A copy of `values` after each write or removal. */
    snapshots: [],
    /** Tests replace these two hooks to delay or reject an operation. */
    beforeRead: acceptAllKeys,
    beforeWrite: acceptAllKeys,

    getItem: async key => {
      const value = storage.values[key] ?? null;
      await storage.beforeRead(key);
      if (Buffer.byteLength(value ?? '') > MAX_READ_BYTES) {
        throw new Error(`Value of "${key}" exceeds ${MAX_READ_BYTES} bytes`);
      }
      return value;
    },

    setItem: async (key, value) => {
      await storage.beforeWrite(key);
      storage.values[key] = Buffer.from(value).toString();
      storage.snapshots.push({...storage.values});
    },

    removeItem: async key => {
      await storage.beforeWrite(key);
      delete storage.values[key];
      storage.snapshots.push({...storage.values});
    },

    getAllKeys: async () => Object.keys(storage.values),
  };
  return storage;
};

/** Maps slice states by name to storage values in format version 1. */
export const serializeSlices = slices =>
  Object.fromEntries(
    Object.entries(slices).map(([sliceName, state]) => [
      `wordloupe:${sliceName}`,
      JSON.stringify({version: 1, state}),
    ]),
  );

/** The slice must be stored inline. */
export const readStoredSlice = (storage, sliceName) =>
  JSON.parse(storage.values[`wordloupe:${sliceName}`]).state;

/** Returns a hook that rejects for each key matching `keyPattern`. */
export const rejectKeys = keyPattern => async key => {
  if (keyPattern.test(key)) {
    throw new Error(`Simulated I/O error for key "${key}"`);
  }
};
