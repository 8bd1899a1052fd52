import type {Dictionary} from '../../dictionary/types';

interface SearchResult {
  words: string[];
  /** True when nothing matched and `words` are spelling suggestions. */
  isSuggestion: boolean;
}

export const searchDictionary = (
  query: string,
  dictionary: Dictionary,
): SearchResult => {
  const words = dictionary.searchByPrefix(query);
  return words.length > 0
    ? {words, isSuggestion: false}
    : {words: dictionary.suggestHeadwords(query), isSuggestion: true};
};
