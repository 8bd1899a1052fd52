import {createSense, createTestLexicon} from '../testFixtures';
import {expandCircularDefinition} from './expandCircularDefinition';

const expandAdverb = ({
  definition = 'in a furtive manner',
  baseOverrides = {},
  otherSenses = [],
  levels = {},
}) => {
  const baseSense = createSense('furtive', {
    pos: 'adjective',
    definition: 'sly',
    ...baseOverrides,
  });
  const sense = createSense('furtively', {
    pos: 'adverb',
    definition,
    baseSenses: [baseSense],
  });
  return expandCircularDefinition(
    createTestLexicon([...otherSenses, baseSense, sense], levels),
    sense,
  );
};

it.each([
  [
    'the linked sense',
    {
      otherSenses: [
        createSense('furtive', {pos: 'adjective', definition: 'stolen'}),
      ],
    },
    'in a furtive manner (furtive: sly)',
  ],
  [
    'the first clause, without remarks',
    {baseOverrides: {definition: '(of a look) sly; shifty'}},
    'in a furtive manner (furtive: sly)',
  ],
  [
    'a literary sense when the base has one',
    {
      otherSenses: [
        createSense('furtive', {
          pos: 'adjective',
          source: 'literary',
          definition: 'secretive',
        }),
      ],
    },
    'in a furtive manner (furtive: secretive)',
  ],
])('appends %s', (_rule, options, expectedDefinition) => {
  expect(expandAdverb(options)).toBe(expectedDefinition);
});

it.each([
  ['has level 10', {levels: {furtive: 10}}],
  ['has 8 tags', {baseOverrides: {tagCount: 8}}],
  ['is offensive', {baseOverrides: {usageLabel: 'offensive'}}],
  ['is circular too', {baseOverrides: {definition: 'done furtively'}}],
])('appends nothing when the base %s', (_rule, options) => {
  expect(expandAdverb(options)).toBe('in a furtive manner');
});

it.each([
  'in a furtive manner; secretly',
  'in a furtive manner that avoids all notice',
  'in secret',
])('keeps the self-contained definition "%s"', definition => {
  expect(expandAdverb({definition})).toBe(definition);
});
