import {defineScopedMessages} from '../../helpers/messages';

export const messages = defineScopedMessages('toast', {
  noWords: 'No words found. Move closer or turn on the light.',
  scanFailed: "Couldn't read that. Try again.",
  speechFailed: 'Couldn’t play the sound. Try again.',
  exportFailed: 'Couldn’t export your words. Try again.',
  purchaseFailed: 'The purchase didn’t go through.',
  purchaseCancelled: 'Purchase cancelled.',
  purchaseRestored: 'Purchase restored. Ads are off.',
  nothingToRestore: 'No purchase to restore on this account.',
  storeUnreachable: 'Couldn’t reach the store. Check your connection.',
  writeFailed:
    'Couldn’t save your latest changes. Free up some space and we’ll try again.',
  dataCorrupt:
    'Some saved data was damaged and couldn’t be opened. A copy is kept on this phone.',
  dismiss: 'OK',
  removed: 'Removed {count, plural, one {“{word}”} other {# words}}',
  undo: 'Undo',
});
