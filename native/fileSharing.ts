import Share from 'react-native-share';
import type {FileSharing} from '../services/Services';
import {encodeBase64} from './encodeBase64';

// Hermes provides TextEncoder, but React Native's types omit it.
declare const TextEncoder: new () => {
  encode(text: string): Uint8Array<ArrayBuffer>;
};

export const fileSharing: FileSharing = {
  shareTextFile: async ({fileName, mimeType, text}) => {
    const base64 = encodeBase64(new TextEncoder().encode(text).buffer);
    await Share.open({
      // With `url` and `filename`, Android appends an extension of its own.
      urls: [`data:${mimeType};base64,${base64}`],
      filenames: [fileName],
      // The library's Android FileProvider does not expose the external cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
