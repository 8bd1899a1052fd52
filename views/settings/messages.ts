import {defineScopedMessages} from '../../helpers/messages';

export const messages = defineScopedMessages('settings', {
  appearanceTitle: 'Look and feel',
  theme: 'Theme',
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  haptics: 'Haptics',
  speechTitle: 'Speech',
  speechRate: 'Speech rate',
  speechSample: 'This is how words will sound.',
  noVoice:
    'To hear words, install an English voice in your phone’s speech settings.',
  adsTitle: 'Ads',
  removeAds: 'Remove Ads',
  loadingPrice: 'Loading price',
  inProgress: 'In progress',
  pending: 'Waiting for approval',
  purchased: 'Purchased',
  unavailable: 'Unavailable',
  restorePurchases: 'Restore Purchases',
  adPrivacy: 'Ad privacy choices',
  wordsTitle: 'Your words',
  wordsFooter:
    'Your words live only on this phone and are not in any cloud backup. To keep a copy, export them from Vocabulary.',
  clearHistory: 'Clear history',
  clearVocabulary: 'Clear vocabulary',
  aboutTitle: 'About',
  replayTutorial: 'Replay tutorial',
  licenses: 'Licences',
  dictionaryVersion: 'Dictionary version',
});
