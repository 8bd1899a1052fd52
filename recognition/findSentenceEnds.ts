import {startsWithLowercase} from './letterCase';

/** Contents of a character class. Recognizers read ‖ as "|" and ‡ as "}". */
export const FOOTNOTE_MARKS = '*†‡§¶‖|}¹²³⁰⁴-⁹';

// Closing quotes, brackets and footnote marks belong to the sentence before them. Older
// books print a space before a closing quote.
const TERMINATOR = new RegExp(
  `[.!?](?! \\.)(?:["'’)\\]${FOOTNOTE_MARKS}]| ?[”»])*(?=\\s|$)`,
  'g',
);

const TITLES =
  'mr|mrs|ms|messrs|mme|mlle|dr|prof|rev|hon|st|mt|capt|col|gen|lt|sgt|jr|sr';
const NON_FINAL_PERIODS = [
  new RegExp(`\\b(?:${TITLES}|vs|viz|cf|e\\.g|i\\.e)\\.$`, 'i'),
  // An initial. "I." is more often the pronoun.
  /(?:^|[\s.“"(])[A-HJ-Z]\.$/,
  // An ellipsis or a dot leader.
  /\. ?\.$/,
  // The number of a list item.
  /^\d+\.$/,
];
const ABBREVIATION_BEFORE_NUMBER = /\b(?:no|vol|ch|fig|pp?|approx|oz|lb)\.$/i;
/** Enough characters for the longest abbreviation above. */
const CONTEXT_LENGTH = 10;

const isSentenceEnd = (paragraph: string, offset: number): boolean => {
  const textBefore = paragraph.slice(
    Math.max(offset - CONTEXT_LENGTH, 0),
    offset,
  );
  const textAfter = paragraph.slice(offset, offset + CONTEXT_LENGTH);
  return !(
    startsWithLowercase(textAfter) ||
    NON_FINAL_PERIODS.some(pattern => pattern.test(textBefore)) ||
    (ABBREVIATION_BEFORE_NUMBER.test(textBefore) && /^ \d/.test(textAfter))
  );
};

/** The exclusive end offset of each sentence of `paragraph` that has closing punctuation. */
export const findSentenceEnds = (paragraph: string): number[] =>
  Array.from(
    paragraph.matchAll(TERMINATOR),
    match => match.index + match[0].length,
  ).filter(offset => isSentenceEnd(paragraph, offset));
