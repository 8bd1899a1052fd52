import {defineScopedMessages} from '../../helpers/messages';

export const messages = defineScopedMessages('adPrivacy', {
  title: 'Ad privacy',
  choiceTitle: 'Your choice',
  personalizedAds: 'Personalised ads',
  choiceFooter:
    'When this is off, Wordloupe asks for ads that are not based on your activity in other apps.',
  privateTitle: 'Never leaves your phone',
  pictures: 'Camera pictures',
  picturesDescription: 'Read in memory, then discarded.',
  lookups: 'Scanned text and lookups',
  lookupsDescription: 'The dictionary and the voice work offline.',
  savedWords: 'History, vocabulary and notes',
  savedWordsDescription: 'Shared only if you export them yourself.',
  collectedTitle: 'An ad network may collect',
  identifiers: 'Your advertising identifier',
  identifiersDescription: 'Also your phone model and IP address.',
  usage: 'How you use ads',
  usageDescription: 'Which ads you saw and tapped.',
  collectedFooter:
    'Your app store handles purchases. Wordloupe never sees your payment details.',
});
