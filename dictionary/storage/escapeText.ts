/** Separates the items of a list within one field. */
const LIST_SEPARATOR = '|';
const ESCAPED_CHARACTERS = /[^ -~]|[|\\]/g;
const ESCAPE_SEQUENCES = /\\(.{4})/g;

/**
 * Writes separators and non-ASCII characters as a backslash and four hex digits. One non-ASCII
 * character would make Hermes store the whole shard as UTF-16.
 */
export const escapeText = (text: string): string =>
  text.replace(
    ESCAPED_CHARACTERS,
    character => `\\${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

export const unescapeText = (text: string): string =>
  text.includes('\\')
    ? text.replace(ESCAPE_SEQUENCES, (_sequence, hexCode: string) =>
        String.fromCharCode(parseInt(hexCode, 16)),
      )
    : text;

export const encodeList = (items: string[]): string =>
  items.map(escapeText).join(LIST_SEPARATOR);

export const decodeList = (field: string): string[] =>
  field === '' ? [] : field.split(LIST_SEPARATOR).map(unescapeText);
