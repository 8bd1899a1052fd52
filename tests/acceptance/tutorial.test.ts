import {pager} from '../mocks/pagerView';
import {permissions} from '../mocks/permissions';
import {camera} from '../mocks/visionCamera';
import {launchOnTab, startProcess} from './driver/app';
import {advanceTime} from './driver/clock';
import {getChipWords} from './driver/scanner';
import {
  getHeadings,
  getTitle,
  pressButton,
  queryButton,
  queryLabel,
  queryText,
  sendNativeEvent,
} from './driver/screen';
import {
  readStoredHistory,
  readStoredSlice,
  readStoredVocabulary,
} from './driver/storage';

const swipeToCard = cardIndex =>
  sendNativeEvent(() => pager.swipeToPage(cardIndex));

describe('on first launch', () => {
  beforeEach(() => {
    permissions.cameraStatus = 'denied';
    return startProcess();
  });

  it('steps through four cards with Next', async () => {
    for (const expectedTitle of [
      'Tap Scan',
      'Tap a word',
      'Save a favourite',
    ]) {
      await pressButton('Next');
      expect(getHeadings()).toContain(expectedTitle);
    }

    expect(queryLabel('Step 4 of 4')).toBeOnTheScreen();
  });

  it('ends on Skip, without a camera prompt', async () => {
    await pressButton('Skip');

    expect(readStoredSlice('settings').tutorialDone).toBe(true);
    expect(getTitle()).toBe('Let Wordloupe see the page');
    expect(permissions.promptCount).toBe(0);
  });

  it('asks for the camera on the last card', async () => {
    await swipeToCard(3);
    expect(permissions.promptCount).toBe(0);

    await pressButton('Done');
    expect(permissions.promptCount).toBe(1);
    expect(camera.isRunning).toBe(true);
  });

  it('ends on the permission panel when the camera is refused', async () => {
    permissions.isPromptAccepted = false;
    await swipeToCard(3);

    await pressButton('Done');

    expect(queryButton('Open Settings')).toBeOnTheScreen();
  });

  it('zooms in the first demo', async () => {
    await pressButton('Zoom 1.0×');

    expect(queryButton('Zoom 2.0×')).toBeOnTheScreen();
  });

  it('shows chips in the second demo, without the camera', async () => {
    await swipeToCard(1);

    await pressButton('Scan');
    await advanceTime(1000);

    expect(getChipWords()).toContain('taciturn');
    expect(camera.captureCount).toBe(0);
  });

  it('defines a chip in the third demo, and writes no history', async () => {
    await swipeToCard(2);

    await pressButton('taciturn');

    expect(
      queryText('habitually reserved and uncommunicative'),
    ).toBeOnTheScreen();
    expect(await readStoredHistory()).toEqual([]);
  });

  it('fills the star in the fourth demo, and saves no word', async () => {
    await swipeToCard(3);

    await pressButton('Star taciturn');

    expect(queryButton('Unstar taciturn')).toBeSelected();
    expect(readStoredVocabulary()).toEqual([]);
  });
});

describe('on replay', () => {
  beforeEach(async () => {
    await launchOnTab('Settings');
    await pressButton('Replay tutorial');
  });

  it('runs from the first card to Scanner', async () => {
    expect(getTitle()).toBe('Aim at the page');

    await swipeToCard(3);
    await pressButton('Done');
    expect(camera.isRunning).toBe(true);
  });

  it('does not return after a relaunch', async () => {
    await startProcess();

    expect(camera.isRunning).toBe(true);
    expect(queryButton('Skip')).toBeNull();
  });
});
