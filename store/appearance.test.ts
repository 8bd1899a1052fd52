import {createTestStore} from '../tests/support/createTestStore';
import {selectColorScheme, selectStatusBarScheme} from './appearance';
import {updateDevice} from './device';
import {addModal, setCurrentTab} from './navigation';
import {setCameraFailure} from './scanner';
import {updateSettings} from './settings';

it.each([
  ['system', 'light', 'light'],
  ['system', 'dark', 'dark'],
  ['light', 'dark', 'light'],
  ['dark', 'light', 'dark'],
])(
  'the theme %s on a %s phone is %s',
  (theme, systemColorScheme, expectedScheme) => {
    const store = createTestStore();
    store.dispatch(updateSettings({theme}));
    store.dispatch(updateDevice({systemColorScheme}));

    expect(selectColorScheme(store.getState())).toBe(expectedScheme);
  },
);

it.each([
  ['the camera', 'dark', []],
  [
    'the permission panel',
    'light',
    [updateDevice({cameraPermission: 'blocked'})],
  ],
  ['the camera failure panel', 'light', [setCameraFailure('busy')]],
  ['typed search', 'light', [addModal('Search')]],
  ['History', 'light', [setCurrentTab('History')]],
  ['the sheet', 'dark', [setCurrentTab('History'), addModal('Definition')]],
])(
  'in the light theme, the status bar scheme over %s is %s',
  (_name, expectedScheme, actions) => {
    const store = createTestStore();
    store.dispatch(updateDevice({cameraPermission: 'granted'}));
    actions.forEach(action => store.dispatch(action));

    expect(selectStatusBarScheme(store.getState())).toBe(expectedScheme);
  },
);
