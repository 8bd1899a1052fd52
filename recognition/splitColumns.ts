import {splitBetween} from './arrays';
import type {Row} from './groupRows';
import type {Segment} from './measureSegments';

/** A gap in a single row is a wide space, not a gutter. */
const MIN_COLUMN_ROW_COUNT = 2;
/** Wide spaces in two consecutive rows can overlap by chance, but only narrowly. */
const MIN_ROW_COUNT_AT_NARROW_GUTTER = 3;

/** The x that lies in the most gaps between side-by-side segments; null without gaps. */
const findGutterX = (rows: Row[]): number | null => {
  const segments = rows.flat();
  const gapEdges = segments.slice(1).flatMap((segment, index) => {
    const previous = segments[index];
    const gapLeft = Math.min(previous.right, segment.right);
    const gapRight = Math.max(previous.left, segment.left);
    // Adjacent columns need not share baselines, so a pair can span two rows.
    const isSideBySide =
      gapLeft < gapRight &&
      Math.abs(segment.startY - previous.endY) <= segment.textHeight;
    return isSideBySide
      ? [
          {x: gapLeft, delta: 1},
          {x: gapRight, delta: -1},
        ]
      : [];
  });

  let gutterX: number | null = null;
  let gapCount = 0;
  let maxGapCount = 0;
  for (const {x, delta} of gapEdges.sort((a, b) => a.x - b.x)) {
    if (gapCount > maxGapCount) {
      maxGapCount = gapCount;
      gutterX = x;
    }
    gapCount += delta;
  }
  return gutterX;
};

const filterSegments = (
  rows: Row[],
  predicate: (segment: Segment) => boolean,
): Row[] =>
  rows.map(row => row.filter(predicate)).filter(row => row.length > 0);

const splitAtGutter = (rows: Row[], gutterX: number): Row[][] => [
  filterSegments(rows, ({left}) => left < gutterX),
  filterSegments(rows, ({left}) => left >= gutterX),
];

const hasColumnOnEachSide = (rows: Row[], gutterX: number): boolean => {
  const [leftRows, rightRows] = splitAtGutter(rows, gutterX);
  const isNarrow = leftRows
    .flat()
    .some(({right, textHeight}) => gutterX - right < textHeight);
  return (
    Math.min(leftRows.length, rightRows.length) >=
    (isNarrow ? MIN_ROW_COUNT_AT_NARROW_GUTTER : MIN_COLUMN_ROW_COUNT)
  );
};

/**
 * Splits `rows` into columns in reading order, by recursive XY-cut. Rows that cross a
 * gutter, such as a heading, form a column of their own.
 */
export const splitColumns = (rows: Row[]): Row[][] => {
  const gutterX = findGutterX(rows);
  if (gutterX === null) {
    return [rows];
  }
  const crossesGutter = (row: Row) =>
    row.some(({left, right}) => left < gutterX && right > gutterX);
  const hasColumns = (band: Row[]) =>
    !band.some(crossesGutter) && hasColumnOnEachSide(band, gutterX);

  const bands = splitBetween(
    rows,
    (row, nextRow) => crossesGutter(row) !== crossesGutter(nextRow),
  );
  if (!bands.some(hasColumns)) {
    return [rows];
  }
  return splitBetween(
    bands,
    (band, nextBand) => hasColumns(band) || hasColumns(nextBand),
  )
    .map(adjacentBands => adjacentBands.flat())
    .flatMap(band => (hasColumns(band) ? splitAtGutter(band, gutterX) : [band]))
    .flatMap(splitColumns);
};
