import type {Dictionary} from '../dictionary/types';
import {splitBetween} from './arrays';
import {tokenizeText} from './tokenizeText';
import type {Sentence} from './types';

const MAX_PHRASE_WORD_COUNT = 4;

export const findPhrases = (
  {text, wordSpan}: Sentence,
  dictionary: Dictionary,
): string[] => {
  const clauses = splitBetween(
    tokenizeText(text),
    (token, nextToken) => text.slice(token.end, nextToken.start).trim() !== '',
  );
  const headwords = clauses.flatMap(clause =>
    clause.flatMap((first, index) =>
      clause
        .slice(index + 1, index + MAX_PHRASE_WORD_COUNT)
        .flatMap((last, offset) =>
          first.start <= wordSpan.start && last.end >= wordSpan.end
            ? dictionary.findHeadwords(
                clause
                  .slice(index, index + offset + 2)
                  .map(token => token.word)
                  .join(' '),
              )
            : [],
        ),
    ),
  );
  return [...new Set(headwords)];
};
