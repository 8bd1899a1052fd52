import {Platform} from 'react-native';
import type {CameraPhotoOutput} from 'react-native-vision-camera';
import {computeCropRect} from '../../recognition/computeCropRect';
import type {Rect, Size} from '../../recognition/types';
import type {CapturedImage} from '../../services/Camera';
import {encodeBase64} from '../encodeBase64';

const JPEG_QUALITY = 90;

interface NativeResource {
  dispose(): void;
}

/** Captures one photo and crops it to `guideRect`. No step writes a file. */
export const captureCroppedImage = async (
  photoOutput: CameraPhotoOutput,
  guideRect: Rect,
  viewSize: Size,
): Promise<CapturedImage> => {
  const resources: NativeResource[] = [];
  try {
    const photo = await photoOutput.capturePhoto(
      {enableShutterSound: false, flashMode: 'off'},
      {},
    );
    resources.push(photo);

    let image = await photo.toImageAsync();
    resources.push(image);

    if (Platform.OS === 'ios') {
      // iOS stores rotation as a flag, which cropAsync drops and resizeAsync applies.
      image = await image.resizeAsync(image.width, image.height);
      resources.push(image);
    }

    const {x, y, width, height} = computeCropRect(guideRect, viewSize, {
      width: image.width,
      height: image.height,
    });
    const croppedImage = await image.cropAsync(x, y, x + width, y + height);
    resources.push(croppedImage);

    const jpeg = await croppedImage.toEncodedImageDataAsync(
      'jpg',
      JPEG_QUALITY,
    );
    return {
      jpegBase64: encodeBase64(jpeg.buffer),
      width: jpeg.width,
      height: jpeg.height,
    };
  } finally {
    resources.forEach(resource => resource.dispose());
  }
};
