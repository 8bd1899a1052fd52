import {createTestStore} from '../../tests/support/createTestStore';
import {createSchedule, createVocabItem} from '../../tests/support/storeItems';
import {selectHistoryCount} from '../history';
import {selectSettings, updateSettings} from '../settings';
import {selectToastKind} from '../toast';
import {addVocabItems, selectVocabItem, selectVocabItems} from '../vocabulary';
import {exportVocabulary, recordReviewAnswer, toggleStar} from './vocabulary';

const fox = createVocabItem('fox', {note: 'sly', review: createSchedule()});

let store;

beforeEach(() => {
  store = createTestStore();
  store.dispatch(addVocabItems([fox]));
});

const getItem = headword => selectVocabItem(store.getState(), headword);

describe('toggleStar', () => {
  it('saves a new word with no note or schedule', () => {
    store.dispatch(toggleStar('owl'));

    expect(getItem('owl')).toEqual({
      id: expect.any(String),
      headword: 'owl',
      addedAt: '2025-03-10T12:00:00.000Z',
      note: null,
    });
  });

  it('fills the note with the sentence', () => {
    store.dispatch(
      toggleStar('owl', {text: 'An owl called.', wordSpan: {start: 3, end: 6}}),
    );

    expect(getItem('owl').note).toBe('An owl called.');
  });

  it('cuts a long sentence to 200 characters around the word', () => {
    const text = `${'far '.repeat(100)}owl${' off'.repeat(100)}`;

    store.dispatch(toggleStar('owl', {text, wordSpan: {start: 400, end: 403}}));

    expect(getItem('owl').note).toBe(
      `…${'far '.repeat(24)}owl${' off'.repeat(24)}…`,
    );
  });

  it('removes a saved word', () => {
    store.dispatch(toggleStar('fox'));

    expect(selectVocabItems(store.getState())).toEqual([]);
  });

  it('restores the same item within 5 s of its removal', async () => {
    store.dispatch(toggleStar('fox'));
    await jest.advanceTimersByTimeAsync(4999);

    store.dispatch(
      toggleStar('fox', {text: 'A fox ran.', wordSpan: {start: 2, end: 5}}),
    );

    expect(getItem('fox')).toEqual(fox);
  });

  it('creates a new item once Undo has expired', async () => {
    store.dispatch(toggleStar('fox'));
    await jest.advanceTimersByTimeAsync(5000);

    store.dispatch(toggleStar('fox'));

    expect(getItem('fox')).toMatchObject({
      addedAt: '2025-03-10T12:00:05.000Z',
      note: null,
    });
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with haptics set to %s triggers %i impacts', (haptics, expectedCount) => {
    store.dispatch(updateSettings({haptics}));

    store.dispatch(toggleStar('owl'));

    expect(store.services.haptics.triggerLightImpact).toHaveBeenCalledTimes(
      expectedCount,
    );
  });
});

describe('recordReviewAnswer', () => {
  it('advances the saved schedule', () => {
    store.dispatch(recordReviewAnswer(fox, 'again'));

    expect(getItem('fox').review).toMatchObject({
      dueAt: '2025-03-10T12:10:00.000Z',
      reviewCount: 2,
    });
  });

  it('does not count as a lookup', () => {
    store.dispatch(recordReviewAnswer(fox, 'gotIt'));

    expect(selectHistoryCount(store.getState())).toBe(0);
    expect(selectSettings(store.getState()).lookupsSinceAd).toBe(0);
  });
});

describe('exportVocabulary', () => {
  it('shares a CSV file named after the local date', async () => {
    jest.setSystemTime(new Date(2025, 2, 10, 23, 59));

    await store.dispatch(exportVocabulary());

    expect(store.services.fileSharing.shareTextFile).toHaveBeenCalledWith({
      fileName: 'wordloupe-2025-03-10.csv',
      mimeType: 'text/csv',
      text: expect.stringContaining('\r\nfox,noun,'),
    });
  });

  it('shows a toast when sharing fails', async () => {
    store.services.fileSharing.shareTextFile.mockRejectedValue(
      new Error('Simulated share error'),
    );

    await store.dispatch(exportVocabulary());

    expect(selectToastKind(store.getState())).toBe('exportFailed');
  });
});
