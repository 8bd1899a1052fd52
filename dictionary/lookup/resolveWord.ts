import type {Database} from '../storage/openDatabase';
import {hasOwnEntry} from '../storage/wordRow';
import type {MatchType} from '../types';
import {findWordOrPhrase} from './findWordOrPhrase';
import {listPlainSpellings} from './listPlainSpellings';
import {matchCompound} from './matchCompound';
import {matchDerivation} from './matchDerivation';
import {
  ABBREVIATION_RULES,
  ARCHAIC_ENDING_RULES,
  BRITISH_SPELLING_RULES,
  ELISION_RULES,
  listSplitSpellings,
  type SpellingRule,
  SUFFIX_STRIPPING_RULES,
  WORD_SEPARATOR_RULES,
} from './spellingRules';
import {hasAnyPos, type Matcher, type WordMatch} from './wordMatch';

interface Resolution extends WordMatch {
  matchType: MatchType;
}

const matchStoredWord: Matcher = (database, word) => {
  const record = findWordOrPhrase(database, word);
  return record && {record, parts: []};
};

const matchHeadword: Matcher = (database, word) => {
  const match = matchStoredWord(database, word);
  return match && hasOwnEntry(match.record) ? match : null;
};

const createRuleMatcher =
  (rules: SpellingRule[]): Matcher =>
  (database, word) => {
    for (const [pattern, replacement, partsOfSpeech] of rules) {
      const spelling = word.replace(pattern, replacement);
      const match = spelling !== word && matchStoredWord(database, spelling);
      if (match && (!partsOfSpeech || hasAnyPos(match.record, partsOfSpeech))) {
        return match;
      }
    }
    return null;
  };

const matchJoinedPhrase: Matcher = (database, word) => {
  if (/[ -]/.test(word)) {
    return null;
  }
  const phrase = listSplitSpellings(word).find(spelling =>
    findWordOrPhrase(database, spelling),
  );
  return phrase ? matchStoredWord(database, phrase) : null;
};

const matchFoodPhrase: Matcher = (database, word) => {
  const phrase = database.findFoodPhrase(word);
  return phrase ? matchStoredWord(database, phrase) : null;
};

/** The first step that matches any plain spelling of the word wins. */
const LOOKUP_STEPS: [MatchType, Matcher][] = [
  ['exact', matchHeadword],
  ['inflection', matchStoredWord],
  ['inflection', createRuleMatcher(SUFFIX_STRIPPING_RULES)],
  ['variant', createRuleMatcher(ABBREVIATION_RULES)],
  ['variant', createRuleMatcher(WORD_SEPARATOR_RULES)],
  ['variant', createRuleMatcher(BRITISH_SPELLING_RULES)],
  ['variant', createRuleMatcher(ARCHAIC_ENDING_RULES)],
  ['variant', createRuleMatcher(ELISION_RULES)],
  ['variant', matchJoinedPhrase],
  ['variant', matchFoodPhrase],
  ['derivation', matchDerivation],
  ['compound', (database, word) => matchCompound(database, word, resolveWord)],
];

export const resolveWord = (
  database: Database,
  word: string,
): Resolution | null => {
  const spellings = listPlainSpellings(word);
  for (const [matchType, matchWord] of LOOKUP_STEPS) {
    for (const spelling of spellings) {
      const match = matchWord(database, spelling);
      if (match) {
        const {record, parts} = match;
        const isRespelled = spelling !== word && parts.length === 0;
        return {record, parts, matchType: isRespelled ? 'variant' : matchType};
      }
    }
  }
  return null;
};
