import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ThemedText} from '../../components/ThemedText';
import {MAX_COMPACT_FONT_SCALE} from '../../helpers/typography';
import type {SheetPage} from '../../store/sheet';
import {Corrections} from './Corrections';
import {EntryLinks} from './EntryLinks';
import {messages} from './messages';
import {PageLayout} from './PageLayout';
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
        <ThemedText
          variant="body"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatMessage(messages.notFoundDescription)}
        </ThemedText>
      }>
      <EntryLinks words={[]} sentence={sentence} />
      {/* A word that was saved with an earlier dictionary keeps its note. */}
      <SentenceAndNote headword={word} sentence={null} />
      <Corrections word={word} sentence={sentence} />
    </PageLayout>
  );
};
