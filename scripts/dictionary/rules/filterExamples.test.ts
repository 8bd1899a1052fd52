import {filterExamples} from './filterExamples';

const inflectionsByForm = new Map([['gave', [{form: 'gave', base: 'give'}]]]);

it.each([
  ['give', 'Give me the key'],
  ['give', 'she gave a talk'],
  ['give up', 'he gave it up'],
])('keeps for %s the example "%s"', (headword, example) => {
  expect(filterExamples([example], headword, inflectionsByForm)).toEqual([
    example,
  ]);
});

it.each([
  ['give', 'hand me the key'],
  ['give', 'forgive me'],
  ['give up', 'she gave a talk'],
])('drops for %s the example "%s"', (headword, example) => {
  expect(filterExamples([example], headword, inflectionsByForm)).toEqual([]);
});
