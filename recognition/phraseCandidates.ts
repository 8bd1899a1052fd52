import {splitBetween} from './arrays';
import {removePossessive, tokenizeText, type Token} from './tokenizeText';

export interface PhraseCandidate {
  /** Without the object of a separated phrasal verb. */
  tokens: Token[];
  /** The adjacent words of the clause; empty at its ends. */
  previousWord: string;
  nextWord: string;
}

export const MAX_PHRASE_WORD_COUNT = 5;

export const DETERMINER = /^(?:a|an|the|my|your|his|her|its|our|their)$/;
const OBJECT_PRONOUN =
  /^(?:me|you|him|her|it|us|them|this|that|\w+sel(?:f|ves))$/;
const ADVERB_PARTICLE = /^(?:off|out|away|back|aside|apart|together)$/;
const DIRECTION_PARTICLE = /^(?:up|down)$/;
const PREPOSITION_PARTICLE =
  /^(?:in|on|over|through|about|around|round|along)$/;
const WORD_AFTER_PARTICLE =
  /^(?:and|but|or|as|when|before|because|with|again)$/;
const POSSESSIVE_PRONOUN = /\b(?:my|your|his|her|its|our|their)\b(?= )/;
const REFLEXIVE_PRONOUN = /\b\w+sel(?:f|ves)\b/;

const isDirectObject = (tokens: Token[]): boolean =>
  (tokens.length === 1 && OBJECT_PRONOUN.test(tokens[0].word)) ||
  (tokens.length === 2 && DETERMINER.test(tokens[0].word));

/** Tells "put it on" from "put it on the table", where a noun phrase follows. */
const isParticle = (word: string, nextWord: string): boolean =>
  (ADVERB_PARTICLE.test(word) && nextWord !== 'of') ||
  (DIRECTION_PARTICLE.test(word) && !DETERMINER.test(nextWord)) ||
  (PREPOSITION_PARTICLE.test(word) &&
    (nextWord === '' || WORD_AFTER_PARTICLE.test(nextWord)));

/** Splits the tokens of `text` at punctuation, which no phrase crosses. */
export const splitClauses = (text: string): Token[][] =>
  splitBetween(
    tokenizeText(text),
    (token, nextToken) => text.slice(token.end, nextToken.start).trim() !== '',
  );

/**
 * The runs of 1 to 5 words from `clause[startIndex]`, longest first, and the verb and particle
 * of each run that has an object between them ("called it off").
 */
export const listPhraseCandidates = (
  clause: Token[],
  startIndex: number,
): PhraseCandidate[] => {
  const candidates: PhraseCandidate[] = [];
  const previousWord = clause[startIndex - 1]?.word ?? '';
  const maxEndIndex = Math.min(
    startIndex + MAX_PHRASE_WORD_COUNT,
    clause.length,
  );

  for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex--) {
    const tokens = clause.slice(startIndex, endIndex);
    const lastToken = clause[endIndex - 1];
    const nextWord = clause[endIndex]?.word ?? '';
    candidates.push({tokens, previousWord, nextWord});
    if (
      isDirectObject(tokens.slice(1, -1)) &&
      isParticle(lastToken.word, nextWord)
    ) {
      candidates.push({tokens: [tokens[0], lastToken], previousWord, nextWord});
    }
  }
  return candidates;
};

/** The candidate as printed, then as a dictionary lists it: "made up one's mind". */
export const listSpellings = ({tokens}: PhraseCandidate): string[] => {
  const printedSpelling = removePossessive(
    tokens.map(token => token.word).join(' '),
  );
  const genericSpelling = printedSpelling
    .replace(POSSESSIVE_PRONOUN, "one's")
    .replace(REFLEXIVE_PRONOUN, 'oneself');
  return genericSpelling === printedSpelling
    ? [printedSpelling]
    : [printedSpelling, genericSpelling];
};
