import {removeAccents} from '../dictionary/normalizeWord';
import type {Dictionary} from '../dictionary/types';
import {
  listPhraseCandidates,
  listSpellings,
  type PhraseCandidate,
  splitClauses,
} from './phraseCandidates';
import type {TextSpan} from './types';

/** The first occurrence in `text` of `headword` or one of its forms. */
export const findHeadwordSpan = (
  text: string,
  headword: string,
  dictionary: Dictionary,
): TextSpan | null => {
  const wordCount = headword.split(' ').length;

  // The direct comparison finds a saved headword that the dictionary no longer has.
  const isForm = (candidate: PhraseCandidate) =>
    candidate.tokens.length === wordCount &&
    listSpellings(candidate).some(
      spelling =>
        removeAccents(spelling) === headword ||
        dictionary.findHeadwords(spelling).includes(headword),
    );

  // A chip also opens its headword from another spelling: "ice-cream", "walketh".
  const isVariant = ({tokens}: PhraseCandidate) => {
    const summary =
      tokens.length === 1 ? dictionary.summarizeWord(tokens[0].word) : null;
    return summary?.headword === headword && summary.parts.length === 0;
  };

  const candidates = splitClauses(text).flatMap(clause =>
    clause.flatMap((_, startIndex) => listPhraseCandidates(clause, startIndex)),
  );
  const tokens = (candidates.find(isForm) ?? candidates.find(isVariant))
    ?.tokens;
  return tokens
    ? {start: tokens[0].start, end: tokens[tokens.length - 1].end}
    : null;
};
