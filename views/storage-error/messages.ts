import {defineScopedMessages} from '../../helpers/messages';

export const messages = defineScopedMessages('storageError', {
  title: 'Couldn’t open your words',
  description:
    'Nothing has been changed or deleted. If this keeps happening, free up some space or restart your phone.',
});
