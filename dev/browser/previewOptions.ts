import {useSyncExternalStore} from 'react';
import {AD_MODES} from '../FakeAdProvider';
import {BILLING_MODES} from '../FakeBillingProvider';

/** The values of each URL query option. The first value is the default. */
export const OPTION_VALUES = {
  scene: ['book', 'menu', 'sign', 'fox', 'blank', 'picture', 'webcam'],
  permission: ['granted', 'requestable', 'blocked'],
  camera: ['working', 'missing', 'busy'],
  torch: ['available', 'missing'],
  recognition: ['working', 'failing', 'slow'],
  voice: ['available', 'missing'],
  blur: ['ios', 'android'],
  storage: ['working', 'failing-read', 'failing-write'],
  ad: AD_MODES,
  billing: BILLING_MODES,
} as const;

export type OptionName = keyof typeof OPTION_VALUES;
export type OptionValue<Name extends OptionName> =
  (typeof OPTION_VALUES)[Name][number];

// The address bar holds all option state. `parent` is desktop.html, or else this window.
export const getQuery = () => new URLSearchParams(parent.location.search);

export const replaceQuery = (query: URLSearchParams) => {
  parent.history.replaceState(null, '', `${parent.location.pathname}?${query}`);
  window.dispatchEvent(new Event('optionchange'));
};

export const setQueryParameter = (name: string, value: string) => {
  const query = getQuery();
  query.set(name, value);
  replaceQuery(query);
};

export const subscribeToOptions = (listener: () => void) => {
  window.addEventListener('optionchange', listener);
  return () => window.removeEventListener('optionchange', listener);
};

export const getOption = <Name extends OptionName>(
  name: Name,
): OptionValue<Name> => {
  const values: readonly OptionValue<Name>[] = OPTION_VALUES[name];
  const queryValue = getQuery().get(name) ?? values[0];
  const value = values.find(candidate => candidate === queryValue);
  if (value === undefined) {
    throw new Error(
      `Query option ${name} is "${queryValue}"; expected one of ${values.join(', ')}`,
    );
  }
  return value;
};

export const useOption = <Name extends OptionName>(name: Name) =>
  useSyncExternalStore(subscribeToOptions, () => getOption(name));

export const usePictureUrl = () =>
  useSyncExternalStore(subscribeToOptions, () => getQuery().get('picture'));

/** Call at launch: the object URL of a chosen file is revoked when its page unloads. */
export const removeRevokedPictureUrl = () => {
  const query = getQuery();
  if (query.get('picture')?.startsWith('blob:')) {
    query.delete('picture');
    query.delete('scene', 'picture');
    replaceQuery(query);
  }
};
