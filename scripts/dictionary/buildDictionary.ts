import path from 'node:path';
import {encodeWordRow} from '../../dictionary/storage/wordRow';
import {createLexicon} from './createLexicon';
import {readCmuPronunciations} from './sources/readCmuPronunciations';
import {readIrregularForms} from './sources/readIrregularForms';
import {readScowlLevels} from './sources/readScowlLevels';
import {
  readSupplementList,
  readSupplementSenses,
} from './sources/readSupplement';
import {readWordNetSenses} from './sources/readWordNet';
import {createEntries} from './tables/createEntries';
import {createEntryRows} from './tables/createEntryRows';
import {createFoodPhraseRows} from './tables/createFoodPhraseRows';
import {createPrefixRows} from './tables/createPrefixRows';
import {createSpellingBuckets} from './tables/createSpellingBuckets';
import {createWordRecords} from './tables/createWordRecords';
import {splitIntoShards} from './tables/splitIntoShards';
import {writeDataFiles} from './writeDataFiles';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../dictionary/data');

// Loading a shard takes time in proportion to its length, and one scan loads dozens of word shards.
const WORD_SHARD_LENGTH = 8_000;
const DEFAULT_SHARD_LENGTH = 96_000;

const lexicon = createLexicon({
  senses: [...readSupplementSenses(), ...readWordNetSenses()],
  irregularForms: readIrregularForms(),
  falseForms: readSupplementList('false-forms'),
  scowlLevels: readScowlLevels(),
  everydayWords: readSupplementList('everyday-words').flat(),
  pluralsWithOwnMeaning: readSupplementList('plurals-with-own-meaning').flat(),
  alwaysFoldedForms: readSupplementList('always-folded-forms').flat(),
  offensiveSenses: readSupplementList('offensive-senses'),
  offensiveWords: readSupplementList('offensive-words').flat(),
});
const records = createWordRecords(lexicon);
const entries = createEntries(lexicon, readCmuPronunciations());
const {entryRows, definitionRows} = createEntryRows(entries);

writeDataFiles(OUTPUT_DIRECTORY, {
  shards: {
    words: splitIntoShards(records.map(encodeWordRow), WORD_SHARD_LENGTH),
    entries: splitIntoShards(entryRows, DEFAULT_SHARD_LENGTH),
    definitions: splitIntoShards(definitionRows, DEFAULT_SHARD_LENGTH),
    prefixMatches: splitIntoShards(
      createPrefixRows(records),
      DEFAULT_SHARD_LENGTH,
    ),
    foodPhrases: splitIntoShards(
      createFoodPhraseRows(lexicon),
      DEFAULT_SHARD_LENGTH,
    ),
  },
  spellingBuckets: createSpellingBuckets(records),
});
console.log(
  `Built ${entryRows.length} entries and ${records.length} words into dictionary/data`,
);
