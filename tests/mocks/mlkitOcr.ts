import {Platform} from 'react-native';
import {printedPage, recognizePrintedPage} from './printedPage';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

const createElement = (word, imageSize) => ({
  text: word.text,
  bounding: {
    left: Math.round(word.x * imageSize.width),
    top: Math.round(word.y * imageSize.height),
    width: Math.round(word.width * imageSize.width),
    height: Math.round(word.height * imageSize.height),
  },
});

export default {
  detectFromUri: async uri => {
    if (Platform.OS !== 'android') {
      throw new TypeError('Native module "MlkitOcr" is not linked');
    }
    if (!uri.startsWith(DATA_URI_PREFIX)) {
      throw new Error(`No content provider: ${uri}`);
    }
    const {imageSize} = printedPage;
    const lines = (await recognizePrintedPage()).map(words => ({
      elements: words.map(word => createElement(word, imageSize)),
    }));
    return lines.length > 0 ? [{lines}] : [];
  },
};
