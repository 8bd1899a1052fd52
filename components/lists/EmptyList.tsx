import type {ComponentProps, FC} from 'react';
import {useIntl} from 'react-intl';
import {useAppDispatch} from '../../store/hooks';
import {switchTab} from '../../store/thunks/navigation';
import {Button} from '../controls/Button';
import {MessagePanel} from '../layout/MessagePanel';
import {commonMessages} from '../messages';

export const EmptyList: FC<
  ComponentProps<typeof MessagePanel>
> = panelProps => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  return (
    <MessagePanel {...panelProps}>
      <Button
        label={formatMessage(commonMessages.scanWord)}
        variant="secondary"
        glyph="scan"
        onPress={() => dispatch(switchTab('Scanner'))}
      />
    </MessagePanel>
  );
};
