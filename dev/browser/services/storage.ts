import type {KeyValueStorage} from '../../../services/Services';
import {getOption, type OptionValue} from '../previewOptions';

/** Ignores the `storage` option; used by the fake store and the preview's actions. */
export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

const throwIfStorageModeIs = (mode: OptionValue<'storage'>) => {
  if (getOption('storage') === mode) {
    throw new Error(`Query option storage is "${mode}"`);
  }
};

export const storage: KeyValueStorage = {
  ...browserStorage,
  getItem: async key => {
    throwIfStorageModeIs('failing-read');
    return browserStorage.getItem(key);
  },
  setItem: async (key, value) => {
    throwIfStorageModeIs('failing-write');
    return browserStorage.setItem(key, value);
  },
};
