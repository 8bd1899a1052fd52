import type {FC} from 'react';
import {Screen} from '../../components/layout/Screen';
import {ColorSchemeContext} from '../../helpers/theme';
import {selectCameraPermission} from '../../store/device';
import {useAppSelector} from '../../store/hooks';
import {selectCameraFailure} from '../../store/scanner';
import {CameraFailurePanel} from './CameraFailurePanel';
import {PermissionPanel} from './PermissionPanel';
import {Viewfinder} from './Viewfinder';

export const Scanner: FC = () => {
  const permission = useAppSelector(selectCameraPermission);
  const cameraFailure = useAppSelector(selectCameraFailure);

  if (permission !== 'granted') {
    return (
      <Screen tab="Scanner">
        <PermissionPanel canRequest={permission === 'requestable'} />
      </Screen>
    );
  }
  if (cameraFailure !== null) {
    return (
      <Screen tab="Scanner">
        <CameraFailurePanel failure={cameraFailure} />
      </Screen>
    );
  }
  return (
    <ColorSchemeContext value="dark">
      <Viewfinder />
    </ColorSchemeContext>
  );
};
