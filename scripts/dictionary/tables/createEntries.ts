import type {DictEntry, Sense} from '../../../dictionary/types';
import {convertToIpa} from '../rules/convertToIpa';
import {expandCircularDefinition} from '../rules/expandCircularDefinition';
import {filterExamples} from '../rules/filterExamples';
import {orderPronunciations} from '../rules/orderPronunciations';
import {listAntonyms, listSynonyms} from '../rules/relatedWords';
import {selectPronunciations} from '../rules/selectPronunciations';
import {isSupplementSense} from '../rules/senseQueries';
import type {Lexicon, SourceSense} from '../types';

const createEntrySense = (lexicon: Lexicon, sense: SourceSense): Sense => ({
  pos: sense.pos,
  wordClass: sense.wordClass,
  usageLabel: sense.usageLabel,
  definition: expandCircularDefinition(lexicon, sense),
  examples: isSupplementSense(sense)
    ? sense.examples
    : filterExamples(sense.examples, sense.headword, lexicon.inflectionsByForm),
});

/** Includes the entries of folded forms, which a lookup returns as `formSenses`. */
export const createEntries = (
  lexicon: Lexicon,
  pronunciationsByWord: Map<string, string[]>,
): DictEntry[] => {
  const getPronunciations = (word: string) =>
    pronunciationsByWord.get(word) ?? [];
  return [...lexicon.sensesByHeadword].map(([headword, senses]) => ({
    headword,
    pronunciations: orderPronunciations(
      selectPronunciations(getPronunciations(headword)),
      senses,
      getPronunciations,
    ).map(convertToIpa),
    senses: senses.map(sense => createEntrySense(lexicon, sense)),
    synonyms: listSynonyms(lexicon, headword),
    antonyms: listAntonyms(lexicon, headword),
  }));
};
