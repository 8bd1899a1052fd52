import type {Dictionary} from '../../dictionary/types';

type Row = string[];

/** A percentage by metric name. */
type Scores = Record<string, number>;

const computePercentage = <Item>(
  items: Item[],
  isHit: (item: Item) => boolean,
  getWeight: (item: Item) => number = () => 1,
): number => {
  const sumWeights = (subset: Item[]) =>
    subset.reduce((sum, item) => sum + getWeight(item), 0);
  return (100 * sumWeights(items.filter(isHit))) / sumWeights(items);
};

/** Scores rows of `word` and `count`. */
export const scoreCoverage = (dictionary: Dictionary, rows: Row[]): Scores => {
  const opensEntry = ([word]: Row) =>
    dictionary.lookUpWord(word).entry !== null;
  return {
    tokens: computePercentage(rows, opensEntry, ([, count]) => Number(count)),
    'distinct words': computePercentage(rows, opensEntry),
  };
};

/** Scores rows of `form`, `lemma` and an optional `count`. */
export const scoreLemmas = (dictionary: Dictionary, rows: Row[]): Scores => {
  const outcomes = rows.map(([form, lemma, count = '1']) => {
    const {entry, alternateHeadwords} = dictionary.lookUpWord(form);
    const headwords = [entry?.headword, ...alternateHeadwords];
    return {
      index: headwords.indexOf(lemma.toLowerCase()),
      count: Number(count),
    };
  });
  const getCount = ({count}: {count: number}) => count;
  return {
    'shown first': computePercentage(
      outcomes,
      ({index}) => index === 0,
      getCount,
    ),
    'within one tap': computePercentage(
      outcomes,
      ({index}) => index >= 0,
      getCount,
    ),
  };
};

/** Scores rows of `input` and `expected`. An input that opens a wrong entry is a miss. */
export const scoreCorrections = (
  dictionary: Dictionary,
  rows: Row[],
): Scores => {
  const indexes = rows.map(([input, expected]) => {
    const {entry} = dictionary.lookUpWord(input);
    const headwords = entry
      ? [entry.headword]
      : dictionary.suggestHeadwords(input);
    const expectedHeadword = dictionary.lookUpWord(expected).entry?.headword;
    return headwords.findIndex(
      headword => headword === expected || headword === expectedHeadword,
    );
  });
  return {
    first: computePercentage(indexes, index => index === 0),
    'top 3': computePercentage(indexes, index => index >= 0),
  };
};
