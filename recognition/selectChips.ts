import type {Dictionary} from '../dictionary/types';
import type {PageLine} from './composePage';
import type {Token} from './tokenizeText';
import type {WordChip} from './types';

interface Occurrence {
  token: Token;
  isIllegible: boolean;
  isCropped: boolean;
  /** On the first or last line, or the first or last word of a line. */
  isAtEdge: boolean;
}

const MAX_CHIP_COUNT = 40;

// A shorter word counts as noise.
const MIN_KNOWN_WORD_LENGTH = 3;
const MIN_UNKNOWN_WORD_LENGTH = 4;
const MIN_CROPPED_WORD_LENGTH = 4;

// Lower ranks survive the cap. Every other word ranks by its frequency score.
const TAPPED_RANK = -1;
const NOISE_RANK = Number.MAX_SAFE_INTEGER;

/** One per word, in order of first appearance: the tapped one, or the first intact one. */
const selectOccurrences = (
  tokens: Token[],
  lines: PageLine[],
  tappedToken: Token | null,
): Occurrence[] => {
  const occurrences = new Map<string, Occurrence>();
  let lineIndex = 0;

  tokens.forEach((token, index) => {
    while (lines[lineIndex].end <= token.start) {
      lineIndex += 1;
    }
    const {start, end, isIllegible, isCropped} = lines[lineIndex];
    const previous = occurrences.get(token.word);
    const isPreferred =
      token.word === tappedToken?.word
        ? token === tappedToken
        : previous?.isIllegible || previous?.isCropped;
    if (isPreferred || !previous) {
      const isAtEdge =
        lineIndex === 0 ||
        lineIndex === lines.length - 1 ||
        token.start === start ||
        (tokens[index + 1]?.start ?? end) >= end;
      occurrences.set(token.word, {token, isIllegible, isCropped, isAtEdge});
    }
  });
  return Array.from(occurrences.values());
};

/** What remains of a cropped word is unknown, or a short word by chance: "eve" of "even". */
const isCroppedFragment = (
  {token: {word}, isCropped}: Occurrence,
  dictionary: Dictionary,
): boolean =>
  isCropped &&
  (word.length < MIN_CROPPED_WORD_LENGTH ||
    dictionary.getWordFrequency(word).score === 0);

/**
 * An unknown word is worth a chip inside the text, where it is a name or a misreading
 * that gets suggestions. At the edge it is usually what remains of a cropped word.
 */
const isLikelyNoise = (
  {token: {word}, isIllegible, isAtEdge}: Occurrence,
  score: number,
  dictionary: Dictionary,
): boolean => {
  if (isIllegible) {
    return true;
  }
  if (score > 0) {
    return word.length < MIN_KNOWN_WORD_LENGTH;
  }
  // A derivation or compound has no score, yet opens an entry.
  return (
    word.length < MIN_UNKNOWN_WORD_LENGTH ||
    (isAtEdge && dictionary.summarizeWord(word) === null)
  );
};

/** Drops fragments and, over the cap, noise and then common words, but never the tapped one. */
export const selectChips = (
  tokens: Token[],
  lines: PageLine[],
  tappedToken: Token | null,
  dictionary: Dictionary,
): WordChip[] =>
  selectOccurrences(tokens, lines, tappedToken)
    .filter(
      occurrence =>
        occurrence.token === tappedToken ||
        !isCroppedFragment(occurrence, dictionary),
    )
    .map((occurrence, index) => {
      const {word, start, end} = occurrence.token;
      const {score, isRare} = dictionary.getWordFrequency(word);
      const isNoise = isLikelyNoise(occurrence, score, dictionary);
      const untappedRank = isNoise ? NOISE_RANK : score;
      return {
        chip: {word, isRare: isRare && !isNoise, span: {start, end}},
        rank: occurrence.token === tappedToken ? TAPPED_RANK : untappedRank,
        index,
      };
    })
    .sort((a, b) => a.rank - b.rank || a.index - b.index)
    .slice(0, MAX_CHIP_COUNT)
    .sort((a, b) => a.index - b.index)
    .map(({chip}) => chip);
