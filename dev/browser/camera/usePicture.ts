import {useEffect, useState} from 'react';
import {logEvent} from '../eventLog';
import {usePictureUrl} from '../previewOptions';

/** Returns the image that the `picture` query parameter names, or null until one has loaded. */
export const usePicture = () => {
  const pictureUrl = usePictureUrl();
  const [picture, setPicture] = useState<HTMLImageElement | null>(null);

  useEffect(() => {
    if (pictureUrl !== null) {
      const image = new Image();
      image.onload = () => setPicture(image);
      image.onerror = () =>
        logEvent('Couldn’t open the picture. Choose a JPEG or PNG.');
      image.src = pictureUrl;
    }
  }, [pictureUrl]);

  return picture;
};
