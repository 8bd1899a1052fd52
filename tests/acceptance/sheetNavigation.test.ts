import {fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {backButton} from '../mocks/backHandler';
import {tts} from '../mocks/tts';
import {describeOnPlatform} from '../setup/describeOnPlatform';
import {launchApp} from './driver/app';
import {getChipWords, lookUpWord, scanText} from './driver/scanner';
import {
  getTitle,
  performGesture,
  pressButton,
  pressElement,
  queryButton,
  queryText,
  sendEvent,
  sendNativeEvent,
} from './driver/screen';
import {closeSheet, countOpenSheets, waitForSheetExit} from './driver/sheet';
import {readStoredHistory} from './driver/storage';

const dragSheet = translationY =>
  performGesture('drag-sheet', [
    {state: State.END, translationY, velocityY: 0},
  ]);

const pressBackdrop = () => pressElement(screen.getByTestId('sheet-backdrop'));

it('opens one sheet on a double tap of a chip', async () => {
  await launchApp();
  await scanText('fox');
  const chip = queryButton('fox');

  await sendEvent(chip, 'press');
  await sendEvent(chip, 'press');

  expect(countOpenSheets()).toBe(1);
  expect(queryButton('Back')).toBeNull();
});

it('stays open when the second tap of a double tap hits the backdrop', async () => {
  await launchApp();
  await lookUpWord('fox');

  await sendEvent(screen.getByTestId('sheet-backdrop'), 'press');
  await waitForSheetExit();

  expect(countOpenSheets()).toBe(1);
});

describe('an open sheet', () => {
  beforeEach(async () => {
    await launchApp();
    await lookUpWord('quick', 'quick fox');
  });

  it.each([
    ['the close button', () => pressButton('Close')],
    ['the backdrop', pressBackdrop],
    ['a long drag', () => dragSheet(400)],
  ])('closes to the same chips by %s', async (_name, requestClose) => {
    await requestClose();
    await waitForSheetExit();

    expect(getChipWords()).toEqual(['quick', 'fox']);
  });

  it('stays open after a short drag', async () => {
    await dragSheet(40);
    await waitForSheetExit();

    expect(countOpenSheets()).toBe(1);
  });

  it.each([
    ['synonym', 'speedy'],
    ['antonym', 'slow'],
  ])('looks up the %s "%s" in the same sheet', async (_relation, word) => {
    await pressButton(word);

    expect(getTitle()).toBe(word);
    expect(countOpenSheets()).toBe(1);
  });

  it('returns to the previous word by the back arrow', async () => {
    await pressButton('speedy');

    await pressButton('Back');

    expect(getTitle()).toBe('quick');
    expect(queryButton('Back')).toBeNull();
  });

  it('keeps the senses of the previous word expanded', async () => {
    const queryShowMoreButtons = () =>
      screen.queryAllByRole('button', {name: /^Show \d+ more/});
    for (const button of queryShowMoreButtons()) {
      await pressElement(button);
    }

    await pressButton('speedy');
    await pressButton('Back');

    expect(queryShowMoreButtons()).toEqual([]);
  });

  it('records a related lookup, and nothing for the back arrow', async () => {
    await pressButton('speedy');
    await pressButton('Back');

    expect(await readStoredHistory()).toMatchObject([
      {word: 'speedy', source: 'related'},
      {word: 'quick', source: 'scan'},
    ]);
  });

  describeOnPlatform('android', () => {
    it('steps back, then closes, on the back button', async () => {
      await pressButton('speedy');

      await sendNativeEvent(backButton.press);
      expect(getTitle()).toBe('quick');

      await sendNativeEvent(backButton.press);
      await waitForSheetExit();
      expect(countOpenSheets()).toBe(0);
    });

    it('closes on the back button while a toast shows', async () => {
      await pressButton('Star quick');
      await pressButton('Unstar quick');

      await sendNativeEvent(backButton.press);
      await waitForSheetExit();

      expect(countOpenSheets()).toBe(0);
    });
  });
});

describe('speech', () => {
  beforeEach(async () => {
    await launchApp();
    await lookUpWord('foxes');
  });

  it('says the headword', async () => {
    await pressButton('Speak fox');

    expect(tts.utterances).toEqual([{text: 'fox', speed: 1}]);
  });

  it('stops when the sheet closes', async () => {
    await pressButton('Speak fox');

    await closeSheet();

    expect(tts.queuedTexts).toEqual([]);
  });

  it('never starts when the sheet closes first', async () => {
    await sendNativeEvent(() => {
      fireEvent.press(queryButton('Speak fox'));
      fireEvent.press(queryButton('Close'));
    });

    expect(tts.utterances).toEqual([]);
  });
});

it('shows a tooltip on the disabled speaker when no voice is installed', async () => {
  tts.voices = [];
  await launchApp();
  await lookUpWord('fox');

  await pressButton('Speak fox');

  expect(queryButton('Speak fox')).toBeDisabled();
  expect(queryText('No English voice is installed.')).toBeOnTheScreen();
});
