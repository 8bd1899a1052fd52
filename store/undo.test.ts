import {createHistoryItem, createVocabItem} from '../tests/support/storeItems';
import {clearHistory, removeHistoryItem, restoreHistoryItems} from './history';
import {expireUndo, undoSlice} from './undo';
import {addVocabItems, clearVocabulary, removeVocabItem} from './vocabulary';

const foxLookup = createHistoryItem('fox');
const owlLookup = createHistoryItem('owl');
const fox = createVocabItem('fox');
const owl = createVocabItem('owl');

it.each([
  [
    'a second word joins the offer',
    removeVocabItem(owl),
    [foxLookup],
    [fox, owl],
  ],
  [
    'a second lookup joins the offer',
    removeHistoryItem(owlLookup),
    [foxLookup, owlLookup],
    [fox],
  ],
  [
    'a word removed twice is offered once',
    removeVocabItem(fox),
    [foxLookup],
    [fox],
  ],
  [
    'a lookup removed twice is offered once',
    removeHistoryItem(foxLookup),
    [foxLookup],
    [fox],
  ],
  ['a restored word leaves the offer', addVocabItems([fox]), [foxLookup], []],
  [
    'a restored lookup leaves the offer',
    restoreHistoryItems([foxLookup]),
    [],
    [fox],
  ],
  [
    'starring another word keeps the offer',
    addVocabItems([owl]),
    [foxLookup],
    [fox],
  ],
  [
    'clearing the vocabulary cancels only its Undo',
    clearVocabulary(),
    [foxLookup],
    [],
  ],
  ['clearing the history cancels only its Undo', clearHistory(), [], [fox]],
  ['expiry cancels both', expireUndo(), [], []],
])('%s', (_name, action, historyItems, vocabItems) => {
  const state = {historyItems: [foxLookup], vocabItems: [fox]};

  expect(undoSlice.reducer(state, action)).toEqual({historyItems, vocabItems});
});
