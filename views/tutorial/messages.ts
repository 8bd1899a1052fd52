import {defineScopedMessages} from '../../helpers/messages';

export const messages = defineScopedMessages('tutorial', {
  skip: 'Skip',
  next: 'Next',
  position: 'Step {position, number} of {total, number}',
  aimTitle: 'Aim at the page',
  aimDescription:
    'Frame a few lines of a book, menu or sign. For small print, pinch to zoom.',
  scanTitle: 'Tap Scan',
  scanDescription:
    'Wordloupe reads what is in the frame, with no connection needed. Try it now.',
  chipTitle: 'Tap a word',
  chipDescription:
    'Each word becomes a chip, and the rarer ones stand out. Try the yellow one.',
  starTitle: 'Save a favourite',
  starDescription:
    'Star a word to keep it. {permission, select, requestable {When you tap Done, we’ll ask to use your camera.} other {You’ll find it in Vocabulary, ready to review.}} Pictures never leave your phone.',
});
