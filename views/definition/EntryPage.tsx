import type {FC} from 'react';
import {useIntl} from 'react-intl';
import type {DictEntry, LookupResult} from '../../dictionary/types';
import type {SheetPage} from '../../store/sheet';
import {EntryLinks} from './EntryLinks';
import {EntryToolbar} from './EntryToolbar';
import {messages} from './messages';
import {PageLayout} from './PageLayout';
import {RelatedWords} from './RelatedWords';
import {SenseGroups} from './SenseGroups';
import {SentenceAndNote} from './SentenceAndNote';
import {SheetCard} from './SheetCard';
import {SheetHeadword} from './SheetHeadword';

interface Props
  extends SheetPage, Pick<LookupResult, 'alternateHeadwords' | 'formSenses'> {
  entry: DictEntry;
}

export const EntryPage: FC<Props> = ({
  word,
  sentence,
  entry,
  alternateHeadwords,
  formSenses,
}) => {
  const {formatMessage} = useIntl();
  return (
    <PageLayout
      title={<SheetHeadword text={entry.headword} />}
      subtitle={<EntryToolbar word={word} sentence={sentence} entry={entry} />}>
      <EntryLinks
        currentHeadword={entry.headword}
        sentence={sentence}
        words={alternateHeadwords}
      />
      <SentenceAndNote headword={entry.headword} sentence={sentence} />
      <SenseGroups senses={entry.senses} />
      {formSenses.length > 0 && (
        <SheetCard
          title={formatMessage(messages.formSensesTitle, {word})}
          gap={12}>
          <SenseGroups senses={formSenses} />
        </SheetCard>
      )}
      <RelatedWords
        title={formatMessage(messages.synonyms)}
        words={entry.synonyms}
      />
      <RelatedWords
        title={formatMessage(messages.antonyms)}
        words={entry.antonyms}
        isOutlined
      />
    </PageLayout>
  );
};
