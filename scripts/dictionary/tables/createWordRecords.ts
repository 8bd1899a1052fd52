import type {WordRecord} from '../../../dictionary/storage/wordRow';
import type {PartOfSpeech} from '../../../dictionary/types';
import {removeDuplicates} from '../collections';
import {computeFrequency} from '../rules/computeFrequency';
import {
  findProducingSenses,
  getSenses,
  listBases,
} from '../rules/lexiconQueries';
import {resolveHeadwords} from '../rules/resolveHeadwords';
import {isProperName} from '../rules/senseQueries';
import type {Lexicon} from '../types';

const listPartsOfSpeech = (
  lexicon: Lexicon,
  word: string,
  headword: string,
): PartOfSpeech[] => {
  const ownSenses = word === headword ? getSenses(lexicon, word) : [];
  const bases = word === headword ? listBases(lexicon, word) : [headword];
  const senses = [
    ...ownSenses,
    ...bases.flatMap(base => findProducingSenses(lexicon, word, base)),
  ];
  return removeDuplicates(
    senses.filter(sense => !isProperName(sense)).map(({pos}) => pos),
  );
};

const isAttested = (lexicon: Lexicon, word: string): boolean =>
  lexicon.sensesByHeadword.has(word) ||
  lexicon.scowlLevels.has(word) ||
  lexicon.irregularForms.has(word);

const createWordRecord = (lexicon: Lexicon, word: string): WordRecord => {
  const headwords = resolveHeadwords(lexicon, word);
  return {
    word,
    headwords,
    partsOfSpeech: listPartsOfSpeech(lexicon, word, headwords[0]),
    isHidden:
      !isAttested(lexicon, word) ||
      lexicon.offensiveWords.has(word) ||
      lexicon.offensiveWords.has(headwords[0]),
    ...computeFrequency(lexicon, word),
  };
};

/** Returns a record for each headword and form, sorted by word. */
export const createWordRecords = (lexicon: Lexicon): WordRecord[] =>
  removeDuplicates([
    ...lexicon.sensesByHeadword.keys(),
    ...lexicon.inflectionsByForm.keys(),
  ])
    .sort()
    .map(word => createWordRecord(lexicon, word));
