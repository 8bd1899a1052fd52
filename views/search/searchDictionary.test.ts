import {loadDictionary} from '../../dictionary/loadDictionary';
import {searchDictionary} from './searchDictionary';

const dictionary = loadDictionary();

it('returns the words that start with the query', () => {
  expect(searchDictionary('tacitur', dictionary)).toEqual({
    words: ['taciturn', 'taciturnity', 'taciturnly'],
    isSuggestion: false,
  });
});

it('returns suggestions when no word starts with the query', () => {
  expect(searchDictionary('lantren', dictionary)).toEqual({
    words: expect.arrayContaining(['lantern']),
    isSuggestion: true,
  });
});

it('returns no words when no spelling is near', () => {
  expect(searchDictionary('zzqx', dictionary).words).toEqual([]);
});
