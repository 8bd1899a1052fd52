import {createTestStore} from '../../tests/support/createTestStore';
import {selectTopView} from '../navigation';
import {selectSettings} from '../settings';
import {selectSheetPages} from '../sheet';
import {handleBackPress} from './backButton';
import {openModal, openSearch, showRoot, switchTab} from './navigation';
import {lookUpInSheet, openSheet} from './sheet';

const pressBackAfter = async thunks => {
  const store = createTestStore();
  thunks.forEach(thunk => store.dispatch(thunk));
  const isHandled = store.dispatch(handleBackPress());
  await jest.runAllTimersAsync();
  return {isHandled, state: store.getState()};
};

const nestedLookup = [
  openSheet('fox', 'scan'),
  lookUpInSheet('dodger', 'related'),
];

it.each([
  ['a second page of the sheet', 'Definition', nestedLookup],
  [
    'the sheet over History',
    'History',
    [switchTab('History'), openSheet('fox', 'history')],
  ],
  [
    'the sheet over typed search',
    'Search',
    [openSearch(), openSheet('fox', 'search')],
  ],
  ['a modal', 'Settings', [switchTab('Settings'), openModal('Licenses')]],
  ['another tab', 'Scanner', [switchTab('Settings')]],
])('goes from %s to %s', async (_name, expectedView, thunks) => {
  const {isHandled, state} = await pressBackAfter(thunks);

  expect(isHandled).toBe(true);
  expect(selectTopView(state)).toBe(expectedView);
});

it.each(['Tabs', 'Tutorial', 'StorageError'])(
  'leaves the app from the root %s',
  async rootName => {
    const {isHandled} = await pressBackAfter([showRoot(rootName)]);

    expect(isHandled).toBe(false);
  },
);

it('returns to the previous page of the sheet', async () => {
  const {state} = await pressBackAfter(nestedLookup);

  expect(selectSheetPages(state)).toEqual([{word: 'fox', sentence: null}]);
});

it('records no lookup for the previous page', async () => {
  const {state} = await pressBackAfter(nestedLookup);

  expect(selectSettings(state).lookupsSinceAd).toBe(2);
});
