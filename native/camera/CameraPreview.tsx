import {useEffect, useImperativeHandle, useRef, useState, type FC} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  type CameraController,
  type CameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';
import type {CameraViewProps} from '../../services/Camera';
import {captureCroppedImage} from './captureCroppedImage';
import {focusCamera} from './focusCamera';
import {useCameraControls} from './useCameraControls';
import {useInterruptionTimeout} from './useInterruptionTimeout';

interface CameraPreviewProps extends CameraViewProps {
  device: CameraDevice;
}

/** On iOS, zoom factor 1 is the widest lens of `device`. */
const getMainLensZoom = (device: CameraDevice): number =>
  device.physicalDevices.some(lens => lens.type === 'ultra-wide-angle')
    ? (device.zoomLensSwitchFactors[0] ?? 1)
    : 1;

export const CameraPreview: FC<CameraPreviewProps> = ({
  ref,
  device,
  isActive,
  zoom,
  isTorchOn,
  onReady,
  onFailure,
}) => {
  const cameraRef = useRef<CameraRef>(null);
  const [runningController, setRunningController] =
    useState<CameraController>();
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });
  const mainLensZoom = getMainLensZoom(device);
  const {startInterruption, endInterruption} = useInterruptionTimeout(
    isActive,
    () => onFailure('busy'),
  );

  useCameraControls(runningController, zoom * mainLensZoom, isTorchOn);

  // A ref, because the session can stop while `captureImage` awaits the focus.
  const canCaptureRef = useRef(false);
  useEffect(() => {
    canCaptureRef.current = isActive && runningController !== undefined;
    return () => {
      canCaptureRef.current = false;
    };
  }, [isActive, runningController]);

  useImperativeHandle(ref, () => ({
    captureImage: async ({focusPoint, guideRect, viewSize}) => {
      if (focusPoint && cameraRef.current && device.supportsFocusMetering) {
        await focusCamera(cameraRef.current, focusPoint);
      }
      // On an inactive connection, AVFoundation raises an exception that Swift cannot catch.
      if (!canCaptureRef.current) {
        throw new Error('The camera session is not running');
      }
      return captureCroppedImage(photoOutput, guideRect, viewSize);
    },
  }));

  const handleStarted = () => {
    endInterruption();
    setRunningController(cameraRef.current?.controller);
    onReady({
      maxZoom: Math.max(1, device.maxZoom / mainLensZoom),
      hasTorch: device.hasTorch,
    });
  };

  return (
    <Camera
      ref={cameraRef}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // The zoom of the first frame. Android rejects any zoom before onStarted.
      zoom={Platform.OS === 'ios' ? mainLensZoom : undefined}
      // The default follows the accelerometer, which is unreliable above a page.
      orientationSource="interface"
      resizeMode="cover"
      // Android's default SurfaceView supports neither alpha nor view layering.
      implementationMode="compatible"
      allowHapticsAndSystemSoundsPlayback
      onStarted={handleStarted}
      onStopped={() => setRunningController(undefined)}
      onInterruptionStarted={startInterruption}
      onInterruptionEnded={endInterruption}
      onError={() => onFailure('busy')}
      style={StyleSheet.absoluteFill}
    />
  );
};
