import {createSense, createTestLexicon} from '../testFixtures';
import {createFoodPhraseRows} from './createFoodPhraseRows';

const createRows = (headwords, topic) =>
  createFoodPhraseRows(
    createTestLexicon(
      headwords.map(headword => createSense(headword, {topic})),
    ),
  );

it.each([
  [
    'maps each word to its phrase',
    ['foie gras'],
    [
      ['foie', 'foie gras'],
      ['gras', 'foie gras'],
    ],
  ],
  [
    'skips a word with an entry',
    ['filet', 'filet mignon'],
    [['mignon', 'filet mignon']],
  ],
  [
    'skips an inflected form',
    ['egg', 'eggs benedict'],
    [['benedict', 'eggs benedict']],
  ],
  ['skips a two-letter word', ['al dente'], [['dente', 'al dente']]],
  [
    'prefers the shortest phrase',
    ['pasta', 'pasta al dente', 'al dente'],
    [['dente', 'al dente']],
  ],
])('%s', (_rule, headwords, expectedRows) => {
  expect(createRows(headwords, 'food')).toEqual(expectedRows);
});

it('skips a phrase that is not a food', () => {
  expect(createRows(['aloe vera'], 'plant')).toEqual([]);
});
