import {useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {clampZoom, getNextZoomStep} from './zoom';

export const useZoom = (deviceMaxZoom: number) => {
  const [zoom, setZoom] = useState(1);

  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('pinch-to-zoom')
        .runOnJS(true)
        .onChange(({scaleChange}) =>
          setZoom(current => clampZoom(current * scaleChange, deviceMaxZoom)),
        ),
    [deviceMaxZoom],
  );

  const stepZoom = () => setZoom(getNextZoomStep(zoom, deviceMaxZoom));

  return {zoom, pinchGesture, stepZoom};
};
