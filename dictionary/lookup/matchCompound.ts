import type {Database} from '../storage/openDatabase';
import {createAffixPart, type Matcher, type WordMatch} from './wordMatch';

/** Two or more parts. The only one-letter part is the "a" of "a-hunting". */
const COMPOUND_PATTERN = /^(?:(?:a|[^-]{2,})-)+[^-]{2,}$/;

/** Matches when every part does. The rarest part opens, as the one a reader is least likely to know. */
export const matchCompound = (
  database: Database,
  word: string,
  matchPart: Matcher,
): WordMatch | null => {
  if (!COMPOUND_PATTERN.test(word)) {
    return null;
  }
  const texts = word.split('-');
  const prefix = database.findWord(`${texts[0]}-`);
  const parts = prefix ? [createAffixPart(prefix.word)] : [];
  let rarestMatch: WordMatch | null = null;
  for (const text of texts.slice(parts.length)) {
    const match = matchPart(database, text);
    if (!match) {
      return null;
    }
    const wholePart = {text, headword: match.record.headwords[0]};
    parts.push(...(match.parts.length > 0 ? match.parts : [wholePart]));
    if (!rarestMatch || match.record.score <= rarestMatch.record.score) {
      rarestMatch = match;
    }
  }
  return rarestMatch && {record: rarestMatch.record, parts};
};
