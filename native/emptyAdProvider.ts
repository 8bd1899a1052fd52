import type {AdProvider} from '../services/AdProvider';

/** The release has no ad network; an adapter for one replaces this provider. */
export const emptyAdProvider: AdProvider = {
  isLoaded: () => Promise.resolve(false),
  show: () => Promise.reject(new Error('No interstitial is loaded')),
};
