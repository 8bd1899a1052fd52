import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {EmptyList} from '../../components/lists/EmptyList';
import {tabMessages} from '../../components/messages';
import {useVisibleSelector} from '../../helpers/visibility';
import {selectVocabItems} from '../../store/vocabulary';
import {ExportButton} from './ExportButton';
import {messages} from './messages';
import {VocabularyList} from './VocabularyList';

export const Vocabulary: FC = () => {
  const {formatMessage} = useIntl();
  const items = useVisibleSelector(selectVocabItems);
  const title = formatMessage(tabMessages.Vocabulary);

  if (items.length === 0) {
    return (
      <Screen tab="Vocabulary">
        <ScreenHeader title={title} />
        <EmptyList
          glyph="star"
          title={formatMessage(messages.emptyTitle)}
          description={formatMessage(messages.emptyDescription)}
        />
      </Screen>
    );
  }
  return (
    <Screen tab="Vocabulary">
      <ScreenHeader
        title={title}
        subtitle={formatMessage(messages.wordCount, {count: items.length})}>
        <ExportButton />
      </ScreenHeader>
      <VocabularyList items={items} />
    </Screen>
  );
};
