import type {DictEntry} from '../../../dictionary/types';
import {convertToIpa} from '../rules/convertToIpa';
import {expandCircularDefinition} from '../rules/expandCircularDefinition';
import {filterExamples} from '../rules/filterExamples';
import {orderReadings} from '../rules/orderReadings';
import {listAntonyms, listSynonyms} from '../rules/relatedWords';
import {selectReadings} from '../rules/selectReadings';
import {isSupplementSense} from '../rules/senseQueries';
import {readCmuReadings} from '../sources/readCmuReadings';
import type {Lexicon} from '../types';

/** Includes the entries of folded forms, which a lookup returns as `formSenses`. */
export const createEntries = (lexicon: Lexicon): DictEntry[] =>
  [...lexicon.sensesByHeadword].map(([headword, senses]) => ({
    headword,
    pronunciations: orderReadings(
      selectReadings(readCmuReadings(headword)),
      senses,
      readCmuReadings,
    ).map(convertToIpa),
    senses: senses.map(sense => ({
      ...sense,
      definition: expandCircularDefinition(lexicon, sense),
      examples: isSupplementSense(sense)
        ? sense.examples
        : filterExamples(sense.examples, headword, lexicon.inflectionsByForm),
    })),
    synonyms: listSynonyms(lexicon, headword),
    antonyms: listAntonyms(lexicon, headword),
  }));
