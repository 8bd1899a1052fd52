import {useEffect, useState} from 'react';
import {useIsViewVisible} from './visibility';

const UPDATE_INTERVAL_MS = 30_000;

/** Updates when the view becomes visible, and periodically while it stays so. */
export const useCurrentTime = (): Date => {
  const isVisible = useIsViewVisible();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const updateTime = () => setNow(new Date());
    updateTime();
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isVisible]);

  return now;
};
