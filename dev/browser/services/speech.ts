import type {Speech} from '../../../services/Services';
import {logEvent} from '../eventLog';
import {getOption} from '../previewOptions';

// A remote voice would send the text to a server.
const findLocalEnglishVoice = () =>
  speechSynthesis
    .getVoices()
    .find(({localService, lang}) => localService && lang.startsWith('en'));

// Chromium loads its voices asynchronously, after the first getVoices call.
let voice = findLocalEnglishVoice();
speechSynthesis.addEventListener('voiceschanged', () => {
  voice = findLocalEnglishVoice();
});

export const speech: Speech = {
  // Headless Chromium has no voices, so the option decides and the log shows the result.
  hasVoice: async () => getOption('voice') === 'available',
  speakText: async (text, rate) => {
    speechSynthesis.cancel();
    logEvent(`Spoke "${text}" at rate ${rate}`);
    if (voice !== undefined) {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice = voice;
      utterance.rate = rate;
      speechSynthesis.speak(utterance);
    }
  },
  stopSpeaking: () => speechSynthesis.cancel(),
};
