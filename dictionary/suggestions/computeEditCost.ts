export const MAX_EDIT_COUNT = 2;

const DEFAULT_COST = 1;
const OMISSION_COST = 0.8;
const TRANSPOSITION_COST = 0.7;
const SIMILAR_SOUND_COST = 0.75;
const DOUBLED_LETTER_COST = 0.5;
const NON_LETTER_COST = 0.5;

const SIMILAR_SOUND_GROUPS = ['aeiouy', 'csz', 'ckq', 'gj', 'mn'];

const isLetter = (character: string) => character >= 'a' && character <= 'z';

const getSubstitutionCost = (actual: string, expected: string): number => {
  if (!isLetter(actual)) {
    return NON_LETTER_COST;
  }
  const soundsSimilar = SIMILAR_SOUND_GROUPS.some(
    group => group.includes(actual) && group.includes(expected),
  );
  return soundsSimilar ? SIMILAR_SOUND_COST : DEFAULT_COST;
};

const computeCostFrom = (
  input: string,
  candidate: string,
  inputStart: number,
  candidateStart: number,
  editBudget: number,
): number => {
  const lengthDifference =
    input.length - inputStart - (candidate.length - candidateStart);
  if (lengthDifference > editBudget || -lengthDifference > editBudget) {
    return Infinity;
  }
  let i = inputStart;
  let j = candidateStart;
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
  const budget = editBudget - 1;
  const afterSubstitution = computeCostFrom(
    input,
    candidate,
    i + 1,
    j + 1,
    budget,
  );
  const isTransposed =
    input[i] === candidate[j + 1] && input[i + 1] === candidate[j];
  return Math.min(
    afterSubstitution === Infinity
      ? Infinity
      : afterSubstitution + getSubstitutionCost(input[i], candidate[j]),
    computeCostFrom(input, candidate, i + 1, j, budget) +
      (input[i] === input[i - 1] ? DOUBLED_LETTER_COST : DEFAULT_COST),
    computeCostFrom(input, candidate, i, j + 1, budget) +
      (candidate[j] === candidate[j - 1] ? DOUBLED_LETTER_COST : OMISSION_COST),
    isTransposed
      ? computeCostFrom(input, candidate, i + 2, j + 2, budget) +
          TRANSPOSITION_COST
      : Infinity,
  );
};

/**
 * The Damerau distance, with likely mistakes costing less than 1. Returns Infinity when it
 * takes more than `MAX_EDIT_COUNT` edits.
 */
export const computeEditCost = (input: string, candidate: string): number =>
  computeCostFrom(input, candidate, 0, 0, MAX_EDIT_COUNT);
