import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {TextButton} from '../../components/controls/TextButton';
import {useAppDispatch} from '../../store/hooks';
import {openSearch} from '../../store/thunks/navigation';
import {messages} from './messages';

export const SearchLink: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  return (
    <TextButton
      label={formatMessage(messages.searchInstead)}
      onPress={() => dispatch(openSearch())}
    />
  );
};
