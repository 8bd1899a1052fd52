import {loadDictionary} from '../../dictionary/loadDictionary';
import {normalizeQuery} from './normalizeQuery';

const dictionary = loadDictionary();

it.each([
  [' Laconic ', 'laconic'],
  ['“laconic,”', 'laconic'],
  ['A.M.', 'a.m.'],
  ['o’clock', "o'clock"],
  ['…', ''],
])('normalizes %j to %j', (query, expectedWord) => {
  expect(normalizeQuery(query, dictionary)).toBe(expectedWord);
});
