import {Platform} from 'react-native';
import Tts from 'react-native-tts';
import type {Speech} from '../services/Services';
import {selectVoice} from './selectVoice';

const NORMAL_RATE = Platform.OS === 'ios' ? 0.5 : 1;

const IOS_EVENT_NAMES = [
  'tts-start',
  'tts-progress',
  'tts-finish',
  'tts-cancel',
] as const;

const configureIosSynthesizer = async (language: string): Promise<void> => {
  // The voice list includes novelty voices; a language selects the system's default.
  await Tts.setDefaultLanguage(language);
  // Ducking selects the playback category, which ignores the silent switch.
  // `setIgnoreSilentSwitch` would pause a podcast and never resume it.
  await Tts.setDucking(true);
  // RCTEventEmitter logs a warning for each event that has no listener.
  IOS_EVENT_NAMES.forEach(name => Tts.addEventListener(name, () => {}));
};

/** Resolves to false when no offline English voice is installed. */
const configureVoice = async (): Promise<boolean> => {
  await Tts.getInitStatus();
  const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
  const voice = selectVoice(await Tts.voices(), deviceLocale);
  if (voice === undefined) {
    return false;
  }
  if (Platform.OS === 'ios') {
    await configureIosSynthesizer(voice.language);
  } else {
    await Tts.setDefaultVoice(voice.id);
  }
  return true;
};

export const createSpeech = (): Speech => {
  let isVoiceConfigured = false;
  let latestRequestId = 0;

  // A negative result is not cached, because the user can install a voice.
  const hasVoice = async (): Promise<boolean> => {
    // `Tts` rejects when no engine is installed or the engine cannot load the voice.
    isVoiceConfigured ||= await configureVoice().catch(() => false);
    return isVoiceConfigured;
  };

  return {
    hasVoice,

    speakText: async (text, rate) => {
      const requestId = ++latestRequestId;
      if (!(await hasVoice())) {
        throw new Error('No offline English voice is installed');
      }
      // Both platforms queue an utterance behind the current one.
      await Tts.stop(false);
      await Tts.setDefaultRate(rate * NORMAL_RATE, /* skipTransform */ true);
      if (requestId === latestRequestId) {
        await Tts.speak(text);
      }
    },

    stopSpeaking: () => {
      latestRequestId++;
      // Android rejects `stop` unless its engine is initialized.
      if (isVoiceConfigured) {
        Tts.stop(false);
      }
    },
  };
};
