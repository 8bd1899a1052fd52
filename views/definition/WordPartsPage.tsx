import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ThemedText} from '../../components/ThemedText';
import type {WordPart} from '../../dictionary/types';
import {MAX_COMPACT_FONT_SCALE} from '../../helpers/typography';
import {formatWordParts} from '../../helpers/wordText';
import type {SheetPage} from '../../store/sheet';
import {Corrections} from './Corrections';
import {EntryLinks} from './EntryLinks';
import {messages} from './messages';
import {PageLayout} from './PageLayout';
import {SentenceAndNote} from './SentenceAndNote';
import {SheetHeadword} from './SheetHeadword';

interface Props extends SheetPage {
  parts: WordPart[];
}

/** Links to each part and shows no senses, because "unelected" does not mean "elect". */
export const WordPartsPage: FC<Props> = ({word, sentence, parts}) => {
  const {formatMessage} = useIntl();
  return (
    <PageLayout
      title={<SheetHeadword text={word} />}
      subtitle={
        <ThemedText
          variant="body"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatMessage(messages.partsDescription, {
            parts: formatWordParts(parts),
          })}
        </ThemedText>
      }>
      <EntryLinks
        words={parts.map(part => part.headword)}
        sentence={sentence}
      />
      <SentenceAndNote headword={word} sentence={sentence} />
      <Corrections word={word} sentence={sentence} />
    </PageLayout>
  );
};
