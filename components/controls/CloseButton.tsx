import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {commonMessages} from '../messages';
import {IconButton} from './IconButton';

interface Props {
  onPress(): void;
}

export const CloseButton: FC<Props> = ({onPress}) => {
  const {formatMessage} = useIntl();
  return (
    <IconButton
      label={formatMessage(commonMessages.close)}
      glyph="close"
      color="textSecondary"
      onPress={onPress}
    />
  );
};
