import type {HistoryItem} from '../history';
import {createItemList, type ItemList} from '../itemList';
import type {PurchaseState} from '../purchase';
import {
  DEFAULT_SETTINGS,
  MAX_SPEECH_RATE,
  MIN_SPEECH_RATE,
  THEME_SETTINGS,
  type Settings,
} from '../settings';
import type {VocabItem} from '../vocabulary';
import {
  isHistoryItem,
  isNumberInRange,
  isOneOf,
  isPurchase,
  isTimestamp,
  isVocabItem,
} from './typeGuards';

interface ParsedSlice<State> {
  /** Every valid part of the stored state, with defaults for the rest. */
  state: State;
  isCorrupt: boolean;
}

export type SliceParser<State> = (
  storedState: Record<string, unknown>,
) => ParsedSlice<State>;

const isBoolean = (value: unknown) => typeof value === 'boolean';

const SETTING_VALIDATORS: Record<keyof Settings, (value: unknown) => boolean> =
  {
    tutorialDone: isBoolean,
    haptics: isBoolean,
    theme: value => isOneOf(value, THEME_SETTINGS),
    speechRate: value =>
      isNumberInRange(value, MIN_SPEECH_RATE, MAX_SPEECH_RATE),
    adsRemoved: isBoolean,
    personalizedAds: isBoolean,
    lookupsSinceAd: value => isNumberInRange(value, 0),
    lastAdAt: value => value === null || isTimestamp(value),
  };

export const parseSettings: SliceParser<Settings> = storedState => {
  const validators = Object.entries(SETTING_VALIDATORS);
  const validEntries = validators
    .filter(([name, isValid]) => isValid(storedState[name]))
    .map(([name]) => [name, storedState[name]]);
  return {
    state: {...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries)},
    isCorrupt: validEntries.length < validators.length,
  };
};

const parseItemList = <Item>(
  rows: unknown,
  isItem: (row: unknown) => row is Item,
): ParsedSlice<ItemList<Item>> => {
  if (!Array.isArray(rows)) {
    return {state: createItemList([]), isCorrupt: true};
  }
  const items = rows.filter(isItem);
  return {state: createItemList(items), isCorrupt: items.length < rows.length};
};

export const parseHistory: SliceParser<ItemList<HistoryItem>> = ({items}) =>
  parseItemList(items, isHistoryItem);

export const parseVocabulary: SliceParser<ItemList<VocabItem>> = ({items}) =>
  parseItemList(items, isVocabItem);

export const parsePurchase: SliceParser<PurchaseState> = ({record}) =>
  record === null || isPurchase(record)
    ? {state: {record}, isCorrupt: false}
    : {state: {record: null}, isCorrupt: true};
