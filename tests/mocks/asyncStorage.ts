import {Buffer} from 'node:buffer';
import {Platform} from 'react-native';

const ANDROID_CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

const createInitialState = () => ({
  values: new Map(),
  isReadFailing: false,
  isWriteFailing: false,
  readDelayMs: 0,
});

export const asyncStorage = createInitialState();

beforeEach(() => {
  Object.assign(asyncStorage, createInitialState());
});

const beginRead = async () => {
  if (asyncStorage.readDelayMs > 0) {
    await new Promise(resolve => setTimeout(resolve, asyncStorage.readDelayMs));
  }
  if (asyncStorage.isReadFailing) {
    throw new Error('Database Error');
  }
};

const assertWritable = () => {
  if (asyncStorage.isWriteFailing) {
    throw new Error('database or disk is full');
  }
};

export default {
  getItem: async key => {
    await beginRead();
    const value = asyncStorage.values.get(key) ?? null;
    if (
      Platform.OS === 'android' &&
      Buffer.byteLength(value ?? '') > ANDROID_CURSOR_WINDOW_BYTES
    ) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  },

  getAllKeys: async () => {
    await beginRead();
    return [...asyncStorage.values.keys()];
  },

  setItem: async (key, value) => {
    assertWritable();
    asyncStorage.values.set(key, value);
  },

  removeItem: async key => {
    assertWritable();
    asyncStorage.values.delete(key);
  },
};
