import {processColor} from 'react-native';
import {PALETTES} from '../../helpers/colors';
import {appearance} from '../mocks/appearance';
import {backButton} from '../mocks/backHandler';
import {hapticFeedback} from '../mocks/hapticFeedback';
import {getVisibleView, getVisibleViewOptions} from '../mocks/navigation';
import {tts} from '../mocks/tts';
import {describeOnPlatform} from '../setup/describeOnPlatform';
import {createHistoryItem, createVocabItem} from '../support/storeItems';
import {launchOnTab, startProcess} from './driver/app';
import {getViewColors} from './driver/colors';
import {lookUpWord} from './driver/scanner';
import {
  openTab,
  pressButton,
  pressDialogButton,
  queryButton,
  queryLabel,
  queryText,
  releaseSlider,
  selectSegment,
  sendEvent,
  sendNativeEvent,
  toggleSwitch,
} from './driver/screen';
import {readStoredHistory, readStoredVocabulary} from './driver/storage';

const getStatusBarStyle = () => getVisibleViewOptions().statusBar.style;

const setSystemScheme = colorScheme =>
  sendNativeEvent(() => appearance.setSystemColorScheme(colorScheme));

const lookUpAndStarWord = async word => {
  await openTab('Scanner');
  await lookUpWord(word);
  await pressButton(`Star ${word}`);
};

beforeEach(() =>
  launchOnTab('Settings', {
    history: [createHistoryItem('fox')],
    vocabulary: [createVocabItem('fox')],
  }),
);

describe('theme', () => {
  it('follows the phone live when set to System', async () => {
    expect(getViewColors().background).toBe(PALETTES.light.background);

    await setSystemScheme('dark');
    expect(getViewColors().background).toBe(PALETTES.dark.background);
  });

  it('ignores the phone until it is set back to System', async () => {
    await selectSegment('Light');
    await setSystemScheme('dark');
    expect(getViewColors().background).toBe(PALETTES.light.background);

    await selectSegment('System');
    expect(getViewColors().background).toBe(PALETTES.dark.background);
  });

  it.each([
    ['Light', 'dark'],
    ['Dark', 'light'],
  ])('gives the %s theme %s status bar icons', async (theme, expectedStyle) => {
    await selectSegment(theme);

    expect(getStatusBarStyle()).toBe(expectedStyle);
  });

  describeOnPlatform('android', () => {
    it.each([
      ['Light', '#FFFFFF00'],
      ['Dark', '#00000000'],
    ])(
      'gives the %s theme the navigation bar color %s',
      async (theme, expectedColor) => {
        await selectSegment(theme);

        const color = processColor(expectedColor);
        expect(getVisibleViewOptions().navigationBar.backgroundColor).toEqual({
          light: color,
          dark: color,
        });
      },
    );
  });

  it('gives the Dark theme a dark keyboard', async () => {
    await selectSegment('Dark');
    await openTab('Vocabulary');

    expect(queryLabel('Search vocabulary')).toHaveProp(
      'keyboardAppearance',
      'dark',
    );
  });

  it('keeps the dark palette over the camera in the Light theme', async () => {
    await selectSegment('Light');
    await openTab('Scanner');

    expect(queryText('1.0×')).toHaveStyle({color: PALETTES.dark.text});
    expect(getStatusBarStyle()).toBe('light');
  });
});

describe('haptics', () => {
  it('confirms a chip tap and a star', async () => {
    await lookUpAndStarWord('apple');

    expect(hapticFeedback.triggeredTypes).toEqual([
      'impactLight',
      'impactLight',
    ]);
  });

  it('triggers nothing when switched off', async () => {
    await toggleSwitch('Haptics');

    await lookUpAndStarWord('apple');

    expect(hapticFeedback.triggeredTypes).toEqual([]);
  });
});

it('speaks a sample at the new rate when the slider is released', async () => {
  await releaseSlider('speech-rate-slider', 1.5);

  expect(tts.utterances).toEqual([
    {text: 'This is how words will sound.', speed: 1.5},
  ]);
});

it('lets a screen reader step the speech rate', async () => {
  await sendEvent(queryLabel('Speech rate'), 'accessibilityAction', {
    nativeEvent: {actionName: 'decrement'},
  });

  expect(queryLabel('Speech rate')).toHaveAccessibilityValue({text: '0.9×'});
});

it('keeps the settings after a relaunch', async () => {
  await selectSegment('Dark');
  await toggleSwitch('Haptics');
  await releaseSlider('speech-rate-slider', 0.7);

  await startProcess();
  await openTab('Settings');

  expect(queryLabel('Theme')).toHaveAccessibilityValue({text: 'Dark'});
  expect(
    getVisibleView().getByRole('switch', {name: 'Haptics'}),
  ).not.toBeChecked();
  expect(queryText('0.7×')).toBeOnTheScreen();
});

it.each([
  ['Clear history', 'Clear all', {historyCount: 0, vocabularyCount: 1}],
  ['Clear vocabulary', 'Clear all', {historyCount: 1, vocabularyCount: 0}],
  ['Clear vocabulary', 'Cancel', {historyCount: 1, vocabularyCount: 1}],
])(
  'after "%s" and "%s", stores %j',
  async (rowLabel, answer, expectedCounts) => {
    await pressButton(rowLabel);

    await pressDialogButton(answer);

    expect({
      historyCount: (await readStoredHistory()).length,
      vocabularyCount: readStoredVocabulary().length,
    }).toEqual(expectedCounts);
  },
);

it.each([
  ['the dictionary version', /^WordNet 3\.1/],
  ['that words have no cloud backup', /^Your words live only on this phone/],
])('states %s', (_name, expectedText) => {
  expect(queryText(expectedText)).toBeOnTheScreen();
});

it('shows the text of a license', async () => {
  await pressButton('Licences');

  await pressButton('WordNet');

  expect(queryText(/Princeton University/)).toBeOnTheScreen();
});

describeOnPlatform('android', () => {
  it('returns to Scanner, then leaves the app, on the back button', async () => {
    await sendNativeEvent(backButton.press);
    expect(queryButton('Scan')).toBeOnTheScreen();

    await sendNativeEvent(backButton.press);
    expect(backButton.hasExitedApp).toBe(true);
  });
});
