import {Platform} from 'react-native';

const isAndroid = Platform.OS === 'android';

const ANDROID_VOICES = [
  {
    id: 'en-us-network',
    language: 'en-US',
    quality: 500,
    networkConnectionRequired: true,
  },
  {id: 'en-gb-local', language: 'en-GB', quality: 500, notInstalled: true},
  {id: 'fr-fr-local', language: 'fr-FR', quality: 400},
  {id: 'en-us-local', language: 'en-US', quality: 400},
];

const IOS_VOICES = [
  {id: 'Bubbles', language: 'en-US', quality: 300},
  {id: 'Thomas', language: 'fr-FR', quality: 300},
  {id: 'Samantha', language: 'en-US', quality: 300},
];

const createInitialState = () => ({
  /** The last voice of a language is the system's default for it. */
  voices: isAndroid ? ANDROID_VOICES : IOS_VOICES,
  /** Only Android can lack an engine. */
  hasEngine: true,
  voiceId: null,
  /** A multiple of the normal speed, on both platforms. */
  speed: 1,
  isDucking: false,
  /** Every `{text, speed}` passed to `speak`. */
  utterances: [],
  /** The texts that are playing or queued. */
  queuedTexts: [],
});

export const tts = createInitialState();

beforeEach(() => {
  Object.assign(tts, createInitialState());
});

const createTtsError = code =>
  Object.assign(new Error(`TTS error: ${code}`), {code});

const assertEngine = () => {
  if (isAndroid && !tts.hasEngine) {
    throw createTtsError('no_engine');
  }
};

const setVoice = voice => {
  assertEngine();
  if (!voice) {
    throw createTtsError('not_found');
  }
  tts.voiceId = voice.id;
};

const convertRateToSpeed = (rate, skipTransform) => {
  if (isAndroid) {
    return skipTransform ? rate : Math.max(rate * 2, rate * 4 - 1);
  }
  if (rate <= 0 || rate >= 1) {
    throw createTtsError('bad_rate');
  }
  return rate * 2;
};

export default {
  addEventListener: () => {},

  getInitStatus: async () => assertEngine(),

  voices: async () => {
    assertEngine();
    return tts.voices;
  },

  setDefaultVoice: async id =>
    setVoice(tts.voices.find(voice => voice.id === id)),

  setDefaultLanguage: async language =>
    setVoice(tts.voices.findLast(voice => voice.language === language)),

  setDefaultRate: async (rate, skipTransform) => {
    assertEngine();
    tts.speed = convertRateToSpeed(rate, skipTransform);
  },

  setDucking: async isDucking => {
    tts.isDucking = isDucking;
  },

  speak: async text => {
    assertEngine();
    tts.utterances.push({text, speed: tts.speed});
    tts.queuedTexts.push(text);
  },

  stop: async () => {
    assertEngine();
    tts.queuedTexts = [];
  },
};
