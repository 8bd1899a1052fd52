import {useEffect, useEffectEvent} from 'react';

/** Calls `onTimeout` once `isRunning` has been true for `timeoutMs`. */
export const useTimeout = (
  isRunning: boolean,
  timeoutMs: number,
  onTimeout: () => void,
): void => {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setTimeout(() => handleTimeout(), timeoutMs);
    return () => clearTimeout(timer);
  }, [isRunning, timeoutMs]);
};
