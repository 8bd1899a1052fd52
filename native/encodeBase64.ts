import {thumbHashToBase64String} from 'react-native-nitro-image';

// Despite its name, this is a plain native base64 encoder on both platforms.
export const encodeBase64 = (buffer: ArrayBuffer): string =>
  thumbHashToBase64String(buffer);
