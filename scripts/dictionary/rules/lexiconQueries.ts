import {removeDuplicates, sortBy} from '../collections';
import type {Lexicon, SourceSense} from '../types';
import {matchesInflectionPos, sumTagCounts} from './senseQueries';

const MAX_FAMILIAR_LEVEL = 35;

/** Infinity for a word that SCOWL does not list. */
export const getScowlLevel = (lexicon: Lexicon, word: string): number =>
  lexicon.scowlLevels.get(word) ?? Infinity;

export const isFamiliar = (lexicon: Lexicon, word: string): boolean =>
  getScowlLevel(lexicon, word) <= MAX_FAMILIAR_LEVEL;

export const getSenses = (lexicon: Lexicon, word: string): SourceSense[] =>
  lexicon.sensesByHeadword.get(word) ?? [];

/** Returns the senses of `base` in the parts of speech that produce `form`. */
export const findProducingSenses = (
  lexicon: Lexicon,
  form: string,
  base: string,
): SourceSense[] => {
  const inflections = lexicon.inflectionsByForm.get(form) ?? [];
  return getSenses(lexicon, base).filter(sense =>
    inflections.some(
      inflection =>
        inflection.base === base && matchesInflectionPos(sense, inflection),
    ),
  );
};

/** Returns the words that `form` is a form of, the most tagged first. */
export const listBases = (lexicon: Lexicon, form: string): string[] => {
  const inflections = lexicon.inflectionsByForm.get(form) ?? [];
  return sortBy(removeDuplicates(inflections.map(({base}) => base)), base => [
    -sumTagCounts(findProducingSenses(lexicon, form, base)),
    getScowlLevel(lexicon, base),
    -base.length, // "tinged" is from "tinge" rather than "ting".
  ]);
};

/** Returns the senses that `form` takes from all its bases. */
export const listInheritedSenses = (
  lexicon: Lexicon,
  form: string,
): SourceSense[] =>
  listBases(lexicon, form).flatMap(base =>
    findProducingSenses(lexicon, form, base),
  );
