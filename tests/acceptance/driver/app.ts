import '../../setup/failOnConsoleOutput';
import {startApp} from '../../../app/startApp';
import {FakeAdProvider} from '../../../dev/FakeAdProvider';
import {createNativeServices} from '../../../native/createNativeServices';
import {DEFAULT_SETTINGS} from '../../../store/settings';
import {runEntryPoint} from '../../mocks/navigation';
import {openTab, waitForIdle} from './screen';
import {writeStoredSlice} from './storage';

/** Called once for each interstitial. */
export const presentAd = jest.fn();
export const adProvider = new FakeAdProvider(presentAd);

beforeEach(() => {
  presentAd.mockReset().mockResolvedValue();
  adProvider.mode = 'ready';
  adProvider.lastRequest = null;
});

/** Starts a new process on the current storage, which is empty at first. Returns its services. */
export const startProcess = async () => {
  const services = {...createNativeServices(), adProvider};
  await runEntryPoint(() => startApp(services));
  await waitForIdle();
  return services;
};

/** Stores the data of a user who has finished the tutorial, then starts a process. */
export const launchApp = ({settings, history = [], vocabulary = []} = {}) => {
  writeStoredSlice('settings', {
    ...DEFAULT_SETTINGS,
    tutorialDone: true,
    ...settings,
  });
  writeStoredSlice('history', {items: history});
  writeStoredSlice('vocabulary', {items: vocabulary});
  return startProcess();
};

/** `storedData` has the form of `launchApp`'s parameter. */
export const launchOnTab = async (tabName, storedData) => {
  await launchApp(storedData);
  await openTab(tabName);
};
