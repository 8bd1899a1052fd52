import {shallowEqual} from 'react-redux';
import type {KeyValueStorage} from '../../services/Services';
import {readChunkedValue, writeChunkedValue} from './chunkedValue';
import {parseEnvelope, serializeEnvelope} from './envelope';
import type {SliceParser} from './parseSlices';

export const KEY_PREFIX = 'wordloupe:';

export interface SliceStorage<State> {
  key: string;
  /** Copies a corrupt value to a backup key. Rejects when the read or that copy fails. */
  loadState(): Promise<{isCorrupt: boolean}>;
  /** The state last loaded or saved; null when there is none. */
  getLatestState(): State | null;
  saveState(state: State): Promise<void>;
  /** Writes the latest state, unless storage already holds it. */
  flushState(): Promise<void>;
}

export const createSliceStorage = <State extends object>(
  storage: KeyValueStorage,
  sliceName: string,
  parseSlice: SliceParser<State>,
): SliceStorage<State> => {
  const key = KEY_PREFIX + sliceName;
  let latestState: State | null = null;
  let writtenState: State | null = null;
  let writeQueue = Promise.resolve();

  const loadState = async () => {
    const value = await readChunkedValue(storage, key);
    if (value === null) {
      return {isCorrupt: false};
    }
    const {state, isCorrupt} = parseSlice(
      value.isComplete ? parseEnvelope(value.text) : {},
    );
    if (isCorrupt) {
      await writeChunkedValue(
        storage,
        `${key}:backup:${Date.now()}`,
        value.text,
      );
    }
    latestState = state;
    writtenState = isCorrupt ? null : state;
    return {isCorrupt};
  };

  const writeLatestState = async () => {
    const state = latestState;
    if (state !== null && !shallowEqual(state, writtenState)) {
      // After a rejected write, storage may hold either value.
      writtenState = null;
      await writeChunkedValue(storage, key, serializeEnvelope(state));
      writtenState = state;
    }
  };

  // Writes run one at a time, and states that were superseded while waiting are skipped.
  const flushState = () => {
    writeQueue = writeQueue.then(writeLatestState, writeLatestState);
    return writeQueue;
  };

  const saveState = (state: State) => {
    latestState = state;
    return flushState();
  };

  return {
    key,
    loadState,
    getLatestState: () => latestState,
    saveState,
    flushState,
  };
};
