import {act, renderAsync, screen, within} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_SCREEN_TEST_ID,
} from 'react-native-navigation/Mock';
import {appearance} from './appearance';
import {appState} from './appState';
import {backButton} from './backHandler';
import {storeBilling} from './storeBillingModule';

// The library's mock calls `connect()`, which logs that `observer` replaces it.
jest.mock('remx', () => {
  const remx = jest.requireActual('remx');
  return {...remx, connect: () => remx.observer};
});

const LaunchScreen = () => null;

let application = null;
let launchListenerSpy = null;

beforeEach(() => {
  application = null;
});

const terminateApp = async () => {
  await application?.unmountAsync();
  appearance.removeListeners();
  appState.reset();
  backButton.reset();
  storeBilling.updateListeners = [];
};

/** Runs `entryPoint` as a new process. Storage, permissions and purchases persist. */
export const runEntryPoint = async entryPoint => {
  await terminateApp();
  mockNativeComponents();
  // The library's mock keeps its layout in a global store, which this replaces.
  Navigation.registerComponent('LaunchScreen', () => LaunchScreen);
  await Navigation.setRoot({root: {component: {name: 'LaunchScreen'}}});
  launchListenerSpy = jest.spyOn(
    Navigation.events(),
    'registerAppLaunchedListener',
  );
  application = await renderAsync(<ApplicationMock entryPoint={() => {}} />);
  // ApplicationMock would call `entryPoint` during its render.
  await act(async () => entryPoint());
};

/** Emits the launch event of a new Android Activity in the same process. */
export const recreateActivity = () =>
  act(async () => {
    launchListenerSpy.mock.calls.forEach(([listener]) => listener());
  });

/** Queries of the top view only: the library's mock keeps every tab mounted. */
export const getVisibleView = () =>
  within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));

/** The default options, merged with those of the top view. */
export const getVisibleViewOptions = () => {
  let element = screen.getByTestId(VISIBLE_SCREEN_TEST_ID);
  while (!element.props.layoutNode) {
    element = element.parent;
  }
  return element.props.layoutNode.resolveOptions();
};
