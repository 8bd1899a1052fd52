import {Platform} from 'react-native';

/** Declares tests of one platform's behavior; the other project omits them. */
export const describeOnPlatform = (platform, declareTests) => {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, declareTests);
  }
};
