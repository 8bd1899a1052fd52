import {groupBy} from './collections';
import {countGlosses} from './rules/countGlosses';
import {generateInflections} from './rules/generateInflections';
import {isMostlyOffensive, labelOffensiveSense} from './rules/offensiveSenses';
import {orderSenses} from './rules/orderSenses';
import {isMultiWordProperName} from './rules/properNames';
import {matchesInflectionPos} from './rules/senseQueries';
import {shareTagCounts} from './rules/shareTagCounts';
import type {
  Inflection,
  Lexicon,
  ScowlLevels,
  SensesByHeadword,
  SourceSense,
} from './types';

export interface Sources {
  senses: SourceSense[];
  irregularForms: Inflection[];
  /** Rows of a word and a base that it only resembles a form of: "bed", "be". */
  falseForms: string[][];
  scowlLevels: ScowlLevels;
  everydayWords: string[];
  pluralsWithOwnMeaning: string[];
  alwaysFoldedForms: string[];
  /** Rows of a headword and the start of a definition. A headword alone means all its senses. */
  offensiveSenses: string[][];
  offensiveWords: string[];
}

const mergeSenses = ({
  senses,
  offensiveSenses,
  scowlLevels,
}: Sources): SensesByHeadword => {
  const listedRows = groupBy(offensiveSenses, ([headword]) => headword);
  const labeledSenses = shareTagCounts(senses)
    .filter(sense => !isMultiWordProperName(sense))
    .map(sense => {
      const rows = listedRows.get(sense.headword) ?? [];
      return labelOffensiveSense(
        sense,
        rows.map(([, definitionStart = '']) => definitionStart),
      );
    });
  return new Map(
    [...groupBy(labeledSenses, ({headword}) => headword)].map(
      ([headword, group]) => [headword, orderSenses(group, scowlLevels)],
    ),
  );
};

export const createLexicon = (sources: Sources): Lexicon => {
  const {scowlLevels} = sources;
  const sensesByHeadword = mergeSenses(sources);
  const senseGroups = [...sensesByHeadword.values()];
  const irregularInflections = sources.irregularForms.filter(
    inflection =>
      inflection.form !== inflection.base &&
      sensesByHeadword
        .get(inflection.base)
        ?.some(sense => matchesInflectionPos(sense, inflection)),
  );
  const regularInflections = senseGroups.flatMap(senses =>
    generateInflections(senses, scowlLevels),
  );
  const inflections = [...irregularInflections, ...regularInflections].filter(
    ({form, base}) =>
      !sources.falseForms.some(row => row[0] === form && row[1] === base),
  );
  const inflectionsByForm = groupBy(inflections, ({form}) => form);
  return {
    sensesByHeadword,
    inflectionsByForm,
    scowlLevels,
    glossCounts: countGlosses(senseGroups.flat(), inflectionsByForm),
    everydayWords: new Set(sources.everydayWords),
    irregularForms: new Set(irregularInflections.map(({form}) => form)),
    pluralsWithOwnMeaning: new Set(sources.pluralsWithOwnMeaning),
    alwaysFoldedForms: new Set(sources.alwaysFoldedForms),
    offensiveWords: new Set([
      ...sources.offensiveWords,
      ...senseGroups.filter(isMostlyOffensive).map(([{headword}]) => headword),
    ]),
  };
};
