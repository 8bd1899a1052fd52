import {defineScopedMessages} from '../../helpers/messages';

export const messages = defineScopedMessages('dialog', {
  historyTitle: 'Clear all history?',
  historyDescription:
    'This deletes {count, plural, one {# lookup} other {# lookups}}. Your vocabulary stays as it is.',
  vocabularyTitle: 'Clear your vocabulary?',
  vocabularyDescription:
    'This deletes {count, plural, one {# word with its note} other {# words with their notes}} and review progress. Your history stays as it is.',
});
