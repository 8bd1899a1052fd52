import {useMemo, useState, type FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {SearchField} from '../../components/controls/SearchField';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {CardRow} from '../../components/lists/CardRow';
import {VirtualList} from '../../components/lists/VirtualList';
import {SCREEN_MARGIN} from '../../helpers/layout';
import type {VocabItem} from '../../store/vocabulary';
import {messages} from './messages';
import {NoMatchPanel} from './NoMatchPanel';
import {ReviewButton} from './ReviewButton';
import {
  filterByPrefix,
  SORT_ORDERS,
  sortVocabItems,
  type SortOrder,
} from './vocabularyQuery';
import {VocabularyRow} from './VocabularyRow';

interface Props {
  items: readonly VocabItem[];
}

export const VocabularyList: FC<Props> = ({items}) => {
  const {formatMessage} = useIntl();
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState<SortOrder>('newest');
  const sortedItems = useMemo(
    () => sortVocabItems(items, sortOrder),
    [items, sortOrder],
  );
  const matchingItems = useMemo(
    () => filterByPrefix(sortedItems, query),
    [sortedItems, query],
  );

  return (
    <>
      <View style={styles.toolbar}>
        <SearchField
          label={formatMessage(messages.searchLabel)}
          placeholder={formatMessage(messages.searchPlaceholder)}
          value={query}
          onChangeText={setQuery}
        />
        <SegmentedControl
          label={formatMessage(messages.sortLabel)}
          options={SORT_ORDERS.map(value => ({
            value,
            label: formatMessage(messages[value]),
          }))}
          value={sortOrder}
          onChange={setSortOrder}
        />
      </View>
      {matchingItems.length === 0 ? (
        <NoMatchPanel query={query.trim()} />
      ) : (
        <VirtualList
          data={matchingItems}
          scrollResetKey={`${sortOrder} ${query}`}
          keyExtractor={item => item.id}
          ListHeaderComponent={
            query.trim() === '' ? <ReviewButton items={items} /> : null
          }
          renderItem={({item, index}) => (
            <CardRow
              isFirst={index === 0}
              isLast={index === matchingItems.length - 1}>
              <VocabularyRow item={item} />
            </CardRow>
          )}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingTop: 8,
    paddingBottom: 12,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
