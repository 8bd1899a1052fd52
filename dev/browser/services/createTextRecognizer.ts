import {createWorker, OEM, PSM, type Word} from 'tesseract.js';
import type {RecognizedWord} from '../../../recognition/types';
import type {TextRecognizer} from '../../../services/Services';
import {simulateLatency} from '../../simulateLatency';
import {getOption} from '../previewOptions';

// Exceeds the app's 10 s scan timeout.
const SLOW_LATENCY_MS = 12_000;

const convertWord = ({text, bbox: {x0, y0, x1, y1}}: Word): RecognizedWord => ({
  text,
  box: {x: x0, y: y0, width: x1 - x0, height: y1 - y0},
});

const startWorker = async () => {
  // Each of these paths defaults to a CDN.
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: '/tesseract/worker.min.js',
    corePath: '/tesseract',
    langPath: '/tesseract',
  });
  await worker.setParameters({
    // The default mode assumes one block, so it merges columns and reads page edges as text.
    tessedit_pageseg_mode: PSM.AUTO,
    // Without a resolution, each scan logs its estimate through console.error.
    user_defined_dpi: '450',
  });
  return worker;
};

/** Resolves once the engine has loaded, so that loading never counts toward the scan timeout. */
export const createTextRecognizer = async (): Promise<TextRecognizer> => {
  const worker = await startWorker();

  return {
    recognizeText: async ({jpegBase64}) => {
      const mode = getOption('recognition');
      if (mode === 'failing') {
        throw new Error('Query option recognition is "failing"');
      }
      if (mode === 'slow') {
        await simulateLatency(SLOW_LATENCY_MS);
      }
      const {data} = await worker.recognize(
        `data:image/jpeg;base64,${jpegBase64}`,
        {},
        {blocks: true},
      );
      return (data.blocks ?? [])
        .flatMap(block => block.paragraphs)
        .flatMap(paragraph => paragraph.lines)
        .map(line => ({words: line.words.map(convertWord)}));
    },
  };
};
