import type {KeyValueStorage} from '../services/Services';
import {MIN_LOOKUPS_BETWEEN_ADS} from '../store/adPolicy';
import {KEY_PREFIX} from '../store/persistence/createSliceStorage';
import {parseEnvelope, serializeEnvelope} from '../store/persistence/envelope';
import {DEFAULT_SETTINGS, type Settings} from '../store/settings';

export const writeSlice = (
  storage: KeyValueStorage,
  sliceName: string,
  state: object,
) => storage.setItem(KEY_PREFIX + sliceName, serializeEnvelope(state));

const updateStoredSettings = async (
  storage: KeyValueStorage,
  changes: Partial<Settings>,
) => {
  const text = await storage.getItem(`${KEY_PREFIX}settings`);
  const settings = text === null ? DEFAULT_SETTINGS : parseEnvelope(text);
  await writeSlice(storage, 'settings', {...settings, ...changes});
};

export const skipTutorial = (storage: KeyValueStorage) =>
  updateStoredSettings(storage, {tutorialDone: true});

/** Also sets `tutorialDone`, because the first launch never shows an ad. */
export const makeAdDue = (storage: KeyValueStorage) =>
  updateStoredSettings(storage, {
    tutorialDone: true,
    lookupsSinceAd: MIN_LOOKUPS_BETWEEN_ADS,
    lastAdAt: null,
  });

export const resetAppData = async (storage: KeyValueStorage) => {
  const keys = await storage.getAllKeys();
  const appKeys = keys.filter(key => key.startsWith(KEY_PREFIX));
  await Promise.all(appKeys.map(key => storage.removeItem(key)));
};
