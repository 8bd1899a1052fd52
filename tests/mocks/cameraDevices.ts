import {Platform} from 'react-native';

const createDevice = (id, lensTypes, overrides = {}) => ({
  id,
  position: 'back',
  physicalDevices: lensTypes.map(type => ({type})),
  zoomLensSwitchFactors: [],
  minZoom: 1,
  maxZoom: 10,
  hasTorch: true,
  supportsFocusMetering: true,
  ...overrides,
});

/** The first device is the system's default. Both phones zoom to 10× their main lens. */
export const createCameraDevices = () =>
  Platform.select({
    ios: [
      createDevice('wide', []),
      createDevice('dual-wide', ['ultra-wide-angle', 'wide-angle'], {
        zoomLensSwitchFactors: [2],
        maxZoom: 20,
      }),
    ],
    android: [
      createDevice('main', ['unknown', 'unknown'], {minZoom: 0.6}),
      createDevice('macro', [], {hasTorch: false}),
    ],
  });
