import {createSense, createTestLexicon} from '../testFixtures';
import {computeFrequency} from './computeFrequency';

it.each([
  ['level 35 and one tag', {tagCount: 1}, {edict: 35, edicts: 35}, true],
  ['no level', {}, {}, true],
  ['two tags', {tagCount: 2}, {edict: 35, edicts: 35}, false],
  ['a common form', {}, {edict: 35, edicts: 20}, false],
  ['a common base', {}, {edict: 20, edicts: 35}, false],
  ['only a proper name', {spelling: 'Edict'}, {}, false],
  ['a modern sense', {source: 'modern'}, {}, false],
])(
  'decides isRare for a word with %s',
  (_rule, overrides, levels, expectedIsRare) => {
    const lexicon = createTestLexicon(
      [createSense('edict', overrides)],
      levels,
    );
    expect(computeFrequency(lexicon, 'edicts').isRare).toBe(expectedIsRare);
  },
);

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
