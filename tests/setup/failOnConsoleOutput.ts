import {format} from 'node:util';

const LIBRARY_MESSAGE_PREFIXES = [
  // react-native-modal calls this API.
  'InteractionManager has been deprecated',
  // redux-persist logs a failed write, except in a release build.
  'Error storing data',
];

let messages;

const recordMessage = (...values) => {
  const message = format(...values);
  if (!LIBRARY_MESSAGE_PREFIXES.some(prefix => message.startsWith(prefix))) {
    messages.push(message);
  }
};

beforeEach(() => {
  messages = [];
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
