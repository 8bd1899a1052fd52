import {Platform} from 'react-native';
import MlkitOcr, {type MLKTextElement} from 'react-native-mlkit-ocr';
import NativeTextRecognition, {
  type VisionWord,
} from '../modules/text-recognition/NativeTextRecognition';
import type {RecognizedWord, Size} from '../recognition/types';
import type {CapturedImage} from '../services/Camera';
import type {TextRecognizer} from '../services/Services';

const convertVisionWord = (word: VisionWord, image: Size): RecognizedWord => ({
  text: word.text,
  box: {
    x: word.x * image.width,
    y: (1 - word.y - word.height) * image.height,
    width: word.width * image.width,
    height: word.height * image.height,
  },
});

const recognizeWithVision = async (image: CapturedImage) => {
  if (!NativeTextRecognition) {
    throw new Error('Native module "TextRecognition" is not linked');
  }
  const lines = await NativeTextRecognition.recognizeLines(image.jpegBase64);
  return lines.map(words => words.map(word => convertVisionWord(word, image)));
};

// The library's types omit that each coordinate is null when ML Kit has no box.
const hasBoundingBox = ({bounding}: MLKTextElement) => bounding.left !== null;

const convertMlKitElement = ({
  text,
  bounding: {left, top, width, height},
}: MLKTextElement): RecognizedWord => ({
  text,
  box: {x: left, y: top, width, height},
});

const recognizeWithMlKit = async ({jpegBase64}: CapturedImage) => {
  const blocks = await MlkitOcr.detectFromUri(
    `data:image/jpeg;base64,${jpegBase64}`,
  );
  return blocks
    .flatMap(block => block.lines)
    .map(line => line.elements.filter(hasBoundingBox).map(convertMlKitElement));
};

const recognizeLines =
  Platform.OS === 'ios' ? recognizeWithVision : recognizeWithMlKit;

export const textRecognizer: TextRecognizer = {
  recognizeText: async image => {
    const lines = await recognizeLines(image);
    return lines.filter(words => words.length > 0).map(words => ({words}));
  },
};
