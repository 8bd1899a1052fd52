import {isSameDay} from 'date-fns/isSameDay';
import type {HistoryItem} from '../../store/history';

interface DayBoundaries {
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** Compares a row with its neighbors only, so grouping costs nothing for rows off the screen. */
export const findDayBoundaries = (
  items: readonly HistoryItem[],
  index: number,
): DayBoundaries => {
  const isOnSameDay = (neighbor: HistoryItem | undefined) =>
    neighbor !== undefined &&
    isSameDay(neighbor.lookedUpAt, items[index].lookedUpAt);
  return {
    isFirstOfDay: !isOnSameDay(items[index - 1]),
    isLastOfDay: !isOnSameDay(items[index + 1]),
  };
};
