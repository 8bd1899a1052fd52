import {useState} from 'react';
import {useTimeout} from './useTimeout';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** True just after mount, while a tap may be the second half of the one that opened the component. */
export const useDoubleTapGuard = (): boolean => {
  const [isGuarded, setIsGuarded] = useState(true);
  useTimeout(isGuarded, DOUBLE_TAP_INTERVAL_MS, () => setIsGuarded(false));
  return isGuarded;
};
