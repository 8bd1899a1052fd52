import {createTestStore} from '../tests/support/createTestStore';
import {createVocabItem} from '../tests/support/storeItems';
import {canShowAd} from './adPolicy';
import {enterBackground, updateDevice} from './device';
import {addModal, setRoot} from './navigation';
import {startScan} from './scanner';
import {updateSettings} from './settings';
import {removeVocabItem} from './vocabulary';

const NOW = new Date('2025-03-10T12:00:00.000Z');

const canShowAdAfter = action => {
  const store = createTestStore();
  store.dispatch(updateSettings({lookupsSinceAd: 5}));
  store.dispatch(action);
  return canShowAd(store.getState(), NOW);
};

it.each([
  [{lookupsSinceAd: 4}, false],
  [{lookupsSinceAd: 5, lastAdAt: null}, true],
  [{lookupsSinceAd: 50}, true],
  [{lastAdAt: '2025-03-10T11:57:00.001Z'}, false],
  [{lastAdAt: '2025-03-10T11:57:00.000Z'}, true],
  [{lastAdAt: '2025-03-10T13:00:00.000Z'}, false],
  [{adsRemoved: true}, false],
])('at 12:00, the settings %j give %s', (settings, expected) => {
  expect(canShowAdAfter(updateSettings(settings))).toBe(expected);
});

it.each([
  ['on the first launch', updateDevice({isFirstLaunch: true})],
  ['in the background', enterBackground()],
  ['during a scan', startScan('scan-1')],
  ['over the sheet', addModal('Definition')],
  ['during the tutorial', setRoot('Tutorial')],
  ['during a replayed tutorial', addModal('Tutorial')],
  ['while Undo is offered', removeVocabItem(createVocabItem('fox'))],
])('allows no ad %s', (_name, action) => {
  expect(canShowAdAfter(action)).toBe(false);
});
