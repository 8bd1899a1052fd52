import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/controls/Button';
import {MessagePanel} from '../../components/layout/MessagePanel';
import {useAppDispatch} from '../../store/hooks';
import {openSearch} from '../../store/thunks/navigation';
import {messages} from './messages';

interface Props {
  query: string;
}

export const NoMatchPanel: FC<Props> = ({query}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  return (
    <MessagePanel
      isCompact
      glyph="search"
      title={formatMessage(messages.noMatchTitle)}
      description={formatMessage(messages.noMatchDescription, {query})}>
      <Button
        label={formatMessage(messages.searchDictionary)}
        variant="secondary"
        onPress={() => dispatch(openSearch(query))}
      />
    </MessagePanel>
  );
};
