import {createSense, createTestLexicon} from '../testFixtures';
import {computeFrequency} from './computeFrequency';

it.each([
  ['a function word', {source: 'function-words'}, {word: 10}, 140],
  ['a tagged common word', {tagCount: 15}, {word: 10}, 105],
  ['an untagged common word', {}, {word: 10}, 85],
  ['a supplement word outside SCOWL', {source: 'food'}, {}, 45],
  ['a WordNet word outside SCOWL', {}, {}, 15],
  ['an untagged name', {spelling: 'Word'}, {}, 5],
])('scores %s', (_wordType, overrides, levels, expectedScore) => {
  const lexicon = createTestLexicon([createSense('word', overrides)], levels);
  expect(computeFrequency(lexicon, 'word').score).toBe(expectedScore);
});
