import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/controls/Button';
import {MessagePanel} from '../../components/layout/MessagePanel';
import {commonMessages} from '../../components/messages';
import type {CameraFailure} from '../../services/Camera';
import {useAppDispatch} from '../../store/hooks';
import {setCameraFailure} from '../../store/scanner';
import {messages} from './messages';
import {SearchLink} from './SearchLink';

interface Props {
  failure: CameraFailure;
}

export const CameraFailurePanel: FC<Props> = ({failure}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  return (
    <MessagePanel
      glyph="camera"
      title={formatMessage(messages[`${failure}Title`])}
      description={formatMessage(messages[`${failure}Description`])}>
      <Button
        label={formatMessage(commonMessages.tryAgain)}
        onPress={() => dispatch(setCameraFailure(null))}
      />
      <SearchLink />
    </MessagePanel>
  );
};
