import path from 'node:path';
import {getDefaultConfig, mergeConfig} from '@react-native/metro-config';
import type {Reporter} from 'metro';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output', path.sep);

const escapeRegExp = (text: string) => text.replace(/\W/g, '\\$&');

/** The phone's Metro configuration, retargeted to the web platform. */
export const createMetroConfig = (port: number, reporter: Reporter) =>
  mergeConfig(getDefaultConfig(PROJECT_DIRECTORY), {
    reporter,
    server: {port},
    watchFolders: [PROJECT_DIRECTORY],
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      blockList: new RegExp(`^${escapeRegExp(OUTPUT_DIRECTORY)}`),
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          {...context, preferNativePlatform: false},
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: {getModulesRunBeforeMainModule: () => []},
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    },
  });
