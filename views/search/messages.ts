import {defineScopedMessages} from '../../helpers/messages';

export const messages = defineScopedMessages('search', {
  fieldLabel: 'Search the dictionary',
  placeholder: 'Type a word',
  emptyTitle: 'Look up any word',
  emptyDescription:
    'The whole dictionary is on your phone, so it works offline.',
  noMatchTitle: 'No matches',
  noMatchDescription:
    'Check the spelling, or type only the first few letters of the word.',
});
