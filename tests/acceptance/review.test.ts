import {tts} from '../mocks/tts';
import {createSchedule, createVocabItem} from '../support/storeItems';
import {launchOnTab, presentAd, startProcess} from './driver/app';
import {advanceTime} from './driver/clock';
import {
  getTitle,
  openTab,
  pressButton,
  queryButton,
  queryText,
  sendEvent,
} from './driver/screen';
import {readStoredHistory, readStoredSlice} from './driver/storage';

const launchOnVocabulary = vocabulary =>
  launchOnTab('Vocabulary', {vocabulary, settings: {lookupsSinceAd: 5}});

const answerCard = async answer => {
  await pressButton('Show meaning');
  await pressButton(answer);
};

it('counts overdue and never reviewed words as due', async () => {
  await launchOnVocabulary([
    createVocabItem('fox'),
    createVocabItem('apple', {
      review: createSchedule({dueAt: '2026-06-09T16:00:00.000Z'}),
    }),
    createVocabItem('quick', {
      review: createSchedule({dueAt: '2026-06-11T16:00:00.000Z'}),
    }),
  ]);

  expect(queryButton('Review 2 words')).toBeOnTheScreen();
});

it('stores each answer before the round ends', async () => {
  await launchOnVocabulary([createVocabItem('fox'), createVocabItem('apple')]);
  await pressButton('Review 2 words');
  await answerCard('Got it');

  await startProcess();
  await openTab('Vocabulary');

  expect(queryButton('Review 1 word')).toBeOnTheScreen();
});

it('takes no answer from a double tap on "Show meaning"', async () => {
  await launchOnVocabulary([createVocabItem('fox'), createVocabItem('apple')]);
  await pressButton('Review 2 words');

  await pressButton('Show meaning');
  await sendEvent(queryButton('Got it'), 'press');

  expect(queryText('1 of 2')).toBeOnTheScreen();
});

it('keeps the next meaning hidden after a double tap on "Got it"', async () => {
  await launchOnVocabulary([createVocabItem('fox'), createVocabItem('apple')]);
  await pressButton('Review 2 words');

  await answerCard('Got it');
  await sendEvent(queryButton('Show meaning'), 'press');

  expect(queryText('Do you remember what it means?')).toBeOnTheScreen();
});

it('ends a round after 20 words, and offers the rest', async () => {
  await launchOnVocabulary(
    Array.from({length: 21}, (_, index) => createVocabItem(`word${index}`)),
  );
  await pressButton('Review 21 words');

  for (let cardIndex = 0; cardIndex < 20; cardIndex++) {
    await answerCard('Got it');
  }
  await pressButton('Keep reviewing');

  expect(queryText('1 of 1')).toBeOnTheScreen();
});

describe('a round of one word', () => {
  const definition = 'light in a transparent protective case';

  beforeEach(async () => {
    await launchOnVocabulary([createVocabItem('lantern', {note: 'Chapter 3'})]);
    await pressButton('Review 1 word');
  });

  it('shows the word and its note', () => {
    expect(getTitle()).toBe('lantern');
    expect(queryText('Chapter 3')).toBeOnTheScreen();
  });

  it('speaks the word', async () => {
    await pressButton('Speak lantern');

    expect(tts.queuedTexts).toEqual(['lantern']);
  });

  it('hides the meaning until a tap on the card', async () => {
    expect(queryText(definition)).toBeNull();

    await sendEvent(queryText('lantern'), 'press');
    expect(queryText(definition)).toBeOnTheScreen();
  });

  it.each([
    ['Got it', 'You knew 1 of 1 word. Next review: Friday, June 12.'],
    ['Again', 'You knew 0 of 1 word. Next review: today at 12:10 PM.'],
  ])(
    'summarizes "%s" with the next due date',
    async (answer, expectedSummary) => {
      await answerCard(answer);

      expect(queryText(expectedSummary)).toBeOnTheScreen();
    },
  );

  it('hides the review button until the word is due again', async () => {
    await answerCard('Again');
    await pressButton('Done');
    expect(queryButton('Review 1 word')).toBeNull();

    await advanceTime(11 * 60_000);
    expect(queryButton('Review 1 word')).toBeOnTheScreen();
  });

  it('does not count as a lookup', async () => {
    await answerCard('Got it');
    await pressButton('Done');

    expect(await readStoredHistory()).toEqual([]);
    expect(readStoredSlice('settings').lookupsSinceAd).toBe(5);
    expect(presentAd).not.toHaveBeenCalled();
  });
});
