import {createTestStore} from '../../tests/support/createTestStore';
import {updateDevice} from '../device';
import {selectTopView, setRoot} from '../navigation';
import {updateSettings} from '../settings';
import {openModal, switchTab} from './navigation';
import {closeTutorial, completeTutorial} from './tutorial';

let store;

beforeEach(() => {
  store = createTestStore();
});

it.each([
  ['requestable', 1],
  ['granted', 0],
  ['blocked', 0],
])(
  'with the permission %s, Done makes %i requests',
  async (cameraPermission, expectedCount) => {
    store.dispatch(updateDevice({cameraPermission}));

    await store.dispatch(completeTutorial());

    expect(store.services.cameraPermission.requestAccess).toHaveBeenCalledTimes(
      expectedCount,
    );
  },
);

it('sets the root once on a double tap on Skip', () => {
  store.dispatch(setRoot('Tutorial'));

  store.dispatch(closeTutorial());
  store.dispatch(closeTutorial());

  expect(store.services.navigator.setRoot.mock.calls).toEqual([['Tabs']]);
});

it('leads from a replay to Scanner', () => {
  store.dispatch(updateSettings({tutorialDone: true}));
  store.dispatch(switchTab('Settings'));
  store.dispatch(openModal('Tutorial'));

  store.dispatch(closeTutorial());

  expect(selectTopView(store.getState())).toBe('Scanner');
});
