import type {Dictionary} from '../dictionary/types';
import {
  DETERMINER,
  listPhraseCandidates,
  listSpellings,
  MAX_PHRASE_WORD_COUNT,
  type PhraseCandidate,
  splitClauses,
} from './phraseCandidates';
import type {Sentence} from './types';

/** Dictionary phrases whose words, when adjacent in a text, seldom have the listed meaning. */
const COINCIDENTAL_PHRASES = [
  // "the street", "and how", "be on"
  /^(?:the|and|be|have|do) \S+$/,
  // "in this", "quite a"
  /^\S+ (?:this|that|an?)$/,
  // The noun "looking at", which also matches the verb "look at".
  /^\w*[aeiouy]\w*ing (?:at|for|in|on|up|upon|out|off|over|away|back|down)$/,
];
// Idioms only at the end of a clause: "she came to", but not "came to the house".
const CLAUSE_FINAL_PHRASE = /^(?:(?:come|go|get) to|\S+ it)$/;
const ENDS_WITH_IN = /^\S+ in$/;

const isFalsePositive = (
  headword: string,
  {previousWord, nextWord}: PhraseCandidate,
  dictionary: Dictionary,
): boolean => {
  // "her" can also be an object: "let her go on".
  const startsWithNoun =
    DETERMINER.test(previousWord) && previousWord !== 'her';
  return (
    COINCIDENTAL_PHRASES.some(pattern => pattern.test(headword)) ||
    (CLAUSE_FINAL_PHRASE.test(headword) && nextWord !== '') ||
    // "sat in the dark"
    (ENDS_WITH_IN.test(headword) && DETERMINER.test(nextWord)) ||
    // "put his pipe down"
    (startsWithNoun &&
      dictionary.summarizeWord(headword)?.firstSense.pos === 'verb')
  );
};

const listCandidatesWithWord = ({
  text,
  wordSpan,
}: Sentence): PhraseCandidate[] =>
  splitClauses(text).flatMap(clause => {
    const wordIndex = clause.findIndex(token => token.start === wordSpan.start);
    const isWordInRange = (startIndex: number) =>
      startIndex <= wordIndex && wordIndex < startIndex + MAX_PHRASE_WORD_COUNT;
    return clause
      .flatMap((_, startIndex) =>
        isWordInRange(startIndex)
          ? listPhraseCandidates(clause, startIndex)
          : [],
      )
      .filter(
        ({tokens}) => tokens.length > 1 && tokens.includes(clause[wordIndex]),
      );
  });

const isPartOf = (
  candidate: PhraseCandidate,
  other: PhraseCandidate,
): boolean =>
  candidate.tokens.length < other.tokens.length &&
  candidate.tokens.every(token => other.tokens.includes(token));

/** The headwords of the longest dictionary phrases in `sentence` that include its word. */
export const findPhrases = (
  sentence: Sentence,
  dictionary: Dictionary,
): string[] => {
  const matches = listCandidatesWithWord(sentence).flatMap(candidate =>
    listSpellings(candidate)
      .flatMap(spelling => dictionary.findHeadwords(spelling))
      .filter(headword => !isFalsePositive(headword, candidate, dictionary))
      .map(headword => ({headword, candidate})),
  );
  const longestMatches = matches.filter(
    match => !matches.some(other => isPartOf(match.candidate, other.candidate)),
  );
  return [...new Set(longestMatches.map(match => match.headword))];
};
