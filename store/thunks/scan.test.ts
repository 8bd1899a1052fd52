import {
  createTestStore,
  resolveAfter,
} from '../../tests/support/createTestStore';
import {enterBackground} from '../device';
import {setCurrentTab} from '../navigation';
import {selectIsScanning, selectScanResult} from '../scanner';
import {selectSheetPages} from '../sheet';
import {selectToastKind} from '../toast';
import {openChip, scanPage} from './scan';

// The image has 4 pixels for each point of the guide.
const GUIDE_RECT = {x: 100, y: 200, width: 200, height: 100};
const IMAGE = {width: 800, height: 400, jpegBase64: ''};

const createLines = text => [
  {
    words: text.split(' ').map((word, index) => ({
      text: word,
      box: {x: 100 + index * 150, y: 180, width: 130, height: 40},
    })),
  },
];

let store;
let captureImage;
let recognizeText;

beforeEach(() => {
  store = createTestStore();
  captureImage = jest.fn(async () => IMAGE);
  recognizeText = store.services.textRecognizer.recognizeText;
  recognizeText.mockResolvedValue(createLines('The quick brown fox'));
});

const dispatchScan = (tapPoint = null) =>
  store.dispatch(
    scanPage({
      camera: {captureImage},
      viewSize: {width: 400, height: 800},
      guideRect: GUIDE_RECT,
      tapPoint,
    }),
  );

const getOutcome = () => ({
  isScanning: selectIsScanning(store.getState()),
  words: selectScanResult(store.getState())?.chips.map(chip => chip.word) ?? [],
  toastKind: selectToastKind(store.getState()),
});

const IDLE = {isScanning: false, words: [], toastKind: null};

it('turns the recognized lines into chips', async () => {
  await dispatchScan();

  expect(getOutcome()).toEqual({
    ...IDLE,
    words: ['the', 'quick', 'brown', 'fox'],
  });
});

it.each([
  ['no text', []],
  ['only digits', createLines('1984 42')],
])('reports no words for an image with %s', async (_name, lines) => {
  recognizeText.mockResolvedValue(lines);

  await dispatchScan();

  expect(getOutcome()).toEqual({...IDLE, toastKind: 'noWords'});
});

it.each([
  ['capture', () => captureImage],
  ['recognition', () => recognizeText],
])('reports a failed %s', async (_name, getMock) => {
  getMock().mockRejectedValue(new Error('Simulated native error'));

  await dispatchScan();

  expect(getOutcome()).toEqual({...IDLE, toastKind: 'scanFailed'});
});

it.each([
  ['keeps scanning before the timeout', 9999, {...IDLE, isScanning: true}],
  ['fails at the 10 s timeout', 10_000, {...IDLE, toastKind: 'scanFailed'}],
  [
    'discards a result after the timeout',
    11_000,
    {...IDLE, toastKind: 'scanFailed'},
  ],
])('%s', async (_name, elapsedMs, expectedOutcome) => {
  recognizeText.mockImplementation(resolveAfter(11_000, createLines('late')));

  dispatchScan();
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(getOutcome()).toEqual(expectedOutcome);
});

it('ignores a request during a scan', async () => {
  await Promise.all([dispatchScan(), dispatchScan()]);

  expect(captureImage).toHaveBeenCalledTimes(1);
});

describe('cancellation', () => {
  it.each([
    ['a tab change', setCurrentTab('History')],
    ['backgrounding', enterBackground()],
  ])('discards a result after %s', async (_name, action) => {
    const scan = dispatchScan();
    store.dispatch(action);
    await scan;

    expect(getOutcome()).toEqual(IDLE);
  });

  it('shows no toast when a cancelled scan fails', async () => {
    captureImage.mockRejectedValue(new Error('Camera is closed'));

    const scan = dispatchScan();
    store.dispatch(setCurrentTab('History'));
    await scan;

    expect(getOutcome()).toEqual(IDLE);
  });

  it('does not let a cancelled scan finish the next one', async () => {
    recognizeText
      .mockImplementationOnce(resolveAfter(1000, createLines('first')))
      .mockImplementationOnce(resolveAfter(2000, createLines('second')));
    dispatchScan();
    store.dispatch(setCurrentTab('History'));
    store.dispatch(setCurrentTab('Scanner'));

    dispatchScan();
    await jest.advanceTimersByTimeAsync(2000);

    expect(getOutcome().words).toEqual(['second']);
  });
});

describe('the tap point', () => {
  it.each([
    [{x: 180, y: 250}, 'quick'],
    [{x: 255, y: 250}, 'fox'],
    [{x: 99, y: 250}, null],
    [{x: 180, y: 301}, null],
    [null, null],
  ])('%j selects the word %s', async (tapPoint, expectedWord) => {
    await dispatchScan(tapPoint);

    expect(selectScanResult(store.getState()).tappedWord).toBe(expectedWord);
  });

  it.each([
    [
      {x: 180, y: 250},
      {x: 180, y: 250},
    ],
    [{x: 180, y: 301}, null],
  ])('%j gives the focus point %j', async (tapPoint, expectedPoint) => {
    await dispatchScan(tapPoint);

    expect(captureImage).toHaveBeenCalledWith(
      expect.objectContaining({focusPoint: expectedPoint}),
    );
  });
});

it('opens a chip with its sentence', () => {
  const chip = {word: 'fox', isRare: false, span: {start: 17, end: 20}};

  store.dispatch(openChip(chip, 'It was late. The fox ran home. We slept.'));

  expect(selectSheetPages(store.getState())).toEqual([
    {
      word: 'fox',
      sentence: {text: 'The fox ran home.', wordSpan: {start: 4, end: 7}},
    },
  ]);
});
