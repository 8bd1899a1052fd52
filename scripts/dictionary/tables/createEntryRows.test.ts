import {createEntryRows} from './createEntryRows';

const createEntry = definitions => ({
  headword: 'word',
  pronunciations: [],
  senses: definitions.map(definition => ({
    pos: 'noun',
    definition,
    examples: [],
  })),
  synonyms: [],
  antonyms: [],
});

it.each([
  [
    'stores a shared definition once',
    [['a seat'], ['a seat']],
    [['0000', 'a seat']],
  ],
  [
    'numbers the definitions of the longest entry first',
    [['a seat'], ['a shore', 'a lender']],
    [
      ['0000', 'a shore'],
      ['0001', 'a lender'],
      ['0002', 'a seat'],
    ],
  ],
])('%s', (_rule, definitionLists, expectedRows) => {
  expect(
    createEntryRows(definitionLists.map(createEntry)).definitionRows,
  ).toEqual(expectedRows);
});
