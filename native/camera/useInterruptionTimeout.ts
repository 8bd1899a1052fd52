import {useEffect, useEffectEvent, useState} from 'react';
import type {InterruptionReason} from 'react-native-vision-camera';

// CameraX reports an interruption for each failed attempt while it is still retrying.
const INTERRUPTION_TIMEOUT_MS = 2000;

/** Calls `onTimeout` when the active camera stays interrupted for INTERRUPTION_TIMEOUT_MS. */
export const useInterruptionTimeout = (
  isActive: boolean,
  onTimeout: () => void,
) => {
  const [isInterrupted, setIsInterrupted] = useState(false);
  const reportTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (!isActive || !isInterrupted) {
      return;
    }
    const timer = setTimeout(() => reportTimeout(), INTERRUPTION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isActive, isInterrupted]);

  return {
    startInterruption: (reason: InterruptionReason) =>
      setIsInterrupted(reason !== 'video-device-not-available-in-background'),
    endInterruption: () => setIsInterrupted(false),
  };
};
