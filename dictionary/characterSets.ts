// Contents of regular expression character classes. The tokenizer keeps inside a word the same
// characters that `normalizeWord` replaces.

export const APOSTROPHES = "'`\\u00b4\\u02bc\\u2018\\u2019\\u201b\\u2032";

export const HYPHENS = '\\-\\u2010\\u2011\\u2043\\u2212\\ufe63\\uff0d';

/** The soft hyphen, and the zero-width spaces and joiners. */
export const INVISIBLE_CHARACTERS = '\\u00ad\\u200b-\\u200d\\u2060\\ufeff';

export const COMBINING_MARKS = '\\u0300-\\u036f';

/** The long s, and the ligatures from ﬀ to ﬆ. */
export const TYPOGRAPHIC_LETTERS = '\\u017f\\ufb00-\\ufb06';
