import type {BaseSense, Lexicon, SourceSense} from '../types';
import {getSenses} from './lexiconQueries';
import {isLiterarySense, isOffensiveSense, sumTagCounts} from './senseQueries';
import {splitWords} from './splitWords';

/** A longer definition says something of its own beside the base. */
const MAX_CIRCULAR_WORD_COUNT = 7;
/** A derived word starts with this many letters of its base. */
const SHARED_PREFIX_LENGTH = 3;

// A base this common needs no explanation.
const BASIC_LEVEL = 10;
const MIN_BASIC_TAG_COUNT = 8;

/** Returns the first clause of `definition`, without parenthetical remarks. */
const shortenDefinition = (definition: string): string =>
  definition
    .replace(/ ?\([^()]*\)/g, '')
    .split(/[;:—]/)[0]
    .trim();

const isBasicWord = (lexicon: Lexicon, word: string): boolean =>
  lexicon.everydayWords.has(word) ||
  lexicon.scowlLevels.get(word) === BASIC_LEVEL ||
  sumTagCounts(getSenses(lexicon, word)) >= MIN_BASIC_TAG_COUNT;

const isDerivedFrom = (headword: string, base: string): boolean =>
  headword.startsWith(base.slice(0, SHARED_PREFIX_LENGTH)) &&
  !splitWords(headword).includes(base);

const findCircularBase = ({
  headword,
  definition,
  baseSenses,
}: SourceSense): BaseSense | undefined => {
  const words = splitWords(definition);
  if (words.length > MAX_CIRCULAR_WORD_COUNT || definition.includes(';')) {
    return undefined;
  }
  return baseSenses.find(
    base =>
      words.includes(base.headword) && isDerivedFrom(headword, base.headword),
  );
};

/** A literary sense corrects a word's main meaning, so it also serves a derived main sense. */
const resolveBaseSense = (
  lexicon: Lexicon,
  sense: SourceSense,
  base: BaseSense,
): SourceSense | undefined => {
  const senses = getSenses(lexicon, base.headword);
  const linkedSense = senses.find(
    ({definition}) => definition === base.definition,
  );
  const literarySense = senses.find(
    candidate =>
      isLiterarySense(candidate) && candidate.pos === linkedSense?.pos,
  );
  return sense.senseNumber === 1 && literarySense ? literarySense : linkedSense;
};

/** Turns "in a furtive manner" into "in a furtive manner (furtive: secretive)". */
export const expandCircularDefinition = (
  lexicon: Lexicon,
  sense: SourceSense,
): string => {
  const base = findCircularBase(sense);
  if (!base || isBasicWord(lexicon, base.headword)) {
    return sense.definition;
  }
  const baseSense = resolveBaseSense(lexicon, sense, base);
  if (!baseSense || isOffensiveSense(baseSense)) {
    return sense.definition;
  }
  const baseDefinition = shortenDefinition(baseSense.definition);
  const isBaseCircular = splitWords(baseDefinition).some(
    word => word === sense.headword || word === baseSense.headword,
  );
  return isBaseCircular
    ? sense.definition
    : `${sense.definition} (${baseSense.spelling}: ${baseDefinition})`;
};
