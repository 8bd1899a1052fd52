import {screen} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {bundledDataSource} from '../../dictionary/data/bundledDataSource';
import {PALETTES} from '../../helpers/colors';
import {appState} from '../mocks/appState';
import {asyncStorage} from '../mocks/asyncStorage';
import {recreateActivity} from '../mocks/navigation';
import {describeOnPlatform} from '../setup/describeOnPlatform';
import {createVocabItem} from '../support/storeItems';
import {launchApp, startProcess} from './driver/app';
import {advanceTime} from './driver/clock';
import {getRowWords} from './driver/list';
import {lookUpWord, scanText} from './driver/scanner';
import {
  getTitle,
  getToasts,
  openTab,
  pressButton,
  queryButton,
  queryText,
  sendNativeEvent,
} from './driver/screen';
import {readStoredVocabulary} from './driver/storage';

const CORRUPT_DATA_TOAST =
  'Some saved data was damaged and couldn’t be opened. A copy is kept on this phone.';

describe('with a slow read', () => {
  beforeEach(() => {
    asyncStorage.readDelayMs = 8000;
    return launchApp({settings: {theme: 'dark'}});
  });

  it('renders nothing until the read ends', async () => {
    await advanceTime(7900);

    expect(screen.queryAllByText(/./)).toEqual([]);
  });

  it('sets no root before the tabs', async () => {
    const setRoot = jest.spyOn(Navigation, 'setRoot');

    await advanceTime(8000);

    expect(setRoot).toHaveBeenCalledTimes(1);
    expect(queryButton('Scan')).toBeOnTheScreen();
  });

  it('never applies the light theme', async () => {
    const setDefaultOptions = jest
      .spyOn(Navigation, 'setDefaultOptions')
      .mockImplementation();

    await advanceTime(8000);

    const backgroundColors = setDefaultOptions.mock.calls.map(
      ([options]) => options.layout.backgroundColor,
    );
    expect(new Set(backgroundColors)).toEqual(
      new Set([PALETTES.dark.background]),
    );
  });
});

describe('with a failed read', () => {
  beforeEach(() => {
    asyncStorage.isReadFailing = true;
    return launchApp({vocabulary: [createVocabItem('fox')]});
  });

  it('shows an error screen', () => {
    expect(getTitle()).toBe('Couldn’t open your words');
  });

  it('overwrites nothing on background', async () => {
    await sendNativeEvent(appState.enterBackground);

    expect(readStoredVocabulary()).toEqual([createVocabItem('fox')]);
  });

  it('opens the stored words on Try again', async () => {
    asyncStorage.isReadFailing = false;

    await pressButton('Try again');
    await openTab('Vocabulary');

    expect(getRowWords()).toEqual(['fox']);
  });
});

describe('with a corrupt row', () => {
  beforeEach(() =>
    launchApp({vocabulary: [{headword: 42}, createVocabItem('fox')]}),
  );

  it('shows a message until the user dismisses it', async () => {
    await advanceTime(60_000);
    expect(getToasts()).toEqual([CORRUPT_DATA_TOAST]);

    await pressButton('OK');
    expect(getToasts()).toEqual([]);
  });

  it('shows the message again after another toast', async () => {
    await scanText('1984');

    await advanceTime(4000);

    expect(getToasts()).toEqual([CORRUPT_DATA_TOAST]);
  });

  it('keeps the message when a purchase starts', async () => {
    await openTab('Settings');

    await pressButton('Remove Ads');

    expect(getToasts()).toEqual([CORRUPT_DATA_TOAST]);
  });

  it('keeps the other rows', async () => {
    await openTab('Vocabulary');

    expect(getRowWords()).toEqual(['fox']);
  });

  it('does not repeat the message on the next launch', async () => {
    await startProcess();

    expect(getToasts()).toEqual([]);
  });
});

describe('after a lookup', () => {
  beforeEach(async () => {
    await launchApp();
    await lookUpWord('fox');
  });

  it('relaunches without the sheet or the chips', async () => {
    await startProcess();

    expect(queryText('Aim at a few lines, then tap Scan')).toBeOnTheScreen();
  });

  it('keeps a star when the process ends immediately', async () => {
    await pressButton('Star fox');

    await startProcess();
    await openTab('Vocabulary');

    expect(getRowWords()).toEqual(['fox']);
  });

  it('keeps the lookup when the process ends in the background', async () => {
    await sendNativeEvent(appState.enterBackground);

    await startProcess();
    await openTab('History');

    expect(getRowWords()).toEqual(['fox']);
  });

  it('reports a failed write', async () => {
    asyncStorage.isWriteFailing = true;

    await pressButton('Star fox');

    expect(getToasts()).toEqual([
      'Couldn’t save your latest changes. Free up some space and we’ll try again.',
    ]);
  });

  it('retries a failed write on background', async () => {
    asyncStorage.isWriteFailing = true;
    await pressButton('Star fox');

    asyncStorage.isWriteFailing = false;
    await sendNativeEvent(appState.enterBackground);

    expect(readStoredVocabulary()).toMatchObject([{headword: 'fox'}]);
  });

  describeOnPlatform('android', () => {
    it('keeps the lookup in a new Activity', async () => {
      await recreateActivity();
      await openTab('History');

      expect(getRowWords()).toEqual(['fox']);
    });

    it('scans and opens the sheet in a new Activity', async () => {
      await recreateActivity();

      await lookUpWord('apple');

      expect(getTitle()).toBe('apple');
    });
  });
});

describe('with an unreadable dictionary', () => {
  beforeEach(() => {
    jest.spyOn(bundledDataSource, 'loadManifest').mockImplementation(() => {
      throw new SyntaxError('Unexpected end of JSON input');
    });
    return launchApp();
  });

  it('shows "No entry" for a common word', async () => {
    await lookUpWord('quick', 'The quick brown fox');

    expect(getTitle()).toBe("No entry for 'quick'");
  });

  it('shows the version as unavailable', async () => {
    await openTab('Settings');

    expect(queryText('Unavailable')).toBeOnTheScreen();
  });
});
