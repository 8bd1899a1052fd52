import {useState, type FC} from 'react';
import {useIntl} from 'react-intl';
import {
  ClearListDialog,
  type ListName,
} from '../../components/dialogs/ClearListDialog';
import {SettingsRow} from '../../components/lists/SettingsRow';
import {SettingsSection} from '../../components/lists/SettingsSection';
import {selectHistoryCount} from '../../store/history';
import {useAppSelector} from '../../store/hooks';
import {selectVocabCount} from '../../store/vocabulary';
import {messages} from './messages';

export const WordsSection: FC = () => {
  const {formatMessage} = useIntl();
  const isHistoryEmpty = useAppSelector(
    state => selectHistoryCount(state) === 0,
  );
  const isVocabularyEmpty = useAppSelector(
    state => selectVocabCount(state) === 0,
  );
  const [listToClear, setListToClear] = useState<ListName | null>(null);
  const closeDialog = () => setListToClear(null);

  return (
    <>
      <SettingsSection
        title={formatMessage(messages.wordsTitle)}
        footer={formatMessage(messages.wordsFooter)}>
        <SettingsRow
          glyph="delete"
          label={formatMessage(messages.clearHistory)}
          isDestructive
          disabled={isHistoryEmpty}
          onPress={() => setListToClear('history')}
        />
        <SettingsRow
          glyph="delete"
          label={formatMessage(messages.clearVocabulary)}
          isDestructive
          disabled={isVocabularyEmpty}
          onPress={() => setListToClear('vocabulary')}
        />
      </SettingsSection>
      <ClearListDialog
        listName="history"
        isVisible={listToClear === 'history'}
        onClose={closeDialog}
      />
      <ClearListDialog
        listName="vocabulary"
        isVisible={listToClear === 'vocabulary'}
        onClose={closeDialog}
      />
    </>
  );
};
