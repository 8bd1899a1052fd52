import {defineScopedMessages} from '../../helpers/messages';

export const messages = defineScopedMessages('word', {
  speak: 'Speak {word}',
  noVoice: 'No English voice is installed.',
  star: 'Star {word}',
  unstar: 'Unstar {word}',
});

export const wordClassMessages = defineScopedMessages('wordClass', {
  noun: 'noun',
  verb: 'verb',
  adjective: 'adjective',
  adverb: 'adverb',
  other: 'other',
  pronoun: 'pronoun',
  determiner: 'determiner',
  preposition: 'preposition',
  conjunction: 'conjunction',
  interjection: 'interjection',
  contraction: 'contraction',
  abbreviation: 'abbreviation',
  prefix: 'prefix',
  suffix: 'suffix',
});

export const usageMessages = defineScopedMessages('usage', {
  offensive: 'offensive',
  archaic: 'archaic',
});
