import {useEffect} from 'react';
import {View} from 'react-native';
import {cameraFactory} from './visionCamera';

// react-native-vision-camera's own JavaScript runs on top of these hybrid objects.
const HYBRID_OBJECTS = {CameraFactory: cameraFactory, FrameConverter: {}};

const PreviewView = ({hybridRef}) => {
  useEffect(() => {
    hybridRef({createMeteringPoint: (x, y) => ({x, y})});
  }, [hybridRef]);
  return <View />;
};

export const NitroModules = {createHybridObject: name => HYBRID_OBJECTS[name]};

export const getHostComponent = () => PreviewView;

export const callback = listener => listener;
