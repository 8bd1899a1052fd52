const LOWERCASE_START = /^[\s"'“‘([.,;:…–—-]*[a-zß-öø-ÿœ\ufb00-\ufb06]/;

/** Ignores leading spaces and punctuation. */
export const startsWithLowercase = (text: string): boolean =>
  LOWERCASE_START.test(text);
