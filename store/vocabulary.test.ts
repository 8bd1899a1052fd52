import {createSchedule, createVocabItem} from '../tests/support/storeItems';
import {createItemList} from './itemList';
import {
  addVocabItems,
  clearVocabulary,
  removeVocabItem,
  updateVocabItem,
  vocabularySlice,
} from './vocabulary';

const reduceItems = (items, action) =>
  vocabularySlice.reducer(createItemList(items), action).items;

const fox = createVocabItem('fox', {
  addedAt: '2025-03-01T09:00:00.000Z',
  note: 'sly',
});
const owl = createVocabItem('owl', {addedAt: '2025-03-02T09:00:00.000Z'});
const elk = createVocabItem('elk', {addedAt: '2025-03-03T09:00:00.000Z'});
const review = createSchedule();

it.each([
  [
    'adds the newest word first',
    [owl, fox],
    addVocabItems([elk]),
    [elk, owl, fox],
  ],
  [
    'restores words in date order',
    [elk],
    addVocabItems([fox, owl]),
    [elk, owl, fox],
  ],
  ['removes one word', [owl, fox], removeVocabItem(owl), [fox]],
  ['clears every word', [owl, fox], clearVocabulary(), []],
  [
    'updates one note',
    [owl, fox],
    updateVocabItem({id: owl.id, note: 'wise'}),
    [{...owl, note: 'wise'}, fox],
  ],
  [
    'keeps the note on a review',
    [fox],
    updateVocabItem({id: fox.id, review}),
    [{...fox, review}],
  ],
  [
    'ignores an update of a removed word',
    [fox],
    updateVocabItem({id: owl.id, note: 'wise'}),
    [fox],
  ],
])('%s', (_name, items, action, expectedItems) => {
  expect(reduceItems(items, action)).toEqual(expectedItems);
});

it('keeps the identity of unchanged rows, so that they do not render again', () => {
  const items = reduceItems(
    [owl, fox],
    updateVocabItem({id: owl.id, note: 'wise'}),
  );

  expect(items[1]).toBe(fox);
});
