import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type FC,
} from 'react';
import {useWindowDimensions} from 'react-native';
import {computeCropRect} from '../../../recognition/computeCropRect';
import type {Rect} from '../../../recognition/types';
import type {CameraViewProps} from '../../../services/Camera';
import {useOption} from '../previewOptions';
import {cropCanvas} from './canvas';
import {drawPicture, drawSampleScene, getGuideCenter} from './drawScene';
import {streamWebcam} from './streamWebcam';
import {usePicture} from './usePicture';

// Exceeds the app's cap of 8, as most phones do.
const MAX_ZOOM = 10;

const shrinkAroundCenter = (
  {x, y, width, height}: Rect,
  divisor: number,
): Rect => ({
  x: x + (width - width / divisor) / 2,
  y: y + (height - height / divisor) / 2,
  width: width / divisor,
  height: height / divisor,
});

/** Zooms around the guide's center, because a static scene cannot be panned. */
export const CameraView: FC<CameraViewProps> = ({
  ref,
  isActive,
  zoom,
  isTorchOn,
  onReady,
  onFailure,
}) => {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const windowSize = useWindowDimensions();
  const scene = useOption('scene');
  const cameraState = useOption('camera');
  const hasTorch = useOption('torch') === 'available';
  const picture = usePicture();
  const reportReady = useEffectEvent(onReady);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (cameraState === 'working') {
      reportReady({maxZoom: MAX_ZOOM, hasTorch});
    } else {
      reportFailure(cameraState);
    }
  }, [cameraState, hasTorch]);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (canvas === null || scene === 'webcam') {
      return;
    }
    if (scene === 'picture') {
      drawPicture(canvas, windowSize, picture);
    } else {
      drawSampleScene(canvas, windowSize, scene);
    }
  }, [scene, picture, windowSize]);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (canvas === null || scene !== 'webcam' || !isActive) {
      return;
    }
    const controller = new AbortController();
    streamWebcam(canvas, controller.signal).catch((error: Error) =>
      reportFailure(error.name === 'NotReadableError' ? 'busy' : 'missing'),
    );
    return () => controller.abort();
  }, [scene, isActive]);

  useImperativeHandle(ref, () => ({
    captureImage: async ({guideRect, viewSize}) => {
      const canvas = canvasRef.current;
      if (canvas === null) {
        throw new Error('captureImage requires a mounted CameraView');
      }
      const zoomedRect = shrinkAroundCenter(guideRect, zoom);
      return cropCanvas(canvas, computeCropRect(zoomedRect, viewSize, canvas));
    },
  }));

  const {x, y} = getGuideCenter(windowSize);
  return (
    <div className={isTorchOn ? 'camera torch-on' : 'camera'}>
      <canvas
        ref={canvasRef}
        style={{scale: zoom, transformOrigin: `${x}px ${y}px`}}
      />
    </div>
  );
};
