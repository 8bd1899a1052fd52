import {getQuery} from './previewOptions';

const FRAME_INSETS = {top: 47, bottom: 34};

/** Sets the CSS variables that size the safe area and the system bars in phone.css. */
export const applySafeAreaInsets = () => {
  const isFramed = window !== parent;
  for (const [edge, frameInset] of Object.entries(FRAME_INSETS)) {
    const inset =
      getQuery().get(`inset-${edge}`) ?? (isFramed ? frameInset : 0);
    document.body.style.setProperty(`--inset-${edge}`, `${inset}px`);
  }
};
