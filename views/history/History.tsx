import {useState, type FC} from 'react';
import {useIntl} from 'react-intl';
import {TextButton} from '../../components/controls/TextButton';
import {ClearListDialog} from '../../components/dialogs/ClearListDialog';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {EmptyList} from '../../components/lists/EmptyList';
import {commonMessages, tabMessages} from '../../components/messages';
import {useVisibleSelector} from '../../helpers/visibility';
import {selectHistoryItems} from '../../store/history';
import {HistoryList} from './HistoryList';
import {messages} from './messages';

export const History: FC = () => {
  const {formatMessage} = useIntl();
  const items = useVisibleSelector(selectHistoryItems);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <Screen tab="History">
      <ScreenHeader title={formatMessage(tabMessages.History)}>
        {items.length > 0 && (
          <TextButton
            label={formatMessage(commonMessages.clearAll)}
            onPress={() => setIsDialogVisible(true)}
          />
        )}
      </ScreenHeader>
      {items.length > 0 ? (
        <HistoryList items={items} />
      ) : (
        <EmptyList
          glyph="history"
          title={formatMessage(messages.emptyTitle)}
          description={formatMessage(messages.emptyDescription)}
        />
      )}
      <ClearListDialog
        listName="history"
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
      />
    </Screen>
  );
};
