import type {WordRecord} from '../../../dictionary/storage/wordRow';
import type {PartOfSpeech} from '../../../dictionary/types';
import {removeDuplicates} from '../collections';
import {computeFrequency} from '../rules/computeFrequency';
import {
  findProducingSenses,
  getSenses,
  resolveHeadwords,
} from '../rules/lemmaMap';
import type {Lexicon} from '../types';

/** "booked" leads with the verb. Returns undefined when the entry's own order serves. */
const findLeadingPos = (
  lexicon: Lexicon,
  form: string,
  headword: string,
): PartOfSpeech | undefined => {
  const [firstSense] = findProducingSenses(lexicon, form, headword);
  return firstSense === getSenses(lexicon, headword)[0]
    ? undefined
    : firstSense?.pos;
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
    leadingPos: findLeadingPos(lexicon, word, headwords[0]),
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
