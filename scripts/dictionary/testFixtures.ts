import {createLexicon, type Sources} from './createLexicon';
import type {Lexicon, SourceSense} from './types';

/** `spelling` is the headword as a source capitalizes it. */
export const createSense = (
  spelling: string,
  overrides: Partial<SourceSense> = {},
): SourceSense => ({
  headword: spelling.toLowerCase(),
  spelling,
  pos: 'noun',
  definition: 'a definition',
  examples: [],
  source: 'wordnet',
  senseNumber: 1,
  tagCount: 0,
  isInstance: false,
  synonyms: [],
  similarWords: [],
  antonyms: [],
  baseSenses: [],
  ...overrides,
});

export const createTestLexicon = (
  senses: SourceSense[],
  levelByWord: Record<string, number> = {},
  overrides: Partial<Sources> = {},
): Lexicon =>
  createLexicon({
    senses,
    scowlLevels: new Map(Object.entries(levelByWord)),
    irregularForms: [],
    falseForms: [],
    everydayWords: [],
    pluralsWithOwnMeaning: [],
    alwaysFoldedForms: [],
    offensiveSenses: [],
    offensiveWords: [],
    ...overrides,
  });
