import type {SourceSense} from '../types';
import {isOffensiveSense} from './senseQueries';

const OFFENSIVE_DEFINITION =
  /^[^;]*\b(?:offensive|obscene|vulgar|derogatory|coarse)\)? (?:terms?|names?|slang) for|^terms? of abuse for/;

/** `listedDefinitions` holds the starts of the headword's definitions that need the label. */
export const labelOffensiveSense = (
  sense: SourceSense,
  listedDefinitions: string[],
): SourceSense =>
  OFFENSIVE_DEFINITION.test(sense.definition) ||
  listedDefinitions.some(start => sense.definition.startsWith(start))
    ? {...sense, usageLabel: 'offensive'}
    : sense;

export const isMostlyOffensive = (senses: SourceSense[]): boolean =>
  senses.filter(isOffensiveSense).length > senses.length / 2;
