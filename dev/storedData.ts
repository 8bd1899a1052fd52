import type {KeyValueStorage} from '../services/Services';

const KEY_PREFIX = 'wordloupe:';
const FORMAT_VERSION = 1;

export const SETTINGS_AFTER_TUTORIAL = {
  tutorialDone: true,
  haptics: true,
  theme: 'system',
  speechRate: 1,
  adsRemoved: false,
  lookupsSinceAd: 0,
  lastAdAt: null,
  personalizedAds: false,
};

export const writeSlice = (
  storage: KeyValueStorage,
  sliceName: string,
  state: object,
) =>
  storage.setItem(
    KEY_PREFIX + sliceName,
    JSON.stringify({version: FORMAT_VERSION, state}),
  );

const updateSettings = async (
  storage: KeyValueStorage,
  changes: Partial<typeof SETTINGS_AFTER_TUTORIAL>,
) => {
  const json = await storage.getItem(`${KEY_PREFIX}settings`);
  const settings =
    json === null ? SETTINGS_AFTER_TUTORIAL : JSON.parse(json).state;
  await writeSlice(storage, 'settings', {...settings, ...changes});
};

export const skipTutorial = (storage: KeyValueStorage) =>
  updateSettings(storage, {tutorialDone: true});

/** Also sets `tutorialDone`, because the first launch never shows an ad. */
export const makeAdDue = (storage: KeyValueStorage) =>
  updateSettings(storage, {
    tutorialDone: true,
    lookupsSinceAd: 5,
    lastAdAt: null,
  });

export const resetAppData = async (storage: KeyValueStorage) => {
  const keys = await storage.getAllKeys();
  const appKeys = keys.filter(key => key.startsWith(KEY_PREFIX));
  await Promise.all(appKeys.map(key => storage.removeItem(key)));
};
