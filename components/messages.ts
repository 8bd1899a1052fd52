import {defineScopedMessages} from '../helpers/messages';

export const commonMessages = defineScopedMessages('common', {
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  tryAgain: 'Try again',
  noEntry: 'No entry',
  didYouMean: 'Did you mean',
  clearText: 'Clear text',
  scanWord: 'Scan a word',
  clearAll: 'Clear all',
});

export const tabMessages = defineScopedMessages('tab', {
  Scanner: 'Scanner',
  Vocabulary: 'Vocabulary',
  History: 'History',
  Settings: 'Settings',
});
