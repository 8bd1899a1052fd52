import type {Dictionary} from '../dictionary/types';
import type {Token} from './tokenizeText';
import type {WordChip} from './types';

const MAX_CHIP_COUNT = 40;

export const selectChips = (
  tokens: Token[],
  tappedToken: Token | null,
  dictionary: Dictionary,
): WordChip[] => {
  const tokensByWord = new Map<string, Token>();
  tokens.forEach(token => {
    if (token === tappedToken || !tokensByWord.has(token.word)) {
      tokensByWord.set(token.word, token);
    }
  });
  return Array.from(tokensByWord.values(), (token, index) => {
    const {score, isRare} = dictionary.getWordFrequency(token.word);
    return {token, index, isRare, rank: token === tappedToken ? -1 : score};
  })
    .sort((a, b) => a.rank - b.rank || a.index - b.index)
    .slice(0, MAX_CHIP_COUNT)
    .sort((a, b) => a.index - b.index)
    .map(({token: {word, start, end}, isRare}) => ({
      word,
      isRare,
      span: {start, end},
    }));
};
