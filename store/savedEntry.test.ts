import {loadDictionary} from '../dictionary/loadDictionary';
import {createVocabItem} from '../tests/support/storeItems';
import {findSavedEntry, findSavedSense} from './savedEntry';

const dictionary = loadDictionary();

it('finds the entry of a saved headword', () => {
  expect(findSavedEntry(createVocabItem('fox'), dictionary).headword).toBe(
    'fox',
  );
});

it('finds the first sense of a saved headword', () => {
  expect(
    findSavedSense(createVocabItem('fox'), dictionary).definition,
  ).toContain('carnivorous mammal');
});

it.each([
  ['has no match', 'zzqx'],
  ['matches only by its parts', 'fox-owl'],
])('finds nothing for a headword that %s', (_name, headword) => {
  const item = createVocabItem(headword);

  expect(findSavedEntry(item, dictionary)).toBeNull();
  expect(findSavedSense(item, dictionary)).toBeNull();
});
