import type {FC} from 'react';
import {useIntl} from 'react-intl';
import type {ViewStyle} from 'react-native';
import {TextButton} from '../../components/controls/TextButton';
import {messages} from './messages';

interface Props {
  hiddenCount: number;
  style: ViewStyle;
  onPress(): void;
}

export const ShowMoreButton: FC<Props> = ({hiddenCount, ...buttonProps}) => {
  const {formatMessage} = useIntl();
  return (
    hiddenCount > 0 && (
      <TextButton
        label={formatMessage(messages.showMore, {count: hiddenCount})}
        variant="smallButton"
        {...buttonProps}
      />
    )
  );
};
