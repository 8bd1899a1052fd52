const REPLACEMENTS: [RegExp, string][] = [
  [/`([^`]*?)'(?!\w)/g, '‘$1’'],
  [/`/g, '‘'],
  [/ ?-- ?/g, '—'],
  [/\(s\.th\.\)/g, 'something'],
  [/\betc\b(?!\.)/g, 'etc.'],
  [/\( /g, '('],
  [/ {2,}/g, ' '],
];

/** Replaces the ASCII punctuation, abbreviations and stray spaces of a WordNet gloss. */
export const normalizeTypography = (text: string): string =>
  REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.trim(),
  );
