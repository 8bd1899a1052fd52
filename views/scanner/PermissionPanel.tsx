import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/controls/Button';
import {MessagePanel} from '../../components/layout/MessagePanel';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch} from '../../store/hooks';
import {requestCameraPermission} from '../../store/thunks/device';
import {messages} from './messages';
import {SearchLink} from './SearchLink';

interface Props {
  canRequest: boolean;
}

export const PermissionPanel: FC<Props> = ({canRequest}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {cameraPermission} = useServices();
  return (
    <MessagePanel
      glyph="camera"
      title={formatMessage(messages.permissionTitle)}
      description={formatMessage(messages.permissionDescription)}>
      {canRequest && (
        <Button
          label={formatMessage(messages.allowCamera)}
          onPress={() => dispatch(requestCameraPermission())}
        />
      )}
      <Button
        label={formatMessage(messages.openSettings)}
        variant={canRequest ? 'secondary' : 'primary'}
        onPress={() => cameraPermission.openSettings()}
      />
      <SearchLink />
    </MessagePanel>
  );
};
