/** The lower median, or 0 for no values. */
export const computeMedian = (values: number[]): number =>
  values.slice().sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ??
  0;

/** Splits `items` into runs, between each adjacent pair for which `isBoundary` holds. */
export const splitBetween = <Item>(
  items: Item[],
  isBoundary: (item: Item, nextItem: Item, index: number) => boolean,
): Item[][] => {
  const runs: Item[][] = [];
  let runStart = 0;
  items.forEach((item, index) => {
    if (
      index === items.length - 1 ||
      isBoundary(item, items[index + 1], index)
    ) {
      runs.push(items.slice(runStart, index + 1));
      runStart = index + 1;
    }
  });
  return runs;
};
