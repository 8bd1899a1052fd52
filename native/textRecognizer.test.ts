import MlkitOcr from 'react-native-mlkit-ocr';
import NativeTextRecognition from '../modules/text-recognition/NativeTextRecognition';
import {printedPage} from '../tests/mocks/printedPage';
import {describeOnPlatform} from '../tests/setup/describeOnPlatform';
import {textRecognizer} from './textRecognizer';

const IMAGE = {jpegBase64: '/9j/2Q==', width: 1000, height: 500};

const recognizeWordTexts = async () => {
  const lines = await textRecognizer.recognizeText(IMAGE);
  return lines.map(line => line.words.map(word => word.text));
};

it('resolves to the words of each line', async () => {
  printedPage.text = 'The quick\nbrown fox.';

  expect(await recognizeWordTexts()).toEqual([
    ['The', 'quick'],
    ['brown', 'fox.'],
  ]);
});

it('gives each box in pixels from the top-left corner', async () => {
  printedPage.text = 'The quick\nbrown fox.';

  const lines = await textRecognizer.recognizeText(IMAGE);

  expect(lines[1].words[1].box).toEqual({
    x: expect.closeTo(150),
    y: expect.closeTo(50),
    width: expect.closeTo(100),
    height: expect.closeTo(35),
  });
});

it('resolves to no lines for an image without text', async () => {
  printedPage.text = '';

  expect(await textRecognizer.recognizeText(IMAGE)).toEqual([]);
});

it('rejects when recognition fails', async () => {
  printedPage.isFailing = true;

  await expect(textRecognizer.recognizeText(IMAGE)).rejects.toThrow(
    'Text recognition failed',
  );
});

describeOnPlatform('ios', () => {
  it('omits a Vision line that has no candidate', async () => {
    jest
      .spyOn(NativeTextRecognition, 'recognizeLines')
      .mockResolvedValueOnce([[]]);

    expect(await textRecognizer.recognizeText(IMAGE)).toEqual([]);
  });
});

describeOnPlatform('android', () => {
  it('omits an ML Kit element that has no box', async () => {
    const elements = [
      {
        text: 'brown',
        bounding: {left: null, top: null, width: null, height: null},
      },
      {text: 'fox', bounding: {left: 0, top: 0, width: 75, height: 35}},
    ];
    jest
      .spyOn(MlkitOcr, 'detectFromUri')
      .mockResolvedValueOnce([{lines: [{elements}]}]);

    expect(await recognizeWordTexts()).toEqual([['fox']]);
  });
});

it.each([
  '../modules/text-recognition/NativeTextRecognition',
  'react-native-mlkit-ocr',
])('imports %s where its native module is not linked', modulePath => {
  expect(() => jest.requireActual(modulePath)).not.toThrow();
});
