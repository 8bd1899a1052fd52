import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ThemedText} from '../../components/ThemedText';
import type {SheetPage} from '../../store/sheet';
import {Corrections} from './Corrections';
import {EntryLinks} from './EntryLinks';
import {messages} from './messages';
import {PageLayout} from './PageLayout';
import {PageSubtitle} from './PageSubtitle';
import {SentenceAndNote} from './SentenceAndNote';

export const NotFoundPage: FC<SheetPage> = ({word, sentence}) => {
  const {formatMessage} = useIntl();
  return (
    <PageLayout
      title={
        <ThemedText role="heading" variant="heading" numberOfLines={3}>
          {formatMessage(messages.notFoundTitle, {word})}
        </ThemedText>
      }
      subtitle={
        <PageSubtitle>
          {formatMessage(messages.notFoundDescription)}
        </PageSubtitle>
      }>
      <EntryLinks words={[]} sentence={sentence} />
      {/* A word that was saved with an earlier dictionary keeps its note. */}
      <SentenceAndNote headword={word} sentence={null} />
      <Corrections word={word} sentence={sentence} />
    </PageLayout>
  );
};
