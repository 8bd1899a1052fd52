import {
  createHistoryItem,
  createSchedule,
  createVocabItem,
  TRANSACTION,
} from '../../tests/support/storeItems';
import {DEFAULT_SETTINGS} from '../settings';
import {
  parseHistory,
  parsePurchase,
  parseSettings,
  parseVocabulary,
} from './parseSlices';

describe('parseSettings', () => {
  const storedSettings = {...DEFAULT_SETTINGS, tutorialDone: true};

  it.each([
    ['haptics', 'yes', true],
    ['theme', 'sepia', 'system'],
    ['speechRate', 0.4, 1],
    ['speechRate', 1.6, 1],
    ['adsRemoved', undefined, false],
    ['lookupsSinceAd', -1, 0],
    ['lastAdAt', 'never', null],
  ])('resets only %s when it is %p', (name, value, expectedValue) => {
    expect(parseSettings({...storedSettings, [name]: value})).toEqual({
      state: {...storedSettings, [name]: expectedValue},
      isCorrupt: true,
    });
  });

  it('ignores an unknown field', () => {
    expect(parseSettings({...storedSettings, fontSize: 12})).toEqual({
      state: storedSettings,
      isCorrupt: false,
    });
  });
});

it.each([
  {id: 7},
  {word: null},
  {headword: undefined},
  {lookedUpAt: 'yesterday'},
  {source: 'clipboard'},
])('drops a history row with %p', overrides => {
  const validItem = createHistoryItem('fox');

  expect(
    parseHistory({items: [createHistoryItem('owl', overrides), validItem]}),
  ).toEqual({
    state: {items: [validItem]},
    isCorrupt: true,
  });
});

it.each([
  ['that is null', null],
  ['without an id', createVocabItem('owl', {id: undefined})],
  ['without a headword', createVocabItem(null)],
  ['with an invalid date', createVocabItem('owl', {addedAt: ''})],
  ['with a numeric note', createVocabItem('owl', {note: 7})],
  [
    'with an invalid due date',
    createVocabItem('owl', {review: createSchedule({dueAt: 'soon'})}),
  ],
  [
    'with zero stability',
    createVocabItem('owl', {review: createSchedule({stability: 0})}),
  ],
])('drops a vocabulary row %s', (_name, row) => {
  const validItem = createVocabItem('fox');

  expect(parseVocabulary({items: [row, validItem]})).toEqual({
    state: {items: [validItem]},
    isCorrupt: true,
  });
});

describe('parsePurchase', () => {
  it.each([null, {...TRANSACTION, transactionId: '', state: 'pending'}])(
    'accepts the record %j',
    record => {
      expect(parsePurchase({record})).toEqual({
        state: {record},
        isCorrupt: false,
      });
    },
  );

  it.each([{state: 'owned'}, {...TRANSACTION, state: 'gifted'}])(
    'drops the record %j',
    record => {
      expect(parsePurchase({record})).toEqual({
        state: {record: null},
        isCorrupt: true,
      });
    },
  );
});
