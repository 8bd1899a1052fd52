import {removeDuplicates, sortBy} from '../collections';
import type {Lexicon, SourceSense} from '../types';
import {getSenses, resolveHeadwords} from './lemmaMap';
import {
  isOffensiveSense,
  isProperName,
  isSupplementSense,
} from './senseQueries';

const MAX_RELATED_WORD_COUNT = 24;
const MAX_SIMILAR_WORD_COUNT = 6;
const MAX_FAMILIAR_LEVEL = 35;

// A synonym's rank is the index of its sense plus these penalties.
const SIMILAR_WORD_PENALTY = 0.75;
const SECONDARY_MEANING_PENALTY = 1;
const UNFAMILIAR_WORD_PENALTY = 2.5;
const OTHER_POS_PENALTY = 2;

/** "he" gets no synonyms from helium, nor "fairy" from the slur. */
const selectOrdinarySenses = (senses: SourceSense[]): SourceSense[] =>
  senses.filter(
    sense =>
      !isSupplementSense(sense) &&
      !isOffensiveSense(sense) &&
      (!isProperName(sense) || isProperName(senses[0])),
  );

const findSameSense = (lexicon: Lexicon, word: string, sense: SourceSense) =>
  getSenses(lexicon, word).find(
    ({definition}) => definition === sense.definition,
  );

const isFamiliar = (lexicon: Lexicon, word: string): boolean =>
  (lexicon.scowlLevels.get(word) ?? Infinity) <= MAX_FAMILIAR_LEVEL;

const removeSeparators = (word: string): string => word.replace(/[ .-]/g, '');

const selectLinks = (lexicon: Lexicon, headword: string, words: string[]) =>
  removeDuplicates(words)
    .filter(
      word =>
        lexicon.sensesByHeadword.has(word) &&
        !lexicon.offensiveWords.has(word) &&
        removeSeparators(word) !== removeSeparators(headword) &&
        resolveHeadwords(lexicon, word)[0] !== headword,
    )
    .slice(0, MAX_RELATED_WORD_COUNT);

const listSynonymPenalties = (lexicon: Lexicon, sense: SourceSense) => [
  ...sense.synonyms.flatMap(word => {
    const sameSense = findSameSense(lexicon, word, sense);
    if (!sameSense || isOffensiveSense(sameSense)) {
      return [];
    }
    const isUsual = sameSense.tagCount > 1;
    const penalty =
      (isUsual || sameSense.senseNumber === 1 ? 0 : SECONDARY_MEANING_PENALTY) +
      (isUsual || isFamiliar(lexicon, word) ? 0 : UNFAMILIAR_WORD_PENALTY);
    return {word, penalty, tagCount: sameSense.tagCount};
  }),
  ...sense.similarWords
    .filter(word => isFamiliar(lexicon, word))
    .slice(0, MAX_SIMILAR_WORD_COUNT)
    .map(word => ({word, penalty: SIMILAR_WORD_PENALTY, tagCount: 0})),
];

/** Familiar words for the headword's main senses come first. */
export const listSynonyms = (lexicon: Lexicon, headword: string): string[] => {
  const senses = selectOrdinarySenses(getSenses(lexicon, headword));
  const candidates = senses.flatMap((sense, senseIndex) => {
    const senseRank =
      senseIndex + (sense.pos === senses[0].pos ? 0 : OTHER_POS_PENALTY);
    return listSynonymPenalties(lexicon, sense).map(candidate => ({
      ...candidate,
      rank: senseRank + candidate.penalty,
    }));
  });
  const rankedWords = sortBy(candidates, ({rank, tagCount}) => [
    rank,
    -tagCount,
  ]).map(({word}) => word);
  return selectLinks(lexicon, headword, rankedWords);
};

export const listAntonyms = (lexicon: Lexicon, headword: string): string[] => {
  const senses = selectOrdinarySenses(getSenses(lexicon, headword));
  const antonyms = senses.flatMap(sense => sense.antonyms);
  return selectLinks(lexicon, headword, antonyms);
};
