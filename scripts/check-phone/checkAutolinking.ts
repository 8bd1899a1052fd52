import assert from 'node:assert/strict';
import {runReactNativeCli, type PhonePlatform} from './reactNativeCli';

interface AutolinkingConfig {
  dependencies: Record<
    string,
    {platforms: Record<PhonePlatform, object | null>}
  >;
}

const SHARED_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/slider',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-navigation',
  'react-native-nitro-image',
  'react-native-nitro-modules',
  'react-native-pager-view',
  'react-native-permissions',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-share',
  'react-native-svg',
  'react-native-tts',
  'react-native-vision-camera',
  'react-native-worklets',
  'wordloupe-store-billing',
];

const PLATFORM_PACKAGES: Record<PhonePlatform, string[]> = {
  android: ['react-native-mlkit-ocr'],
  ios: ['@react-native-community/blur', 'wordloupe-text-recognition'],
};

export const checkAutolinking = (platform: PhonePlatform): void => {
  const {dependencies}: AutolinkingConfig = JSON.parse(
    runReactNativeCli(['config']),
  );
  const linkedPackages = Object.keys(dependencies).filter(
    name => dependencies[name].platforms[platform],
  );
  const expectedPackages = [...SHARED_PACKAGES, ...PLATFORM_PACKAGES[platform]];

  assert.deepEqual(linkedPackages.toSorted(), expectedPackages.toSorted());
  console.log(`${platform}: ${linkedPackages.length} packages autolinked`);
};
