export const TABLE_NAMES = [
  'words',
  'entries',
  'definitions',
  'prefixMatches',
  'foodPhrases',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];

interface Manifest {
  version: string;
  /** For each table, the key of each shard's first row. */
  firstKeys: Record<TableName, string[]>;
}

export type FileLoader = () => unknown;

/** The generated data. No file is read until its loader is called. */
export interface DataSource {
  loadManifest: FileLoader;
  shardLoaders: Record<TableName, FileLoader[]>;
  /** Indexed by word length. */
  spellingBucketLoaders: FileLoader[];
}

/** Returns null when the file is missing, fails to parse or has the wrong shape. */
export const readDataFile = <Content>(
  loadFile: FileLoader | undefined,
  isValid: (content: unknown) => content is Content,
): Content | null => {
  let content: unknown;
  try {
    content = loadFile?.();
  } catch {
    // `require` throws for a missing or malformed file.
    return null;
  }
  return isValid(content) ? content : null;
};

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

export const isManifest = (value: unknown): value is Manifest => {
  if (!isObject(value)) {
    return false;
  }
  const {version, firstKeys} = value;
  return (
    typeof version === 'string' &&
    isObject(firstKeys) &&
    TABLE_NAMES.every(tableName => Array.isArray(firstKeys[tableName]))
  );
};
