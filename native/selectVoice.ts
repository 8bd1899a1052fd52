import type {Voice} from 'react-native-tts';

const FALLBACK_LOCALE = 'en-US';

// Some Android engines report three-letter language codes.
const ENGLISH_LOCALE_PATTERN = /^eng?(-|$)/;

/** A network voice would send the spoken word to a server. */
const isOfflineEnglishVoice = (voice: Voice): boolean =>
  ENGLISH_LOCALE_PATTERN.test(voice.language) &&
  !voice.networkConnectionRequired &&
  !voice.notInstalled;

export const selectVoice = (
  voices: Voice[],
  deviceLocale: string,
): Voice | undefined => {
  const candidates = voices
    .filter(isOfflineEnglishVoice)
    .sort((first, second) => second.quality - first.quality);
  return (
    candidates.find(voice => voice.language === deviceLocale) ??
    candidates.find(voice => voice.language === FALLBACK_LOCALE) ??
    candidates[0]
  );
};
