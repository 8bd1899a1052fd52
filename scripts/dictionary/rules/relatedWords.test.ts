import {createSense, createTestLexicon} from '../testFixtures';
import {listAntonyms, listSynonyms} from './relatedWords';

it.each([
  ['tagged in this sense', {tagCount: 5}, {}, {}],
  ['whose main meaning this is', {}, {senseNumber: 4}, {}],
  ['that is familiar', {}, {}, {fast: 10}],
])(
  'lists first the synonym %s',
  (_rule, fastOverrides, fleetOverrides, levels) => {
    const lexicon = createTestLexicon(
      [
        createSense('quick', {synonyms: ['fleet', 'fast']}),
        createSense('fast', fastOverrides),
        createSense('fleet', fleetOverrides),
      ],
      levels,
    );
    expect(listSynonyms(lexicon, 'quick')).toEqual(['fast', 'fleet']);
  },
);

it.each([
  ['an offensive sense', {}, {usageLabel: 'offensive'}],
  ['a name spelled like the word', {}, {spelling: 'Word'}],
  ['an untagged sense of a frequent word', {tagCount: 40}, {}],
  [
    'a noun spelled like a function word',
    {pos: 'other', source: 'function-words'},
    {},
  ],
])('takes no synonym from %s', (_rule, mainOverrides, otherOverrides) => {
  const lexicon = createTestLexicon([
    createSense('word', mainOverrides),
    createSense('word', {
      senseNumber: 2,
      synonyms: ['other'],
      ...otherOverrides,
    }),
    createSense('other'),
  ]);
  expect(listSynonyms(lexicon, 'word')).toEqual([]);
});

it.each([
  ['is offensive', createSense('other', {usageLabel: 'offensive'})],
  ['only respells the headword', createSense('icecream')],
])('omits a synonym that %s', (_rule, synonymSense) => {
  const lexicon = createTestLexicon([
    createSense('ice cream', {synonyms: [synonymSense.headword]}),
    synonymSense,
  ]);
  expect(listSynonyms(lexicon, 'ice cream')).toEqual([]);
});

it('omits an antonym that has no entry', () => {
  const lexicon = createTestLexicon([
    createSense('hot', {antonyms: ['cold', 'unlisted']}),
    createSense('cold'),
  ]);
  expect(listAntonyms(lexicon, 'hot')).toEqual(['cold']);
});
