import {memo} from 'react';
import {useIntl} from 'react-intl';
import {SwipeableWordRow} from '../../components/lists/SwipeableWordRow';
import {ThemedText} from '../../components/ThemedText';
import {StarButton} from '../../components/words/StarButton';
import {formatLocalTime} from '../../helpers/dates';
import {formatWordSummary} from '../../helpers/wordText';
import {useServices} from '../../services/ServicesContext';
import {removeHistoryItem, type HistoryItem} from '../../store/history';
import {useAppDispatch} from '../../store/hooks';
import {openSheet} from '../../store/thunks/sheet';
import {toggleStar} from '../../store/thunks/vocabulary';
import {messages} from './messages';

interface Props {
  item: HistoryItem;
  starredHeadwords: ReadonlySet<string>;
}

export const HistoryRow = memo<Props>(({item, starredHeadwords}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {dictionary} = useServices();
  const summary = dictionary.summarizeWord(item.word);
  const hasOwnEntry = summary !== null && summary.parts.length === 0;
  return (
    <SwipeableWordRow
      itemId={item.id}
      word={item.word}
      annotation={
        <ThemedText variant="caption" color="textSecondary">
          {formatLocalTime(new Date(item.lookedUpAt))}
        </ThemedText>
      }
      description={summary && formatWordSummary(item.word, summary)}
      accessory={
        hasOwnEntry && (
          <StarButton
            word={summary.headword}
            isStarred={starredHeadwords.has(summary.headword)}
            onPress={() => dispatch(toggleStar(summary.headword))}
          />
        )
      }
      removeLabel={formatMessage(messages.delete)}
      onRemove={() => dispatch(removeHistoryItem(item))}
      onPress={() => dispatch(openSheet(item.word, 'history'))}
    />
  );
});
