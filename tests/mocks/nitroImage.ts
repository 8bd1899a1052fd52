import {Buffer} from 'node:buffer';
import {printedPage} from './printedPage';

const createInitialState = () => ({
  /** The number of photos and images that were created and not disposed. */
  undisposedCount: 0,
  savedFileCount: 0,
  isEncodingFailing: false,
  /** `{x, y, width, height, isUpright}` of the last crop, in stored pixels. */
  lastCrop: null,
});

export const nitroImage = createInitialState();

beforeEach(() => {
  Object.assign(nitroImage, createInitialState());
});

const saveFile = async () => {
  nitroImage.savedFileCount++;
};

/** As with a Nitro hybrid object, any access after `dispose` throws. */
export const createDisposable = members => {
  nitroImage.undisposedCount++;
  const {proxy, revoke} = Proxy.revocable(
    {
      ...members,
      saveToFileAsync: saveFile,
      saveToTemporaryFileAsync: saveFile,
      dispose: () => {
        nitroImage.undisposedCount--;
        revoke();
      },
    },
    {},
  );
  return proxy;
};

/** With `hasRotationFlag`, `size` is upright but the stored pixels are rotated by 90°. */
export const createImage = (size, hasRotationFlag = false) =>
  createDisposable({
    ...size,

    resizeAsync: async (width, height) => createImage({width, height}),

    cropAsync: async (x, y, endX, endY) => {
      const cropSize = {width: endX - x, height: endY - y};
      if (cropSize.width <= 0 || cropSize.height <= 0) {
        throw new Error('The crop must have a positive width and height');
      }
      if (x < 0 || y < 0 || endX > size.width || endY > size.height) {
        throw new Error('The crop must lie within the image');
      }
      nitroImage.lastCrop = {x, y, ...cropSize, isUpright: !hasRotationFlag};
      return createImage(cropSize);
    },

    toEncodedImageDataAsync: async imageFormat => {
      if (nitroImage.isEncodingFailing) {
        throw new Error('Failed to compress the image');
      }
      printedPage.imageSize = size;
      // The JPEG signature.
      const {buffer} = Uint8Array.of(0xff, 0xd8, 0xff);
      return {...size, buffer, imageFormat};
    },
  });

export const thumbHashToBase64String = buffer =>
  Buffer.from(buffer).toString('base64');
