import {createTestStore} from '../tests/support/createTestStore';
import {createHistoryItem, createVocabItem} from '../tests/support/storeItems';
import {removeHistoryItem} from './history';
import {selectToastKind, showToast} from './toast';
import {selectCanUndo} from './undo';
import {removeVocabItem} from './vocabulary';

/** Dispatches `actions` 3 s apart, and returns the state `elapsedMs` after the last. */
const getStateAfter = async (actions, elapsedMs) => {
  const store = createTestStore();
  for (const action of actions) {
    await jest.advanceTimersByTimeAsync(3000);
    store.dispatch(action);
  }
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return store.getState();
};

it.each([
  [['noWords'], 3999, 'noWords'],
  [['noWords'], 4000, null],
  [['noWords', 'scanFailed'], 3999, 'scanFailed'],
  [['dataCorrupt'], 60_000, 'dataCorrupt'],
  [['writeFailed', 'dataCorrupt'], 60_000, 'dataCorrupt'],
])(
  'the toasts %j leave, after %i ms, %s',
  async (kinds, elapsedMs, expectedKind) => {
    const state = await getStateAfter(
      kinds.map(kind => showToast(kind)),
      elapsedMs,
    );

    expect(selectToastKind(state)).toBe(expectedKind);
  },
);

const wordRemoval = removeVocabItem(createVocabItem('fox'));
const lookupRemoval = removeHistoryItem(createHistoryItem('owl'));

describe.each([
  ['removing a word', [wordRemoval]],
  ['removing a lookup', [lookupRemoval]],
  ['a second removal', [wordRemoval, lookupRemoval]],
])('after %s', (_name, actions) => {
  it('offers Undo for 5 s', async () => {
    expect(selectCanUndo(await getStateAfter(actions, 4999))).toBe(true);
  });

  it('expires Undo at 5 s', async () => {
    expect(selectCanUndo(await getStateAfter(actions, 5000))).toBe(false);
  });
});
