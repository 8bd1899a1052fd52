import {createSense, createTestLexicon} from '../testFixtures';
import {createWordRecords} from './createWordRecords';

const records = createWordRecords(
  createTestLexicon(
    [
      createSense('house'),
      createSense('house', {pos: 'verb'}),
      createSense('goose'),
      createSense('London', {isInstance: true}),
      createSense('slur', {usageLabel: 'offensive'}),
    ],
    {houses: 10, slurs: 35},
    {irregularForms: [{form: 'geese', base: 'goose', pos: 'noun'}]},
  ),
);
const findRecord = word => records.find(record => record.word === word);

it.each([
  ['house', ['noun', 'verb']],
  ['houses', ['noun', 'verb']],
  ['housed', ['verb']],
  ['london', []],
])('gives %s the parts of speech %j', (word, expectedPartsOfSpeech) => {
  expect(findRecord(word).partsOfSpeech).toEqual(expectedPartsOfSpeech);
});

it.each([
  ['a headword', 'house', false],
  ['a form that SCOWL lists', 'houses', false],
  ['an irregular form', 'geese', false],
  ['an unattested form', 'gooses', true],
  ['an offensive word', 'slur', true],
  ['a form of an offensive word', 'slurs', true],
])('gives %s (%s) isHidden %s', (_wordType, word, expectedIsHidden) => {
  expect(findRecord(word).isHidden).toBe(expectedIsHidden);
});
