import {defineScopedMessages} from '../../helpers/messages';

export const messages = defineScopedMessages('camera', {
  scan: 'Scan',
  zoom: 'Zoom {factor}',
  rareWord: '{word}, rare word',
  wordCount: '{count, plural, one {# word} other {# words}} found',
});
