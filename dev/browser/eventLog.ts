import {useSyncExternalStore} from 'react';

const MAX_MESSAGE_COUNT = 3;

let messages: string[] = [];

/** Records an effect that has no visible result, in the panel and in the console. */
export const logEvent = (message: string) => {
  console.info(message);
  messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
  window.dispatchEvent(new Event('logchange'));
};

const subscribeToLog = (listener: () => void) => {
  window.addEventListener('logchange', listener);
  return () => window.removeEventListener('logchange', listener);
};

/** Returns the latest messages, newest first. */
export const useEventLog = () =>
  useSyncExternalStore(subscribeToLog, () => messages);
