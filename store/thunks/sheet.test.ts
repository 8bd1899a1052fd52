import {
  createTestStore,
  resolveAfter,
} from '../../tests/support/createTestStore';
import {selectHistoryCount, selectHistoryItems} from '../history';
import {selectModals} from '../navigation';
import {selectSettings, updateSettings} from '../settings';
import {openSearch} from './navigation';
import {closeSheet, lookUpInSheet, openSheet} from './sheet';

let store;

beforeEach(() => {
  store = createTestStore();
});

describe('a lookup', () => {
  it.each([
    ['Fox', 'fox', 'fox'],
    [' GEESE ', 'geese', 'goose'],
    ['zzqx', 'zzqx', null],
  ])(
    'of %j records the word %s with the headword %s',
    (text, word, headword) => {
      store.dispatch(openSheet(text, 'search'));

      expect(selectHistoryItems(store.getState())).toEqual([
        {
          id: expect.any(String),
          word,
          headword,
          lookedUpAt: '2025-03-10T12:00:00.000Z',
          source: 'search',
        },
      ]);
    },
  );

  it('ignores case in the 60 s rule', () => {
    store.dispatch(openSheet('Fox', 'scan'));
    store.dispatch(lookUpInSheet('FOX', 'related'));

    expect(selectHistoryCount(store.getState())).toBe(1);
  });

  it('counts a repeat toward the next ad', () => {
    store.dispatch(openSheet('fox', 'scan'));
    store.dispatch(lookUpInSheet('fox', 'related'));

    expect(selectSettings(store.getState()).lookupsSinceAd).toBe(2);
  });

  it('runs once on a double tap', () => {
    store.dispatch(openSheet('fox', 'scan'));
    store.dispatch(openSheet('fox', 'scan'));

    expect(store.services.navigator.showModal).toHaveBeenCalledTimes(1);
    expect(selectSettings(store.getState()).lookupsSinceAd).toBe(1);
  });
});

describe('closeSheet', () => {
  beforeEach(() => {
    store.dispatch(updateSettings({lookupsSinceAd: 5}));
    store.dispatch(openSheet('fox', 'scan'));
  });

  it('stops speech before the exit animation', () => {
    store.dispatch(closeSheet());

    expect(store.services.speech.stopSpeaking).toHaveBeenCalledTimes(1);
  });

  it.each([
    [199, ['Definition']],
    [200, []],
  ])('after %i ms leaves the modals %j', async (elapsedMs, expectedModals) => {
    store.dispatch(closeSheet());
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(selectModals(store.getState())).toEqual(expectedModals);
  });

  it('shows one ad when it is called twice', async () => {
    store.dispatch(closeSheet());
    store.dispatch(closeSheet());
    await jest.runAllTimersAsync();

    expect(store.services.adProvider.show).toHaveBeenCalledTimes(1);
  });

  it('shows no ad until the native dismissal has ended', async () => {
    store.services.navigator.dismissModal.mockImplementation(
      resolveAfter(1000),
    );

    store.dispatch(closeSheet());
    await jest.advanceTimersByTimeAsync(1199);

    expect(store.services.adProvider.show).not.toHaveBeenCalled();
  });

  it('runs nextThunk instead of showing an ad', async () => {
    store.dispatch(closeSheet(openSearch('fox')));
    await jest.runAllTimersAsync();

    expect(selectModals(store.getState())).toEqual(['Search']);
    expect(store.services.adProvider.show).not.toHaveBeenCalled();
  });

  it('leaves no state for the next sheet', async () => {
    store.dispatch(closeSheet());
    await jest.runAllTimersAsync();

    store.dispatch(openSheet('owl', 'scan'));

    expect(store.getState().sheet).toEqual({
      pages: [{word: 'owl', sentence: null}],
      isClosing: false,
    });
  });
});
