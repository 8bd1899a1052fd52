const MAX_EDIT_COUNT = 2;

const DEFAULT_COST = 1;
const OMISSION_COST = 0.8;
const TRANSPOSITION_COST = 0.7;
const SIMILAR_SOUND_COST = 0.75;
const DOUBLED_LETTER_COST = 0.5;
const NON_LETTER_COST = 0.6;
const MERGE_OR_SPLIT_COST = 1.2;

const SIMILAR_SOUND_GROUPS = ['aeiouy', 'csz', 'ckq', 'gj', 'mn'];

const isLetter = (character: string) => character >= 'a' && character <= 'z';

/** Recognizers read two narrow letters as one of these, and one of these as two narrow letters. */
const isWideLetter = (character: string) =>
  character === 'm' || character === 'w';

const getSubstitutionCost = (actual: string, expected: string): number => {
  if (!isLetter(actual)) {
    return NON_LETTER_COST;
  }
  const soundsSimilar = SIMILAR_SOUND_GROUPS.some(
    group => group.includes(actual) && group.includes(expected),
  );
  return soundsSimilar ? SIMILAR_SOUND_COST : DEFAULT_COST;
};

const getExtraCharacterCost = (input: string, index: number): number => {
  if (!isLetter(input[index])) {
    return NON_LETTER_COST;
  }
  return input[index] === input[index - 1] ? DOUBLED_LETTER_COST : DEFAULT_COST;
};

const getOmissionCost = (candidate: string, index: number): number =>
  candidate[index] === candidate[index - 1]
    ? DOUBLED_LETTER_COST
    : OMISSION_COST;

/**
 * The Damerau distance, with likely mistakes costing less than 1. Returns Infinity when it
 * takes more than `MAX_EDIT_COUNT` edits.
 */
export const computeEditCost = (input: string, candidate: string): number => {
  // Compares `input` from index `i` with `candidate` from index `j`. With so few edits, trying
  // each at the first mismatch is cheaper than filling a matrix.
  const computeSuffixCost = (
    i: number,
    j: number,
    editBudget: number,
  ): number => {
    const lengthDifference = input.length - i - (candidate.length - j);
    if (lengthDifference > editBudget || -lengthDifference > editBudget) {
      return Infinity;
    }
    while (i < input.length && input[i] === candidate[j]) {
      i++;
      j++;
    }
    if (i === input.length && j === candidate.length) {
      return 0;
    }
    if (editBudget === 0 || i > input.length || j > candidate.length) {
      return Infinity;
    }
    const nextBudget = editBudget - 1;
    // The cost of an edit is looked up only when the rest of the word can still match.
    let cost = computeSuffixCost(i + 1, j + 1, nextBudget);
    if (cost < Infinity) {
      cost += getSubstitutionCost(input[i], candidate[j]);
    }
    const afterExtraCharacter = computeSuffixCost(i + 1, j, nextBudget);
    if (afterExtraCharacter < cost) {
      cost = Math.min(
        cost,
        afterExtraCharacter + getExtraCharacterCost(input, i),
      );
    }
    const afterOmission = computeSuffixCost(i, j + 1, nextBudget);
    if (afterOmission < cost) {
      cost = Math.min(cost, afterOmission + getOmissionCost(candidate, j));
    }
    if (input[i] === candidate[j + 1] && input[i + 1] === candidate[j]) {
      cost = Math.min(
        cost,
        computeSuffixCost(i + 2, j + 2, nextBudget) + TRANSPOSITION_COST,
      );
    }
    if (isWideLetter(input[i])) {
      cost = Math.min(
        cost,
        computeSuffixCost(i + 1, j + 2, nextBudget) + MERGE_OR_SPLIT_COST,
      );
    }
    if (isWideLetter(candidate[j])) {
      cost = Math.min(
        cost,
        computeSuffixCost(i + 2, j + 1, nextBudget) + MERGE_OR_SPLIT_COST,
      );
    }
    return cost;
  };
  return computeSuffixCost(0, 0, MAX_EDIT_COUNT);
};
