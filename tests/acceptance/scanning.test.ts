import {ScrollView} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {computeGuideRect} from '../../views/scanner/computeGuideRect';
import {appState} from '../mocks/appState';
import {asyncStorage} from '../mocks/asyncStorage';
import {nitroImage} from '../mocks/nitroImage';
import {printedPage} from '../mocks/printedPage';
import {camera} from '../mocks/visionCamera';
import {WINDOW_SIZE} from '../mocks/windowSize';
import {launchApp} from './driver/app';
import {advanceTime} from './driver/clock';
import {getChipWords, scanText} from './driver/scanner';
import {
  getToasts,
  openTab,
  performGesture,
  pressButton,
  queryButton,
  queryText,
  sendEvent,
  sendNativeEvent,
} from './driver/screen';

const IDLE_HINT = 'Aim at a few lines, then tap Scan';
const FAILURE_TOAST = "Couldn't read that. Try again.";
const DENSE_PAGE = `the apple bridge candle desert engine forest
garden harbor island jacket kettle ladder meadow
needle orchard pebble quarry river saddle temple
umbrella valley window yard zebra anchor basket
castle donkey eagle feather goat hammer insect
jungle kitten lemon mirror napkin ocean pencil`;

const tapPreview = point =>
  performGesture('tap-to-scan', [{state: State.ACTIVE, ...point}]);

const tapPrintedWord = word => {
  const guideRect = computeGuideRect(WINDOW_SIZE);
  const {x, y} = printedPage.getWordCenter(word);
  return tapPreview({
    x: guideRect.x + x * guideRect.width,
    y: guideRect.y + y * guideRect.height,
  });
};

/** Lays out the chip named `name` with its center at x = 1000, and returns the strip's offset. */
const measureScrollOffset = async name => {
  await sendEvent(queryButton(name), 'layout', {
    nativeEvent: {layout: {x: 950, width: 100}},
  });
  return ScrollView.prototype.scrollTo.mock.lastCall[0].x;
};

beforeEach(() => launchApp());

describe('states', () => {
  it('captures nothing while idle', async () => {
    await advanceTime(5000);

    expect(queryText(IDLE_HINT)).toBeOnTheScreen();
    expect(camera.captureCount).toBe(0);
  });

  it('shows a toast when the page has no words', async () => {
    await scanText('1984');

    expect(getToasts()).toEqual([
      'No words found. Move closer or turn on the light.',
    ]);
  });

  it.each([
    ['capture', () => (camera.isCaptureFailing = true)],
    ['recognition', () => (printedPage.isFailing = true)],
  ])(
    'reports a failed %s, then returns to idle',
    async (_step, causeFailure) => {
      causeFailure();

      await pressButton('Scan');
      expect(getToasts()).toEqual([FAILURE_TOAST]);

      await advanceTime(4000);
      expect(queryText(IDLE_HINT)).toBeOnTheScreen();
    },
  );

  it('keeps no image, file or text of a scan', async () => {
    const storedValues = new Map(asyncStorage.values);

    await scanText('brown fox');
    await sendNativeEvent(appState.enterBackground);

    expect(getChipWords()).toEqual(['brown', 'fox']);
    expect(nitroImage).toMatchObject({savedFileCount: 0, undisposedCount: 0});
    expect(asyncStorage.values).toEqual(storedValues);
  });
});

describe('during a scan', () => {
  beforeEach(async () => {
    await scanText('old chips');
    printedPage.delayMs = 1000;
    await scanText('fox');
  });

  it('clears the old chips and disables Scan', () => {
    expect(getChipWords()).toEqual([]);
    expect(queryButton('Scan')).toBeBusy();
    expect(queryButton('Scan')).toBeDisabled();
  });

  it('ignores a tap on the preview', async () => {
    await tapPrintedWord('fox');

    expect(camera.captureCount).toBe(2);
  });

  it('discards the result after a tab change', async () => {
    await openTab('History');
    await openTab('Scanner');
    await advanceTime(1000);

    expect(queryText(IDLE_HINT)).toBeOnTheScreen();
  });

  it('discards the result after backgrounding', async () => {
    await sendNativeEvent(appState.enterBackground);
    await sendNativeEvent(appState.enterForeground);
    await advanceTime(1000);

    expect(queryText(IDLE_HINT)).toBeOnTheScreen();
  });
});

it('fails a scan after 10 s and discards its late result', async () => {
  printedPage.delayMs = 11_000;
  await scanText('fox');

  await advanceTime(11_000);

  expect(getToasts()).toEqual([FAILURE_TOAST]);
  expect(getChipWords()).toEqual([]);
});

describe('chips', () => {
  it.each([
    ['Fox, FOX and a B12 mp3', ['fox', 'and', 'mp3']],
    ['Don’t ﬁnd—café/bar', ["don't", 'find', 'café', 'bar']],
    [
      'She lit the old lan-\ntern in the dark.',
      ['she', 'lit', 'the', 'old', 'lantern', 'in', 'dark'],
    ],
  ])('reads %j as %j', async (text, expectedWords) => {
    await scanText(text);

    expect(getChipWords()).toEqual(expectedWords);
  });

  it('drops the most common words over the cap of 40', async () => {
    await scanText(DENSE_PAGE);

    expect(getChipWords()).toHaveLength(40);
    expect(getChipWords()).not.toContain('the');
  });

  it('names a rare word and scrolls it into view', async () => {
    await scanText('The keeper was taciturn.');

    expect(await measureScrollOffset('taciturn, rare word')).toBe(805);
  });
});

describe('tap to scan', () => {
  it('centers the chip of the tapped word', async () => {
    await tapPrintedWord('brown');

    expect(await measureScrollOffset('brown')).toBe(805);
  });

  it('keeps and selects the tapped word over the cap', async () => {
    printedPage.text = DENSE_PAGE;

    await tapPrintedWord('the');

    expect(getChipWords({selected: true})).toEqual(['the']);
  });

  it('selects no chip after a tap outside the guide', async () => {
    await tapPreview({x: 5, y: 5});

    expect(getChipWords({selected: false})).toEqual([
      'the',
      'quick',
      'brown',
      'fox',
    ]);
  });
});
