import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

const LICENSE_DIRECTORY = 'assets/licenses';
const FONT_NAMES = ['Inter', 'Literata'];
const LICENSE_FILE_PATTERN = /^(MIT-)?licen[cs]e/i;

// Most dependencies of these packages are build tools, which are not in the app.
const TOOLCHAIN_PACKAGES = ['react-native', 'react-native-worklets'];

// The toolchain's packages that are in the app. `npm run check:phone` fails if one is missing.
const TOOLCHAIN_RUNTIME_PACKAGES = [
  '@babel/runtime',
  '@react-native/assets-registry',
  '@react-native/js-polyfills',
  '@react-native/normalize-colors',
  '@react-native/virtualized-lists',
  'abort-controller',
  'base64-js',
  'event-target-shim',
  'metro-runtime',
  'nullthrows',
  'promise',
  'regenerator-runtime',
  'scheduler',
  'stacktrace-parser',
  'whatwg-fetch',
];

interface PackageManifest {
  license?: string;
  dependencies?: Record<string, string>;
}

// `require.resolve` throws for a package whose `exports` field omits package.json.
const findPackageDirectory = (name: string, dependentDirectory: string) => {
  const {resolve} = createRequire(
    path.resolve(dependentDirectory, 'package.json'),
  );
  const directory = resolve
    .paths(`${name}/package.json`)
    ?.map(modulesDirectory => path.join(modulesDirectory, name))
    .find(existsSync);
  if (directory === undefined) {
    throw new Error(
      `Dependency "${name}" of ${dependentDirectory} is not installed`,
    );
  }
  return directory;
};

const readManifest = (directory: string): PackageManifest =>
  JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));

const listDependencies = (directory: string) =>
  Object.keys(readManifest(directory).dependencies ?? {}).filter(
    name => !name.startsWith('@types/'),
  );

const findRuntimePackages = () => {
  const directoriesByName = new Map(
    [...listDependencies('.'), ...TOOLCHAIN_RUNTIME_PACKAGES].map(name => [
      name,
      findPackageDirectory(name, '.'),
    ]),
  );
  // A Map iterator also visits the entries that are added during the loop.
  for (const [name, directory] of directoriesByName) {
    if (!TOOLCHAIN_PACKAGES.includes(name)) {
      listDependencies(directory)
        .filter(dependency => !directoriesByName.has(dependency))
        .forEach(dependency =>
          directoriesByName.set(
            dependency,
            findPackageDirectory(dependency, directory),
          ),
        );
    }
  }
  return directoriesByName;
};

const readPackageNotice = (name: string, directory: string) => {
  const {license = 'See notice'} = readManifest(directory);
  const fileName = readdirSync(directory).find(entry =>
    LICENSE_FILE_PATTERN.test(entry),
  );
  const text = fileName
    ? readFileSync(path.join(directory, fileName), 'utf8')
    : `Distributed under the ${license} licence.`;
  return {name, license, text};
};

const readFontNotice = (name: string) => ({
  name,
  license: 'SIL Open Font License 1.1',
  text: readFileSync(path.join(LICENSE_DIRECTORY, `${name}.txt`), 'utf8'),
});

const libraryNotices = [...findRuntimePackages()]
  .map(([name, directory]) => readPackageNotice(name, directory))
  .sort((first, second) => first.name.localeCompare(second.name, 'en'));

writeFileSync(
  path.join(LICENSE_DIRECTORY, 'notices.json'),
  JSON.stringify({
    fonts: FONT_NAMES.map(readFontNotice),
    libraries: libraryNotices,
  }),
);
