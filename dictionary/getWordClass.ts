import type {PartOfSpeech, Sense, WordClass} from './types';

/** The most specific class of a sense: "pronoun" rather than "other". */
export const getWordClass = ({
  pos,
  wordClass,
}: Sense): WordClass | PartOfSpeech => wordClass ?? pos;
