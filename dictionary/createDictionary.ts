import {findWordOrPhrase} from './lookup/findWordOrPhrase';
import {
  removeClitic,
  removeOuterPunctuation,
} from './lookup/listPlainSpellings';
import {lookUpWord, summarizeWord} from './lookup/lookUpWord';
import {normalizeWord, removeAccents} from './normalizeWord';
import {searchByPrefix} from './search/searchByPrefix';
import type {DataSource} from './storage/dataSource';
import {openDatabase} from './storage/openDatabase';
import {suggestHeadwords} from './suggestions/suggestHeadwords';
import type {Dictionary} from './types';

const MAX_INPUT_LENGTH = 100;

/** Overlong input becomes the empty string, which matches nothing. */
const normalizeInput = (text: string): string =>
  text.length > MAX_INPUT_LENGTH ? '' : normalizeWord(text);

export const createDictionary = (dataSource: DataSource): Dictionary => {
  const database = openDatabase(dataSource);

  /** Removes accents, unless they distinguish a stored word: "rosé". */
  const createKey = (text: string): string => {
    const word = normalizeInput(text);
    const unaccented = removeAccents(word);
    return word !== unaccented && database.findWord(word) ? word : unaccented;
  };

  return {
    version: database.version,
    lookUpWord: word => lookUpWord(database, normalizeInput(word)),
    summarizeWord: word => summarizeWord(database, normalizeInput(word)),
    suggestHeadwords: word =>
      suggestHeadwords(
        database,
        removeOuterPunctuation(removeAccents(normalizeInput(word))),
      ),
    searchByPrefix: prefix => {
      // Outer punctuation can belong to a headword: "a.m.", "'tis".
      const matches = searchByPrefix(database, createKey(prefix));
      const unpunctuated = removeOuterPunctuation(normalizeInput(prefix));
      return matches.length > 0
        ? matches
        : searchByPrefix(database, createKey(unpunctuated));
    },
    findHeadwords: word =>
      findWordOrPhrase(database, createKey(word))?.headwords ?? [],
    getWordFrequency: word => {
      const key = createKey(word);
      const record =
        findWordOrPhrase(database, key) ?? database.findWord(removeClitic(key));
      return {score: record?.score ?? 0, isRare: record?.isRare ?? false};
    },
  };
};
