import {defineScopedMessages} from '../../helpers/messages';

export const messages = defineScopedMessages('vocabulary', {
  wordCount: '{count, plural, one {# word} other {# words}}',
  export: 'Export vocabulary',
  searchLabel: 'Search vocabulary',
  searchPlaceholder: 'Search',
  sortLabel: 'Sort order',
  newest: 'Newest',
  alphabetical: 'A–Z',
  review: 'Review {count, plural, one {# word} other {# words}}',
  remove: 'Remove',
  emptyTitle: 'Star a word to start your list.',
  emptyDescription:
    'Saved words stay here with their meanings, ready to hear again.',
  noMatchTitle: 'No matches',
  noMatchDescription: 'None of your words starts with “{query}”.',
  searchDictionary: 'Search the dictionary',
});
