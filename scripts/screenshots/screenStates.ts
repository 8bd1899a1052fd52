import {
  endSwipe,
  fillField,
  openSearch,
  openSheet,
  openTab,
  pressButton,
  scrollToText,
  startSwipe,
  tapInsideGuide,
  toggleTorch,
  waitForChips,
  waitForText,
  type Step,
} from './steps';

interface ScreenState {
  name: string;
  /** Query options of the preview. */
  options?: Record<string, string>;
  steps?: Step[];
}

const LONGEST_NOTE =
  'The laconic reply took three weeks to arrive and ran to four words, none of them an apology. She pinned it above her desk, where it stayed through two winters and one move, slowly turning pale yellow.';
const SAMPLE_VOCABULARY_SIZE = 7;
const EMPTY_LISTS = {action: 'skip-tutorial'};
const FIRST_LAUNCH = {action: 'reset-data', permission: 'requestable'};

const SCAN_STEPS = [pressButton('Scan'), waitForText('beekeeper')];
const REVIEW_STEPS = [openTab('Vocabulary'), pressButton(/^Review/)];
const ANSWER_STEPS = [pressButton('Show meaning'), pressButton('Got it')];
const PURCHASE_STEPS = [openTab('Settings'), pressButton(/^Remove Ads \$/)];
const NEXT_STEP = pressButton('Next');

const openChip = (word: string) => [
  ...SCAN_STEPS,
  pressButton(new RegExp(`^${word}`)),
];

export const SCREEN_STATES: ScreenState[] = [
  {name: 'scanner-idle'},
  {
    name: 'scanner-scanning',
    options: {recognition: 'slow'},
    steps: [toggleTorch, pressButton('Scan')],
  },
  {name: 'scanner-results', steps: SCAN_STEPS},
  {
    name: 'scanner-menu',
    options: {scene: 'menu', blur: 'android'},
    steps: [tapInsideGuide, waitForChips],
  },
  {
    name: 'scanner-no-text',
    options: {scene: 'blank'},
    steps: [pressButton('Scan'), waitForText('No words found')],
  },
  {
    name: 'scanner-failed',
    options: {recognition: 'failing'},
    steps: [pressButton('Scan'), waitForText('Try again')],
  },
  {name: 'scanner-permission-needed', options: {permission: 'requestable'}},
  {name: 'scanner-permission-denied', options: {permission: 'blocked'}},
  {
    name: 'scanner-camera-missing',
    options: {camera: 'missing'},
    steps: [waitForText('No camera')],
  },
  {
    name: 'scanner-camera-busy',
    options: {camera: 'busy'},
    steps: [waitForText('is busy')],
  },
  {name: 'sheet-sentence', steps: openChip('laconic')},
  {
    name: 'sheet-starred',
    steps: [...openChip('iridescent'), pressButton(/^Star/)],
  },
  {
    name: 'sheet-note-editor',
    steps: [
      ...openChip('laconic'),
      pressButton(/^Star/),
      pressButton(/^Your note/),
      fillField('Your note', LONGEST_NOTE),
    ],
  },
  {name: 'sheet-inflection', steps: openChip('running')},
  {
    name: 'sheet-all-senses',
    steps: [
      ...openChip('running'),
      pressButton(/^Show \d+ more/),
      scrollToText('on its own'),
    ],
  },
  {name: 'sheet-phrase', steps: openChip('gave')},
  {
    name: 'sheet-related',
    steps: [...openChip('laconic'), pressButton('terse')],
  },
  {name: 'sheet-alternates', steps: [openSheet('saw')]},
  {name: 'sheet-parts', steps: [openSheet('unelected')]},
  {
    name: 'sheet-long-word',
    steps: [openSheet('dichlorodiphenyltrichloroethane')],
  },
  {name: 'sheet-not-found', steps: [openSheet('recieve')]},
  {
    name: 'sheet-no-voice',
    options: {voice: 'missing'},
    steps: [openSheet('lead'), pressButton(/^Speak/)],
  },
  {name: 'search-empty', steps: [pressButton('Type a word')]},
  {name: 'search-results', steps: [openSearch('sang')]},
  {name: 'search-suggestions', steps: [openSearch('ephemerel')]},
  {name: 'search-no-match', steps: [openSearch('zzqxwvk')]},
  {name: 'vocabulary-list', steps: [openTab('Vocabulary')]},
  {
    name: 'vocabulary-swipe',
    steps: [openTab('Vocabulary'), startSwipe('meander', 100)],
  },
  {
    name: 'vocabulary-undo',
    steps: [
      openTab('Vocabulary'),
      startSwipe('meander', 170),
      endSwipe,
      waitForText('Undo'),
    ],
  },
  {
    name: 'vocabulary-no-match',
    steps: [openTab('Vocabulary'), fillField('Search vocabulary', 'quay')],
  },
  {
    name: 'vocabulary-empty',
    options: EMPTY_LISTS,
    steps: [openTab('Vocabulary')],
  },
  {name: 'history-list', steps: [openTab('History')]},
  {
    name: 'history-confirmation',
    steps: [openTab('History'), pressButton('Clear all')],
  },
  {name: 'history-empty', options: EMPTY_LISTS, steps: [openTab('History')]},
  {name: 'review-question', steps: REVIEW_STEPS},
  {
    name: 'review-answer',
    steps: [...REVIEW_STEPS, ...ANSWER_STEPS, pressButton('Show meaning')],
  },
  {
    name: 'review-summary',
    steps: [
      ...REVIEW_STEPS,
      ...Array.from(
        {length: SAMPLE_VOCABULARY_SIZE},
        () => ANSWER_STEPS,
      ).flat(),
    ],
  },
  {name: 'settings-top', steps: [openTab('Settings'), waitForText('$')]},
  {
    name: 'settings-bottom',
    steps: [openTab('Settings'), scrollToText('Dictionary version')],
  },
  {
    name: 'settings-purchased',
    steps: [...PURCHASE_STEPS, scrollToText('Purchased')],
  },
  {
    name: 'settings-pending',
    options: {billing: 'pending'},
    steps: [...PURCHASE_STEPS, scrollToText('Waiting for approval')],
  },
  {
    name: 'settings-offline',
    options: {billing: 'unreachable', voice: 'missing'},
    steps: [
      openTab('Settings'),
      pressButton('Restore Purchases'),
      waitForText('reach the store'),
    ],
  },
  {
    name: 'settings-ad-privacy',
    steps: [openTab('Settings'), pressButton('Ad privacy choices')],
  },
  {
    name: 'settings-licenses',
    steps: [
      openTab('Settings'),
      pressButton('Licences'),
      pressButton(/^Inter/),
    ],
  },
  {name: 'tutorial-aim', options: FIRST_LAUNCH},
  {name: 'tutorial-scan', options: FIRST_LAUNCH, steps: [NEXT_STEP]},
  {
    name: 'tutorial-chips',
    options: FIRST_LAUNCH,
    steps: [NEXT_STEP, NEXT_STEP],
  },
  {
    name: 'tutorial-definition',
    options: FIRST_LAUNCH,
    steps: [NEXT_STEP, NEXT_STEP, pressButton(/^taciturn/)],
  },
  {
    name: 'tutorial-star',
    options: FIRST_LAUNCH,
    steps: [NEXT_STEP, NEXT_STEP, NEXT_STEP, pressButton(/^Star/)],
  },
  {name: 'storage-error', options: {storage: 'failing-read'}},
  {
    name: 'test-ad',
    options: {action: 'make-ad-due'},
    steps: [openSheet('fox'), pressButton('Close'), waitForText('Close ad')],
  },
];
