import type {FC} from 'react';
import type {CameraViewProps} from '../../services/Camera';
import {CameraPreview} from './CameraPreview';
import {useBackCamera} from './useBackCamera';

export const CameraView: FC<CameraViewProps> = props => {
  const device = useBackCamera(() => props.onFailure('missing'));
  return device ? <CameraPreview {...props} device={device} /> : null;
};
