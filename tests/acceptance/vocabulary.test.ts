import {fireEvent} from '@testing-library/react-native';
import {shareSheet} from '../mocks/share';
import {tts} from '../mocks/tts';
import {createVocabItem} from '../support/storeItems';
import {launchOnTab} from './driver/app';
import {
  getRowTexts,
  getRowWords,
  runAccessibilityAction,
  swipeRow,
} from './driver/list';
import {lookUpWord} from './driver/scanner';
import {
  getToasts,
  openTab,
  pressButton,
  queryButton,
  queryText,
  selectSegment,
  sendNativeEvent,
  typeText,
} from './driver/screen';
import {closeSheet} from './driver/sheet';
import {readStoredHistory, readStoredVocabulary} from './driver/storage';

const launchOnVocabulary = vocabulary =>
  launchOnTab('Vocabulary', {vocabulary});

it('shows the empty state', async () => {
  await launchOnVocabulary([]);

  expect(queryText('Star a word to start your list.')).toBeOnTheScreen();
});

it('shows a saved headword that the dictionary lacks', async () => {
  await launchOnVocabulary([createVocabItem('zzqx')]);

  expect(getRowTexts()).toEqual([['zzqx', 'No entry']]);
});

it('removes a saved headword that the dictionary lacks', async () => {
  await launchOnVocabulary([createVocabItem('zzqx')]);

  await swipeRow('zzqx');
  expect(readStoredVocabulary()).toEqual([]);
});

it.each([
  ['has no match', 'zzqx'],
  ['matches only by its parts', 'unelected'],
])('shows the note of a saved headword that %s', async (_name, headword) => {
  await launchOnVocabulary([createVocabItem(headword, {note: 'Chapter 3'})]);

  await pressButton(headword);

  expect(queryText('Chapter 3')).toBeOnTheScreen();
});

describe('with saved words', () => {
  beforeEach(() =>
    launchOnVocabulary(
      ['quick', 'cafe', 'lantern'].map(word => createVocabItem(word)),
    ),
  );

  it('shows the first definition, and one example when the entry has one', () => {
    expect(getRowTexts()).toEqual([
      [
        'quick',
        'adjective',
        'accomplished rapidly and without delay',
        '“was quick to make friends”',
      ],
      ['cafe', 'noun', 'a small restaurant where drinks and snacks are sold'],
      ['lantern', 'noun', 'light in a transparent protective case'],
    ]);
  });

  it('lists a newly starred word first', async () => {
    await openTab('Scanner');
    await lookUpWord('fox');
    await pressButton('Star fox');
    await closeSheet();

    await openTab('Vocabulary');

    expect(getRowWords()).toEqual(['fox', 'quick', 'cafe', 'lantern']);
  });

  it('sorts from A to Z', async () => {
    await selectSegment('A–Z');

    expect(getRowWords()).toEqual(['cafe', 'lantern', 'quick']);
  });

  it('speaks the word of a row', async () => {
    await pressButton('Speak lantern');

    expect(tts.queuedTexts).toEqual(['lantern']);
  });

  it('opens the starred entry, with the source "vocabulary"', async () => {
    await pressButton('lantern');

    expect(queryButton('Unstar lantern')).toBeSelected();
    expect(await readStoredHistory()).toMatchObject([
      {word: 'lantern', source: 'vocabulary'},
    ]);
  });

  it('removes a row by its accessibility action', async () => {
    await runAccessibilityAction('cafe', 'Remove');

    expect(getRowWords()).toEqual(['quick', 'lantern']);
  });

  it('searches without regard to case, accents and surrounding spaces', async () => {
    await typeText('Search vocabulary', ' CAFÉ ');

    expect(getRowWords()).toEqual(['cafe']);
  });

  it('keeps the review button for a query of only spaces', async () => {
    await typeText('Search vocabulary', ' ');

    expect(queryButton('Review 3 words')).toBeOnTheScreen();
  });

  it('offers the dictionary when no word starts with the query', async () => {
    await typeText('Search vocabulary', 'tern');
    expect(
      queryText('None of your words starts with “tern”.'),
    ).toBeOnTheScreen();

    await pressButton('Search the dictionary');
    expect(getRowWords()[0]).toBe('tern');
  });
});

describe('export', () => {
  beforeEach(() =>
    launchOnVocabulary([createVocabItem('lantern', {note: '=café, at night'})]),
  );

  it('shares a UTF-8 CSV in which a formula stays text', async () => {
    await pressButton('Export vocabulary');

    expect(shareSheet.files).toEqual([
      {
        fileName: 'wordloupe-2026-06-10.csv',
        mimeType: 'text/csv',
        text:
          '\ufeff#word,part of speech,definition,example,note,date added\r\n' +
          'lantern,noun,light in a transparent protective case,,"\'=café, at night",2025-03-01',
      },
    ]);
  });

  it('opens one share sheet on a double tap', async () => {
    await sendNativeEvent(() => {
      fireEvent.press(queryButton('Export vocabulary'));
      fireEvent.press(queryButton('Export vocabulary'));
    });

    expect(shareSheet.files).toHaveLength(1);
  });

  it.each([
    ['cancelled', []],
    ['failed', ['Couldn’t export your words. Try again.']],
  ])('ends a %s export with the toasts %j', async (outcome, expectedToasts) => {
    shareSheet.outcome = outcome;

    await pressButton('Export vocabulary');

    expect(getToasts()).toEqual(expectedToasts);
  });
});
