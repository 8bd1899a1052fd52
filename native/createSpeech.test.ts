import {Platform} from 'react-native';
import Tts from 'react-native-tts';
import {tts} from '../tests/mocks/tts';
import {describeOnPlatform} from '../tests/setup/describeOnPlatform';
import {createSpeech} from './createSpeech';

it.each([0.5, 1, 1.5])('speaks at %d times the normal speed', async rate => {
  await createSpeech().speakText('fox', rate);

  expect(tts.utterances).toEqual([{text: 'fox', speed: rate}]);
});

it('stops the current utterance before it speaks', async () => {
  const speech = createSpeech();

  await speech.speakText('quick', 1);
  await speech.speakText('fox', 1);

  expect(tts.queuedTexts).toEqual(['fox']);
});

it('speaks only the last of two concurrent requests', async () => {
  const speech = createSpeech();

  await Promise.all([speech.speakText('quick', 1), speech.speakText('fox', 1)]);

  expect(tts.utterances).toEqual([{text: 'fox', speed: 1}]);
});

it('stops an utterance that is playing', async () => {
  const speech = createSpeech();
  await speech.speakText('fox', 1);

  speech.stopSpeaking();

  expect(tts.queuedTexts).toEqual([]);
});

it('cancels a request that has not started speaking', async () => {
  const speech = createSpeech();
  const request = speech.speakText('fox', 1);

  speech.stopSpeaking();
  await request;

  expect(tts.utterances).toEqual([]);
});

it('has no voice when none is English', async () => {
  tts.voices = tts.voices.filter(voice => voice.language === 'fr-FR');

  expect(await createSpeech().hasVoice()).toBe(false);
});

it('has no voice when configuring the voice fails', async () => {
  const methodName = Platform.select({
    ios: 'setDefaultLanguage',
    android: 'setDefaultVoice',
  });
  jest.spyOn(Tts, methodName).mockRejectedValueOnce(new Error('not_found'));

  expect(await createSpeech().hasVoice()).toBe(false);
});

it('rejects a request when it has no voice', async () => {
  tts.voices = [];

  await expect(createSpeech().speakText('fox', 1)).rejects.toThrow(
    'No offline English voice is installed',
  );
});

it('finds a voice that is installed after the first check', async () => {
  const speech = createSpeech();
  tts.voices = [];
  await speech.hasVoice();

  tts.voices = [{id: 'en-au', language: 'en-AU', quality: 300}];

  expect(await speech.hasVoice()).toBe(true);
});

describeOnPlatform('ios', () => {
  it("uses the system's default voice instead of a novelty voice", async () => {
    await createSpeech().speakText('fox', 1);

    expect(tts.voiceId).toBe('Samantha');
  });

  it('ducks other audio instead of pausing it', async () => {
    await createSpeech().speakText('fox', 1);

    expect(tts.isDucking).toBe(true);
  });
});

describeOnPlatform('android', () => {
  it('uses an installed offline voice', async () => {
    await createSpeech().speakText('fox', 1);

    expect(tts.voiceId).toBe('en-us-local');
  });

  it('has no voice without a speech engine', async () => {
    tts.hasEngine = false;

    expect(await createSpeech().hasVoice()).toBe(false);
  });
});
