import {
  createTestStore,
  resolveAfter,
} from '../../tests/support/createTestStore';
import {createVocabItem, TRANSACTION} from '../../tests/support/storeItems';
import {enterBackground} from '../device';
import {addModal, removeModal} from '../navigation';
import {grantOwnership} from '../purchase';
import {finishScan, startScan} from '../scanner';
import {selectSettings, updateSettings} from '../settings';
import {removeVocabItem} from '../vocabulary';
import {showAdIfDue} from './ads';
import {closeSheet, openSheet} from './sheet';

let store;
let adProvider;

beforeEach(() => {
  store = createTestStore();
  store.dispatch(updateSettings({lookupsSinceAd: 5}));
  adProvider = store.services.adProvider;
  adProvider.isLoaded.mockImplementation(resolveAfter(1000, true));
  adProvider.show.mockImplementation(resolveAfter(30_000));
});

it.each([
  [1999, 1],
  [2001, 0],
])('an answer after %i ms shows %i ads', async (latencyMs, expectedCount) => {
  adProvider.isLoaded.mockImplementation(resolveAfter(latencyMs, true));

  store.dispatch(showAdIfDue());
  await jest.runAllTimersAsync();

  expect(adProvider.show).toHaveBeenCalledTimes(expectedCount);
});

it('resets the counters when a 30 s ad closes', async () => {
  store.dispatch(showAdIfDue());
  await jest.runAllTimersAsync();

  expect(selectSettings(store.getState())).toMatchObject({
    lookupsSinceAd: 0,
    lastAdAt: '2025-03-10T12:00:31.000Z',
  });
});

it.each(['isLoaded', 'show'])(
  'keeps the counters when %s rejects',
  async methodName => {
    adProvider[methodName].mockRejectedValue(new Error('Simulated ad error'));

    store.dispatch(showAdIfDue());
    await jest.runAllTimersAsync();

    expect(selectSettings(store.getState())).toMatchObject({
      lookupsSinceAd: 5,
      lastAdAt: null,
    });
  },
);

it.each([
  ['a scan starts and ends', [startScan('scan-1'), finishScan(null)]],
  [
    'a sheet opens and closes',
    [addModal('Definition'), removeModal('Definition')],
  ],
  ['a review starts', [addModal('Review')]],
  ['a word is removed', [removeVocabItem(createVocabItem('fox'))]],
  ['the app enters the background', [enterBackground()]],
  ['a purchase is approved', [grantOwnership(TRANSACTION)]],
])(
  'skips the ad when %s before the provider answers',
  async (_name, actions) => {
    store.dispatch(showAdIfDue());
    actions.forEach(action => store.dispatch(action));
    await jest.runAllTimersAsync();

    expect(adProvider.show).not.toHaveBeenCalled();
  },
);

it('shows one ad when a second sheet closes during the first request', async () => {
  store.dispatch(showAdIfDue());
  store.dispatch(openSheet('fox', 'scan'));
  store.dispatch(closeSheet());
  await jest.runAllTimersAsync();

  expect(adProvider.show).toHaveBeenCalledTimes(1);
});
