import {permissions} from '../mocks/permissions';
import {camera} from '../mocks/visionCamera';
import {launchApp} from './driver/app';
import {getRowTexts, getRowWords} from './driver/list';
import {lookUpWord} from './driver/scanner';
import {
  getTitle,
  pressButton,
  queryLabel,
  sendEvent,
  typeText,
} from './driver/screen';
import {waitForSheetExit} from './driver/sheet';
import {readStoredHistory} from './driver/storage';

const FIELD_LABEL = 'Search the dictionary';

it('opens from the permission panel', async () => {
  permissions.cameraStatus = 'blocked';
  await launchApp();

  await pressButton('Type a word instead');

  expect(getTitle()).toBe('Look up any word');
});

it('opens with the word of a not-found sheet', async () => {
  await launchApp();
  await lookUpWord('zzqx');

  await pressButton('Edit the word');
  await waitForSheetExit();

  expect(queryLabel(FIELD_LABEL)).toHaveDisplayValue('zzqx');
});

describe('from Scanner', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Type a word');
  });

  it('updates the matches on each key, common words first', async () => {
    await typeText(FIELD_LABEL, 'qui');
    expect(getRowWords()[0]).toBe('quite');

    await typeText(FIELD_LABEL, 'quie');
    expect(getRowWords()[0]).toBe('quiet');
  });

  it('shows the first definition of a match', async () => {
    await typeText(FIELD_LABEL, ' Lantern');

    expect(getRowTexts()[0]).toEqual([
      'lantern',
      'light in a transparent protective case',
    ]);
  });

  it('suggests spellings when nothing matches', async () => {
    await typeText(FIELD_LABEL, 'lantren');

    expect(getTitle()).toBe('Did you mean');
    expect(getRowWords()[0]).toBe('lantern');
  });

  it('shows the no-match state when no spelling is near', async () => {
    await typeText(FIELD_LABEL, 'zzqx');

    expect(getTitle()).toBe('No matches');
  });

  it('opens a match, with the source "search"', async () => {
    await typeText(FIELD_LABEL, 'lanter');

    await pressButton('lantern');

    expect(getTitle()).toBe('lantern');
    expect(await readStoredHistory()).toMatchObject([
      {word: 'lantern', source: 'search'},
    ]);
  });

  it('looks up the typed word on the search key', async () => {
    await typeText(FIELD_LABEL, 'Geese ');

    await sendEvent(queryLabel(FIELD_LABEL), 'submitEditing');

    expect(getTitle()).toBe('goose');
  });

  it.each([
    ['a space', ' '],
    ['a zero-width space', '\u200b'],
  ])('looks up nothing for %s', async (_name, query) => {
    await typeText(FIELD_LABEL, query);

    await sendEvent(queryLabel(FIELD_LABEL), 'submitEditing');

    expect(await readStoredHistory()).toEqual([]);
  });

  it('stops the camera until Cancel', async () => {
    expect(camera.isRunning).toBe(false);

    await pressButton('Cancel');
    expect(camera.isRunning).toBe(true);
  });
});
