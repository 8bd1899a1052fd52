import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {IconButton} from '../../components/controls/IconButton';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {EmptyList} from '../../components/lists/EmptyList';
import {tabMessages} from '../../components/messages';
import {useVisibleSelector} from '../../helpers/visibility';
import {useAppDispatch} from '../../store/hooks';
import {exportVocabulary} from '../../store/thunks/vocabulary';
import {selectVocabItems} from '../../store/vocabulary';
import {messages} from './messages';
import {VocabularyList} from './VocabularyList';

export const Vocabulary: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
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
        <IconButton
          label={formatMessage(messages.export)}
          glyph="share-alt"
          color="accent"
          background="surface"
          onPress={() => dispatch(exportVocabulary())}
        />
      </ScreenHeader>
      <VocabularyList items={items} />
    </Screen>
  );
};
