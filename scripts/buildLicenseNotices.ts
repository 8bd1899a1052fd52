import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

const LICENSE_DIRECTORY = 'assets/licenses';
const FONT_NAMES = ['Inter', 'Literata'];
const LICENSE_FILE_PATTERN = /^(MIT-)?licen[cs]e/i;

// The dependencies of these packages are build tools, which are not in the app.
const TOOLCHAIN_PACKAGES = ['react-native', 'react-native-worklets'];

interface PackageManifest {
  license?: string;
  dependencies?: Record<string, string>;
}

const getPackageDirectory = (name: string) => path.join('node_modules', name);

const readManifest = (directory: string): PackageManifest =>
  JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));

const listDependencies = (directory: string) =>
  Object.keys(readManifest(directory).dependencies ?? {}).filter(
    name => !name.startsWith('@types/'),
  );

const listRuntimePackages = () => {
  const names = new Set(listDependencies('.'));
  // A Set iterator also visits the names that are added during the loop.
  for (const name of names) {
    if (!TOOLCHAIN_PACKAGES.includes(name)) {
      listDependencies(getPackageDirectory(name)).forEach(dependency =>
        names.add(dependency),
      );
    }
  }
  return [...names].sort();
};

const readPackageNotice = (name: string) => {
  const directory = getPackageDirectory(name);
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

writeFileSync(
  path.join(LICENSE_DIRECTORY, 'notices.json'),
  JSON.stringify({
    fonts: FONT_NAMES.map(readFontNotice),
    libraries: listRuntimePackages().map(readPackageNotice),
  }),
);
