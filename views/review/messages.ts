import {defineScopedMessages} from '../../helpers/messages';

export const messages = defineScopedMessages('review', {
  progress: '{position, number} of {total, number}',
  prompt: 'Do you remember what it means?',
  reveal: 'Show meaning',
  again: 'Again',
  gotIt: 'Got it',
  summaryTitle: 'Round complete',
  summaryDescription:
    'You knew {knownCount, number} of {total, plural, one {# word} other {# words}}.\n{nextReview}',
  dueNow:
    '{count, plural, one {# more word is} other {# more words are}} due now.',
  dueToday: 'Next review: today at {time}.',
  dueTomorrow: 'Next review: tomorrow.',
  dueLater: 'Next review: {date}.',
  nextRound: 'Keep reviewing',
});
