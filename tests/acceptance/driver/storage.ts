import {
  parseEnvelope,
  serializeEnvelope,
} from '../../../store/persistence/envelope';
import {asyncStorage} from '../../mocks/asyncStorage';
import {advanceTime} from './clock';

const MAX_HISTORY_WRITE_DELAY_MS = 2000;

export const writeStoredSlice = (sliceName, state) =>
  asyncStorage.values.set(`wordloupe:${sliceName}`, serializeEnvelope(state));

export const readStoredSlice = sliceName =>
  parseEnvelope(asyncStorage.values.get(`wordloupe:${sliceName}`));

export const readStoredVocabulary = () => readStoredSlice('vocabulary').items;

/** Waits for the delayed write. */
export const readStoredHistory = async () => {
  await advanceTime(MAX_HISTORY_WRITE_DELAY_MS);
  return readStoredSlice('history').items;
};
