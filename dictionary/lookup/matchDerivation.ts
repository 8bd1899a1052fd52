import type {Database} from '../storage/openDatabase';
import {type Affix, AFFIXES, listStems, STACKING_AFFIXES} from './affixes';
import {
  createAffixPart,
  hasAnyPos,
  type Matcher,
  type WordMatch,
} from './wordMatch';

// Short and obscure stems mostly match by accident: "repid" is not re- + "pid".
const MIN_STEM_LENGTH = 3;
const MIN_STEM_SCORE = 35;

/** Spellings that no suffix produces: "usualy", "basicly", "easyly", "lonelyness", "noticable". */
const MISSPELLED_ENDING = /(?:aly|icly|[cg]able|[^aeiou]y(?:ly|ness|hood))$/;

type StemMatcher = (
  database: Database,
  stem: string,
  affix: Affix,
) => WordMatch | null;

const matchAffix = (
  database: Database,
  word: string,
  affixes: Affix[],
  matchStem: StemMatcher,
): WordMatch | null => {
  for (const affix of affixes) {
    for (const stem of listStems(word, affix)) {
      const match = matchStem(database, stem, affix);
      if (match) {
        const affixPart = createAffixPart(affix.headword);
        const parts = affix.headword.endsWith('-')
          ? [affixPart, ...match.parts]
          : [...match.parts, affixPart];
        return {record: match.record, parts};
      }
    }
  }
  return null;
};

const matchStoredStem: StemMatcher = (database, stem, affix) => {
  const record = stem.length >= MIN_STEM_LENGTH && database.findWord(stem);
  return record &&
    !record.isHidden &&
    record.score >= MIN_STEM_SCORE &&
    hasAnyPos(record, affix.stemPos)
    ? {record, parts: [{text: stem, headword: record.headwords[0]}]}
    : null;
};

const matchOneAffix: Matcher = (database, word) =>
  matchAffix(database, word, AFFIXES, matchStoredStem);

/** Splits `word` into a stored word and one or two affixes: "unelected" is un- + elected. */
export const matchDerivation: Matcher = (database, word) =>
  MISSPELLED_ENDING.test(word)
    ? null
    : (matchOneAffix(database, word) ??
      matchAffix(database, word, STACKING_AFFIXES, matchOneAffix));
