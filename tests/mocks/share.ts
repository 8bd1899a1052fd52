import {Buffer} from 'node:buffer';
import {Platform} from 'react-native';

const createInitialState = () => ({
  /** 'shared', 'cancelled' or 'failed'. */
  outcome: 'shared',
  /** Each file that the sheet was opened with, decoded as UTF-8. */
  files: [],
});

export const shareSheet = createInitialState();

beforeEach(() => {
  Object.assign(shareSheet, createInitialState());
});

const decodeFile = (url, fileName) => {
  const [, mimeType, base64] = url.match(/^data:([^;]+);base64,(.*)$/);
  return {fileName, mimeType, text: Buffer.from(base64, 'base64').toString()};
};

export default {
  open: async ({urls, filenames, useInternalStorage, failOnCancel = true}) => {
    if (Platform.OS === 'android' && !useInternalStorage) {
      throw new Error('FileProvider has no root for the external cache');
    }
    if (shareSheet.outcome === 'failed') {
      throw new Error('activityError');
    }
    shareSheet.files.push(
      ...urls.map((url, index) => decodeFile(url, filenames[index])),
    );
    const success = shareSheet.outcome === 'shared';
    if (!success && failOnCancel) {
      throw new Error('User did not share');
    }
    return {success, message: ''};
  },
};
