import {createSense, createTestLexicon} from '../testFixtures';
import {isRareWord} from './rareWords';

const createExamples = count =>
  Array.from({length: count}, (_, index) => `${index} edicts`);

it.each([
  ['level 35 and one tag', {tagCount: 1}, {edict: 35, edicts: 35}, true],
  ['no level', {}, {}, true],
  ['two tags', {tagCount: 2}, {edict: 35, edicts: 35}, false],
  [
    'two tags and a literary sense',
    {tagCount: 2, source: 'literary'},
    {edict: 35},
    true,
  ],
  ['a common form', {}, {edict: 35, edicts: 20}, false],
  ['a common base', {}, {edict: 20, edicts: 35}, false],
  ['only a proper name', {spelling: 'Edict'}, {}, false],
  ['a modern sense', {source: 'modern'}, {}, false],
  ['level 35 and a food sense', {topic: 'food'}, {edict: 35}, false],
  ['level 40 and a food sense', {topic: 'food'}, {edict: 40}, true],
  [
    'level 35 and 15 glosses',
    {examples: createExamples(15)},
    {edict: 35},
    true,
  ],
  [
    'level 35 and 16 glosses',
    {examples: createExamples(16)},
    {edict: 35},
    false,
  ],
])('classifies a word with %s', (_rule, overrides, levels, expectedIsRare) => {
  const lexicon = createTestLexicon([createSense('edict', overrides)], levels);
  expect(isRareWord(lexicon, 'edicts')).toBe(expectedIsRare);
});

it('exempts the forms of a listed everyday word', () => {
  const lexicon = createTestLexicon(
    [createSense('blog')],
    {},
    {everydayWords: ['blog']},
  );
  expect(isRareWord(lexicon, 'blogs')).toBe(false);
});
