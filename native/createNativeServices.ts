// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {loadDictionary} from '../dictionary/loadDictionary';
import type {Services} from '../services/Services';
import {billingProvider} from './billingProvider';
import {BlurView} from './BlurView';
import {CameraView} from './camera/CameraView';
import {createCameraPermission} from './camera/createCameraPermission';
import {createSpeech} from './createSpeech';
import {emptyAdProvider} from './emptyAdProvider';
import {fileSharing} from './fileSharing';
import {haptics} from './haptics';
import {createNavigator} from './navigation/createNavigator';
import {PagerView} from './PagerView';
import {systemAppearance} from './systemAppearance';
import {textRecognizer} from './textRecognizer';

export const createNativeServices = (): Services => ({
  dictionary: loadDictionary(),
  storage: AsyncStorage,
  navigator: createNavigator(),
  cameraPermission: createCameraPermission(),
  textRecognizer,
  speech: createSpeech(),
  haptics,
  fileSharing,
  systemAppearance,
  adProvider: emptyAdProvider,
  billingProvider,
  CameraView,
  BlurView,
  PagerView,
});
