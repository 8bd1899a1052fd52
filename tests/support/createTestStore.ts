import {loadDictionary} from '../../dictionary/loadDictionary';
import {createAppStore} from '../../store/createAppStore';
import {createMemoryStorage} from './memoryStorage';

const dictionary = loadDictionary();

// The store's writes, toasts and Undo run on timers.
beforeEach(() => {
  jest.useFakeTimers({now: new Date('2025-03-10T12:00:00.000Z')});
});

const createMemoryServices = storage => ({
  dictionary,
  storage,
  navigator: {
    setRoot: jest.fn(async () => {}),
    switchTab: jest.fn(),
    showModal: jest.fn(async () => {}),
    dismissModal: jest.fn(async () => {}),
  },
  cameraPermission: {
    requestAccess: jest.fn(async () => 'granted'),
  },
  textRecognizer: {recognizeText: jest.fn(async () => [])},
  speech: {
    speakText: jest.fn(async () => {}),
    stopSpeaking: jest.fn(),
  },
  haptics: {triggerLightImpact: jest.fn()},
  fileSharing: {shareTextFile: jest.fn(async () => {})},
  adProvider: {
    isLoaded: jest.fn(async () => true),
    show: jest.fn(async () => {}),
  },
  billingProvider: {
    getProduct: jest.fn(async productId => ({productId, priceString: '$2.99'})),
    purchase: jest.fn(async () => 'owned'),
    restore: jest.fn(async () => []),
    checkOwned: jest.fn(async () => []),
  },
});

/** The app's store on in-memory services. It has not read `storage` yet. */
export const createTestStore = (storage = createMemoryStorage()) => {
  const services = createMemoryServices(storage);
  return {...createAppStore(services), services};
};

/** Resolves after the store has loaded `storage` and finished its launch writes. */
export const launchTestStore = async storage => {
  const store = createTestStore(storage);
  await store.loadStoredState();
  await jest.runAllTimersAsync();
  return store;
};

/** Returns a function whose promise resolves to `value` after `delayMs`. */
export const resolveAfter = (delayMs, value) => () =>
  new Promise(resolve => setTimeout(resolve, delayMs, value));
