import {Platform} from 'react-native';
import {recognizePrintedPage} from './printedPage';

const textRecognitionModule = {
  recognizeLines: async () => {
    const lines = await recognizePrintedPage();
    // Vision's origin is the bottom-left corner.
    return lines.map(words =>
      words.map(word => ({...word, y: 1 - word.y - word.height})),
    );
  },
};

export default Platform.OS === 'ios' ? textRecognitionModule : null;
