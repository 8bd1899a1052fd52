import {createSense} from '../testFixtures';
import {countGlosses} from './countGlosses';

const inflectionsByForm = new Map([['ovens', [{form: 'ovens', base: 'oven'}]]]);

it.each([
  [
    'a definition and an example separately',
    [{definition: 'an oven', examples: ['Oven on!']}],
    2,
  ],
  ['a form toward its base', [{definition: 'two ovens'}], 1],
  ['repeats within a gloss once', [{definition: 'an oven among ovens'}], 1],
  [
    'a gloss that synonyms share once',
    [{definition: 'an oven'}, {definition: 'an oven'}],
    1,
  ],
])('counts %s', (_rule, glosses, expectedCount) => {
  const senses = glosses.map(gloss => createSense('kiln', gloss));
  expect(countGlosses(senses, inflectionsByForm).get('oven')).toBe(
    expectedCount,
  );
});
