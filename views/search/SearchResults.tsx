import {useMemo, type FC} from 'react';
import {useIntl} from 'react-intl';
import {MessagePanel} from '../../components/layout/MessagePanel';
import {SectionTitle} from '../../components/layout/SectionTitle';
import {CardRow} from '../../components/lists/CardRow';
import {VirtualList} from '../../components/lists/VirtualList';
import {WordRow} from '../../components/lists/WordRow';
import {commonMessages} from '../../components/messages';
import {formatWordSummary} from '../../helpers/wordText';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch} from '../../store/hooks';
import {openSheet} from '../../store/thunks/sheet';
import {messages} from './messages';
import {searchDictionary} from './searchDictionary';

interface Props {
  query: string;
}

export const SearchResults: FC<Props> = ({query}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {dictionary} = useServices();
  const {words, isSuggestion} = useMemo(
    () => searchDictionary(query, dictionary),
    [query, dictionary],
  );

  if (words.length === 0) {
    return (
      <MessagePanel
        isCompact
        glyph="search"
        title={formatMessage(messages.noMatchTitle)}
        description={formatMessage(messages.noMatchDescription)}
      />
    );
  }
  return (
    <VirtualList
      data={words}
      scrollResetKey={query}
      ListHeaderComponent={
        isSuggestion ? (
          <SectionTitle title={formatMessage(commonMessages.didYouMean)} />
        ) : null
      }
      renderItem={({item: word, index}) => {
        const summary = dictionary.summarizeWord(word);
        return (
          <CardRow isFirst={index === 0} isLast={index === words.length - 1}>
            <WordRow
              word={word}
              description={summary && formatWordSummary(word, summary)}
              onPress={() => dispatch(openSheet(word, 'search'))}
            />
          </CardRow>
        );
      }}
    />
  );
};
