import {useMemo, type FC} from 'react';
import {CardRow} from '../../components/lists/CardRow';
import {VirtualList} from '../../components/lists/VirtualList';
import {useCurrentTime} from '../../helpers/useCurrentTime';
import {useVisibleSelector} from '../../helpers/visibility';
import type {HistoryItem} from '../../store/history';
import {selectVocabItems} from '../../store/vocabulary';
import {findDayBoundaries} from './dayBoundaries';
import {DayTitle} from './DayTitle';
import {HistoryRow} from './HistoryRow';

interface Props {
  items: readonly HistoryItem[];
}

export const HistoryList: FC<Props> = ({items}) => {
  const now = useCurrentTime();
  const vocabItems = useVisibleSelector(selectVocabItems);
  const starredHeadwords = useMemo(
    () => new Set(vocabItems.map(item => item.headword)),
    [vocabItems],
  );
  return (
    <VirtualList
      // The rows are memoized, and a time-zone change alters every row's time.
      key={now.getTimezoneOffset()}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => {
        const {isFirstOfDay, isLastOfDay} = findDayBoundaries(items, index);
        return (
          <>
            {isFirstOfDay && (
              <DayTitle date={new Date(item.lookedUpAt)} now={now} />
            )}
            <CardRow isFirst={isFirstOfDay} isLast={isLastOfDay}>
              <HistoryRow item={item} starredHeadwords={starredHeadwords} />
            </CardRow>
          </>
        );
      }}
    />
  );
};
