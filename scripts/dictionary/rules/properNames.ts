import type {SourceSense} from '../types';

const TAXONOMIC_RANK =
  /^(?:sub|super)?(?:genus|family|order|class|phylum|division|kingdom) [A-Z]/;
const CAPITALIZED_FIRST_AND_LAST_WORD = /^[A-Z].* [A-Z]\S*$/;
const LATIN_BINOMIAL =
  /^[A-Z][a-z]+(?: [a-z-]+)*? [a-z-]+(?:a|ae|i|is|um|us|ns|ense|oides|or|x)$/;

const isScientificName = ({spelling, topic}: SourceSense): boolean =>
  (topic === 'plant' || topic === 'animal') &&
  (TAXONOMIC_RANK.test(spelling) || LATIN_BINOMIAL.test(spelling));

/** True for "Abraham Lincoln" and "Quercus alba"; false for "French toast" and "Great Dane". */
export const isMultiWordProperName = (sense: SourceSense): boolean =>
  sense.headword.includes(' ') &&
  sense.topic !== 'food' &&
  (sense.isInstance ||
    isScientificName(sense) ||
    (!sense.topic && CAPITALIZED_FIRST_AND_LAST_WORD.test(sense.spelling)));
