import {defineScopedMessages} from '../../helpers/messages';

export const messages = defineScopedMessages('licenses', {
  title: 'Licences',
  dictionary: 'Dictionary',
  fonts: 'Fonts',
  libraries: 'Libraries',
});
