// Some Swift 6.2 toolchains reject the shared_ptr null check that Nitro
// generates. It appears in every generated bridge file, so one replacement is
// easier to review than the same hunk repeated in patches/.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

const GENERATED_SWIFT_DIRECTORIES = [
  'node_modules/react-native-nitro-image/nitrogen/generated/ios/swift',
  'node_modules/react-native-vision-camera/nitrogen/generated/ios/swift',
];
const GENERATED_NULL_CHECK = 'Bool(fromCxx: cachedCxxPart)';
const PORTABLE_NULL_CHECK = 'cachedCxxPart.use_count() > 0';

const replaceNullCheck = (filePath: string): void => {
  const source = readFileSync(filePath, 'utf8');
  if (source.includes(GENERATED_NULL_CHECK)) {
    writeFileSync(
      filePath,
      source.replaceAll(GENERATED_NULL_CHECK, PORTABLE_NULL_CHECK),
    );
  }
};

for (const directory of GENERATED_SWIFT_DIRECTORIES) {
  for (const fileName of readdirSync(directory)) {
    replaceNullCheck(path.join(directory, fileName));
  }
}
