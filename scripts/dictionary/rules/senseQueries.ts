import type {SourceSense} from '../types';

export const sumTagCounts = (senses: SourceSense[]): number =>
  senses.reduce((sum, {tagCount}) => sum + tagCount, 0);

export const isSupplementSense = (sense: SourceSense): boolean =>
  sense.source !== 'wordnet';

export const isLiterarySense = (sense: SourceSense): boolean =>
  sense.source === 'literary';

export const isProperName = (sense: SourceSense): boolean =>
  sense.spelling !== sense.headword;

export const isOffensiveSense = (sense: SourceSense): boolean =>
  sense.usageLabel === 'offensive';
