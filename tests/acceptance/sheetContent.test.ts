import {within} from '@testing-library/react-native';
import {PALETTES} from '../../helpers/colors';
import {getVisibleView} from '../mocks/navigation';
import {launchApp} from './driver/app';
import {lookUpWord} from './driver/scanner';
import {
  getHeadings,
  getTitle,
  pressButton,
  pressElement,
  pressLink,
  queryButton,
  queryLabel,
  queryText,
  typeText,
} from './driver/screen';
import {readStoredVocabulary} from './driver/storage';

const SENTENCE = 'Then Mr. Hale lit the lantern.';
const PAGE_TEXT = `It was late. ${SENTENCE} We left.`;
const SHOW_MORE_PATTERN = /^Show \d+ more$/;

const getShowMoreButtons = () =>
  getVisibleView().getAllByRole('button', {name: SHOW_MORE_PATTERN});

// The name of every other button is capitalized.
const countWordChips = () =>
  getVisibleView().getAllByRole('button', {name: /^[a-z]/}).length;

beforeEach(() => launchApp());

describe('entry', () => {
  it('shows three senses of a part of speech, then the rest on a tap', async () => {
    await lookUpWord('quick');
    expect(queryText('3')).toBeOnTheScreen();
    expect(queryText('4')).toBeNull();

    await pressButton('Show 3 more');
    expect(queryText('6')).toBeOnTheScreen();
  });

  it('shows eight synonyms, then the rest on a tap', async () => {
    await lookUpWord('fox');
    expect(countWordChips()).toBe(8);

    await pressElement(getShowMoreButtons().at(-1));
    expect(countWordChips()).toBeGreaterThan(8);
  });

  it('groups senses by part of speech, before the related words', async () => {
    await lookUpWord('quick');

    expect(getHeadings()).toEqual([
      'quick',
      'adjective',
      'adverb',
      'noun',
      'Synonyms',
      'Antonyms',
    ]);
  });

  it('names the tapped form when it differs from the headword', async () => {
    await lookUpWord('running');

    expect(queryText('from “running”')).toBeOnTheScreen();
  });

  it('links to another entry of the word, with its first definition', async () => {
    await lookUpWord('saw');

    await pressLink(/notice with your eyes/);

    expect(getTitle()).toBe('see');
  });

  it('opens a suggestion for a misread word', async () => {
    await lookUpWord('lantren');

    await pressButton('lantern');

    expect(getTitle()).toBe('lantern');
  });
});

describe('a match by word parts', () => {
  beforeEach(() => lookUpWord('unelected'));

  it('names the parts', () => {
    expect(queryText('Made of un- + elected')).toBeOnTheScreen();
  });

  it('has no star', () => {
    expect(queryButton(/^Star/)).toBeNull();
  });

  it.each(['un-', 'elected'])('links to the entry of "%s"', async part => {
    await pressLink(part);

    expect(getTitle()).toBe(part);
  });
});

describe('sentence', () => {
  it('shows the sentence of the word, which "Mr." does not end', async () => {
    await lookUpWord('lantern', PAGE_TEXT);

    expect(queryText(SENTENCE)).toBeOnTheScreen();
  });

  it('is shown for a match by word parts', async () => {
    await lookUpWord('unelected', 'The board was unelected.');

    expect(queryText('The board was unelected.')).toBeOnTheScreen();
  });

  it('highlights the word', async () => {
    await lookUpWord('lantern', PAGE_TEXT);

    expect(within(queryText(SENTENCE)).getByText('lantern')).toHaveStyle({
      backgroundColor: PALETTES.light.textHighlight,
    });
  });

  it('marks a sentence that the guide cut with an ellipsis', async () => {
    await lookUpWord('lantern', 'It was late. She lit the lantern and then');

    expect(queryText('She lit the lantern and then…')).toBeOnTheScreen();
  });

  it('is absent for a lone word', async () => {
    await lookUpWord('exit', 'EXIT');

    expect(queryText('On the page')).toBeNull();
  });

  it.each([
    ['gave', 'At last she gave up.', 'give up'],
    ['called', 'They called it off.', 'call off'],
    ['cream', 'We ate ice cream.', 'ice cream'],
  ])(
    'leads from "%s" in "%s" to "%s"',
    async (word, sentence, expectedPhrase) => {
      await lookUpWord(word, sentence);

      await pressLink(expectedPhrase);

      expect(getTitle()).toBe(expectedPhrase);
    },
  );
});

describe('note', () => {
  beforeEach(async () => {
    await lookUpWord('lantern', PAGE_TEXT);
    await pressButton('Star lantern');
    await pressButton('Your note');
  });

  it('starts as the scanned sentence', () => {
    expect(queryLabel('Your note')).toHaveDisplayValue(SENTENCE);
  });

  it('counts characters toward the limit of 200', async () => {
    await typeText('Your note', 'Chapter 3');

    expect(queryText('9/200')).toBeOnTheScreen();
    expect(queryLabel('Your note')).toHaveProp('maxLength', 200);
  });

  it('is stored as it is typed', async () => {
    await typeText('Your note', 'Chapter 3');

    expect(readStoredVocabulary()).toMatchObject([
      {headword: 'lantern', note: 'Chapter 3'},
    ]);
  });

  it('is stored as null when it holds only whitespace', async () => {
    await typeText('Your note', ' \n ');

    expect(readStoredVocabulary()).toMatchObject([{note: null}]);
  });
});
