import {splitBetween} from './arrays';
import {mergeSegments, type Segment} from './measureSegments';
import {isPrice} from './prices';

/** The segments on one baseline across the whole page, from left to right. */
export type Row = Segment[];

/** In text heights. */
const BASELINE_TOLERANCE = 0.6;
/** On a curved page, other rows can start between two segments of one row. */
const CANDIDATE_ROW_COUNT = 3;

const isContinuedBy = (segment: Segment, nextSegment: Segment): boolean => {
  const tolerance =
    BASELINE_TOLERANCE * Math.max(segment.textHeight, nextSegment.textHeight);
  return (
    nextSegment.left > segment.right - tolerance &&
    Math.abs(nextSegment.startY - segment.endY) < tolerance
  );
};

const fitsInRow = (segment: Segment, row: Row): boolean => {
  const previous = row.filter(({left}) => left <= segment.left).pop();
  const next = row.find(({left}) => left > segment.left);
  return (
    (!previous || isContinuedBy(previous, segment)) &&
    (!next || isContinuedBy(segment, next))
  );
};

/** A price belongs to the item on its left, so prices never form a column. */
const attachPrices = (row: Row): Row =>
  splitBetween(row, (_, nextSegment) => !isPrice(nextSegment.text)).map(
    mergeSegments,
  );

/** Returns the rows from top to bottom. */
export const groupRows = (segments: Segment[]): Row[] => {
  const rows: Row[] = [];
  const sortedSegments = segments.slice().sort((a, b) => a.startY - b.startY);
  sortedSegments.forEach(segment => {
    const row = rows
      .slice(-CANDIDATE_ROW_COUNT)
      .find(candidateRow => fitsInRow(segment, candidateRow));
    if (row) {
      row.push(segment);
      row.sort((a, b) => a.left - b.left);
    } else {
      rows.push([segment]);
    }
  });
  return rows.sort((a, b) => a[0].startY - b[0].startY).map(attachPrices);
};
