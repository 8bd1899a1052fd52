import {removeDuplicates, sortBy} from '../collections';
import type {Lexicon, SourceSense} from '../types';
import {getSenses, isFamiliar} from './lexiconQueries';
import {resolveMainHeadword} from './resolveHeadwords';
import {
  isOffensiveSense,
  isProperName,
  isSupplementSense,
  sumTagCounts,
} from './senseQueries';

const MAX_RELATED_WORD_COUNT = 24;
const MAX_SIMILAR_WORD_COUNT = 6;

/** With this many tags on a word, a sense that has none is negligible. */
const WELL_ATTESTED_TAG_COUNT = 40;

const MIN_USUAL_MEANING_TAG_COUNT = 3;

// Synonyms sort by the sum of these penalties, less 1 for each doubling of their sense's tags.
const PENALTY_PER_SENSE_INDEX = 0.5;
const UNUSUAL_MEANING_PENALTY = 1.5;
const SECONDARY_MEANING_PENALTY = 1;
const UNFAMILIAR_WORD_PENALTY = 3;
const SIMILAR_WORD_PENALTY = 1.75;

/** "he" gets no synonyms from helium, "in" none from inch, "fairy" none from the slur. */
const selectOrdinarySenses = (senses: SourceSense[]): SourceSense[] => {
  const isWellAttested = sumTagCounts(senses) >= WELL_ATTESTED_TAG_COUNT;
  return senses.filter(
    sense =>
      !isSupplementSense(sense) &&
      !isOffensiveSense(sense) &&
      (sense.tagCount > 0 || !isWellAttested) &&
      (!isProperName(sense) || isProperName(senses[0])) &&
      (sense.pos === 'adverb' || senses[0].pos !== 'other'),
  );
};

const removeSeparators = (word: string): string => word.replace(/[ .-]/g, '');

/** Keeps the words that open another entry and are not offensive. */
const selectLinkableWords = (
  lexicon: Lexicon,
  headword: string,
  words: string[],
) =>
  removeDuplicates(words)
    .filter(
      word =>
        lexicon.sensesByHeadword.has(word) &&
        !lexicon.offensiveWords.has(word) &&
        removeSeparators(word) !== removeSeparators(headword) &&
        resolveMainHeadword(lexicon, word) !== headword,
    )
    .slice(0, MAX_RELATED_WORD_COUNT);

/** A synonym that the corpus tags repeatedly in this sense has no penalty. */
const computePenalty = (lexicon: Lexicon, synonymSense: SourceSense): number =>
  synonymSense.tagCount >= MIN_USUAL_MEANING_TAG_COUNT
    ? 0
    : UNUSUAL_MEANING_PENALTY +
      (synonymSense.senseNumber === 1 ? 0 : SECONDARY_MEANING_PENALTY) +
      (isFamiliar(lexicon, synonymSense.headword)
        ? 0
        : UNFAMILIAR_WORD_PENALTY);

const listSynonymCandidates = (lexicon: Lexicon, sense: SourceSense) => [
  ...sense.synonyms.flatMap(word => {
    const synonymSense = getSenses(lexicon, word).find(
      ({definition}) => definition === sense.definition,
    );
    return synonymSense && !isOffensiveSense(synonymSense)
      ? {
          word,
          penalty: computePenalty(lexicon, synonymSense),
          tagCount: synonymSense.tagCount,
        }
      : [];
  }),
  ...sense.similarWords
    .filter(word => isFamiliar(lexicon, word))
    .slice(0, MAX_SIMILAR_WORD_COUNT)
    .map(word => ({word, penalty: SIMILAR_WORD_PENALTY, tagCount: 0})),
];

/** Familiar words for the headword's most frequent senses come first. */
export const listSynonyms = (lexicon: Lexicon, headword: string): string[] => {
  const senses = selectOrdinarySenses(getSenses(lexicon, headword));
  const candidates = senses.flatMap((sense, senseIndex) => {
    const sensePenalty =
      senseIndex * PENALTY_PER_SENSE_INDEX - Math.log2(1 + sense.tagCount);
    return listSynonymCandidates(lexicon, sense).map(
      ({word, penalty, tagCount}) => ({
        word,
        sortKeys: [sensePenalty + penalty, -tagCount],
      }),
    );
  });
  const rankedWords = sortBy(candidates, ({sortKeys}) => sortKeys).map(
    ({word}) => word,
  );
  return selectLinkableWords(lexicon, headword, rankedWords);
};

export const listAntonyms = (lexicon: Lexicon, headword: string): string[] => {
  const senses = selectOrdinarySenses(getSenses(lexicon, headword));
  return selectLinkableWords(
    lexicon,
    headword,
    senses.flatMap(sense => sense.antonyms),
  );
};
