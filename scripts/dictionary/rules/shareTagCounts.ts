import {BRITISH_SPELLING_RULES} from '../../../dictionary/lookup/spellingRules';
import {groupBy} from '../collections';
import type {SourceSense} from '../types';

const convertToAmericanSpelling = (word: string): string =>
  BRITISH_SPELLING_RULES.reduce(
    (spelling, [pattern, replacement]) =>
      spelling.replace(pattern, replacement),
    word,
  );

/** WordNet's corpus is American, so each sense of "colour" takes its tag count from "color". */
export const shareTagCounts = (senses: SourceSense[]): SourceSense[] => {
  const taggedSensesByHeadword = groupBy(
    senses.filter(({tagCount}) => tagCount > 0),
    ({headword}) => headword,
  );
  return senses.map(sense => {
    const americanSpelling = convertToAmericanSpelling(sense.headword);
    if (americanSpelling === sense.headword) {
      return sense;
    }
    const americanSense = taggedSensesByHeadword
      .get(americanSpelling)
      ?.find(({definition}) => definition === sense.definition);
    return americanSense && americanSense.tagCount > sense.tagCount
      ? {
          ...sense,
          tagCount: americanSense.tagCount,
          senseNumber: americanSense.senseNumber,
        }
      : sense;
  });
};
