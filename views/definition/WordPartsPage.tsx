import type {FC} from 'react';
import {useIntl} from 'react-intl';
import type {WordPart} from '../../dictionary/types';
import {formatWordParts} from '../../helpers/wordText';
import type {SheetPage} from '../../store/sheet';
import {Corrections} from './Corrections';
import {EntryLinks} from './EntryLinks';
import {messages} from './messages';
import {PageLayout} from './PageLayout';
import {PageSubtitle} from './PageSubtitle';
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
        <PageSubtitle>
          {formatMessage(messages.partsDescription, {
            parts: formatWordParts(parts),
          })}
        </PageSubtitle>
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
