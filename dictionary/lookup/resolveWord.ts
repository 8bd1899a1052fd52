import type {Database} from '../storage/openDatabase';
import type {MatchType} from '../types';
import {findDerivation, type WordMatch} from './findDerivation';
import {findWordOrPhrase} from './findWordOrPhrase';
import {
  applySpellingRules,
  ARCHAIC_ENDING_RULES,
  BRITISH_SPELLING_RULES,
  CLITIC_RULES,
  DROPPED_G_RULES,
  ELISION_RULES,
  INFLECTION_SUFFIX_RULES,
  listSplitSpellings,
  PUNCTUATION_RULES,
  type SpellingRule,
  WORD_SEPARATOR_RULES,
} from './spellingRules';
import {removeAccents} from '../normalizeWord';

export interface Resolution extends WordMatch {
  matchType: MatchType;
}

type Matcher = (database: Database, word: string) => WordMatch | null;

const matchStoredWord: Matcher = (database, word) => {
  const record = findWordOrPhrase(database, word);
  return record && {record, parts: []};
};

const matchHeadword: Matcher = (database, word) => {
  const match = matchStoredWord(database, word);
  return match?.record.headwords[0] === word ? match : null;
};

const matchAnyStep: Matcher = (database, word) => resolveWord(database, word);

const matchFirst = (
  database: Database,
  spellings: string[],
  matchSpelling: Matcher,
): WordMatch | null => {
  for (const spelling of spellings) {
    const match = matchSpelling(database, spelling);
    if (match) {
      return match;
    }
  }
  return null;
};

const createRuleMatcher =
  (rules: SpellingRule[], matchSpelling = matchStoredWord): Matcher =>
  (database, word) =>
    matchFirst(database, applySpellingRules(word, rules), matchSpelling);

const matchWithoutAccents: Matcher = (database, word) => {
  const spelling = removeAccents(word);
  return spelling === word ? null : resolveWord(database, spelling);
};

const matchSplitSpelling: Matcher = (database, word) =>
  matchFirst(database, listSplitSpellings(word), matchStoredWord);

const matchFoodPhrase: Matcher = (database, word) => {
  const phrase = database.findFoodPhrase(word);
  return phrase === null ? null : matchStoredWord(database, phrase);
};

const matchHyphenatedParts: Matcher = (database, word) => {
  const texts = word.split('-');
  if (texts.length < 2) {
    return null;
  }
  const matches: WordMatch[] = [];
  for (const text of texts) {
    const match = resolveWord(database, text);
    if (!match) {
      return null;
    }
    matches.push({
      record: match.record,
      parts:
        match.parts.length > 0
          ? match.parts
          : [{text, headword: match.record.headwords[0]}],
    });
  }
  const {record} = matches.reduce((rarest, match) =>
    match.record.score <= rarest.record.score ? match : rarest,
  );
  return {record, parts: matches.flatMap(match => match.parts)};
};

/** The first step that matches wins. */
const LOOKUP_STEPS: [MatchType, Matcher][] = [
  ['exact', matchHeadword],
  ['inflection', matchStoredWord],
  ['variant', matchWithoutAccents],
  ['inflection', createRuleMatcher(INFLECTION_SUFFIX_RULES)],
  ['variant', createRuleMatcher(PUNCTUATION_RULES)],
  ['variant', createRuleMatcher(ELISION_RULES)],
  ['variant', createRuleMatcher(CLITIC_RULES, matchAnyStep)],
  ['variant', createRuleMatcher(WORD_SEPARATOR_RULES)],
  ['variant', createRuleMatcher(BRITISH_SPELLING_RULES)],
  ['variant', createRuleMatcher(ARCHAIC_ENDING_RULES, matchHeadword)],
  ['variant', createRuleMatcher(DROPPED_G_RULES)],
  ['variant', matchSplitSpelling],
  ['variant', matchFoodPhrase],
  ['derivation', findDerivation],
  ['compound', matchHyphenatedParts],
];

export const resolveWord = (
  database: Database,
  word: string,
): Resolution | null => {
  for (const [matchType, matchWord] of LOOKUP_STEPS) {
    const match = matchWord(database, word);
    if (match) {
      return match.parts.length > 0
        ? {matchType, ...match}
        : {...match, matchType};
    }
  }
  return null;
};
