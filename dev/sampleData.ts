import {subMinutes} from 'date-fns/subMinutes';
import {v4 as createUuid} from 'uuid';
import type {KeyValueStorage} from '../services/Services';
import type {HistoryItem} from '../store/history';
import {DEFAULT_SETTINGS} from '../store/settings';
import type {VocabItem} from '../store/vocabulary';
import {writeSlice} from './storedData';

const MINUTES_PER_DAY = 24 * 60;

// Columns: word, headword, source, age in minutes.
const LOOKUPS = [
  ['sonorous', 'sonorous', 'scan', 4],
  ['meandered', 'meander', 'scan', 9],
  ['wander', 'wander', 'related', 12],
  ['brioche', 'brioche', 'scan', 95],
  ['thornwick', null, 'scan', 140],
  ['obdurate', 'obdurate', 'scan', MINUTES_PER_DAY],
  ['eaves', 'eaves', 'scan', MINUTES_PER_DAY + 18],
  ['serendipity', 'serendipity', 'search', MINUTES_PER_DAY + 75],
  ['furtively', 'furtively', 'scan', 3 * MINUTES_PER_DAY],
  ['esplanade', 'esplanade', 'scan', 3 * MINUTES_PER_DAY + 50],
  ['palimpsest', 'palimpsest', 'scan', 8 * MINUTES_PER_DAY],
] as const;

/** Each headword of LOOKUPS that is in the vocabulary, with its note. */
const NOTES_BY_HEADWORD: Record<string, string | null> = {
  sonorous: 'A sonorous bell called the pickers in from the field.',
  meander: 'The lane meandered between two rows of poplars.',
  brioche: 'From the breakfast menu at the station café.',
  obdurate: null,
  serendipity: null,
  furtively: 'He glanced furtively at the last slice.',
  palimpsest: 'Use this in the essay on old maps.',
};

/** Returns the state of each stored slice, with dates relative to `now`. */
const createSampleData = (now: Date) => {
  const historyItems: HistoryItem[] = LOOKUPS.map(
    ([word, headword, source, ageMinutes]) => ({
      id: createUuid(),
      word,
      headword,
      source,
      lookedUpAt: subMinutes(now, ageMinutes).toISOString(),
    }),
  );
  const vocabItems: VocabItem[] = historyItems.flatMap(
    ({headword, lookedUpAt}) =>
      headword !== null && headword in NOTES_BY_HEADWORD
        ? {
            id: createUuid(),
            headword,
            addedAt: lookedUpAt,
            note: NOTES_BY_HEADWORD[headword],
          }
        : [],
  );
  return {
    settings: {...DEFAULT_SETTINGS, tutorialDone: true},
    history: {items: historyItems},
    vocabulary: {items: vocabItems},
    purchase: {record: null},
  };
};

export const writeSampleData = async (storage: KeyValueStorage, now: Date) => {
  for (const [sliceName, state] of Object.entries(createSampleData(now))) {
    await writeSlice(storage, sliceName, state);
  }
};
