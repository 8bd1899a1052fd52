import type {Inflection, SourceSense} from '../types';

export const sumTagCounts = (senses: SourceSense[]): number =>
  senses.reduce((sum, {tagCount}) => sum + tagCount, 0);

export const isSupplementSense = (sense: SourceSense): boolean =>
  sense.source !== 'wordnet';

export const isLiterarySense = (sense: SourceSense): boolean =>
  sense.source === 'literary';

/** `headword` is lowercase, so `spelling` differs only when the source capitalizes it. */
export const isProperName = (sense: SourceSense): boolean =>
  sense.spelling !== sense.headword;

export const matchesInflectionPos = (
  sense: SourceSense,
  {pos}: Inflection,
): boolean => pos === undefined || pos === sense.pos;

export const isOffensiveSense = (sense: SourceSense): boolean =>
  sense.usageLabel === 'offensive';
