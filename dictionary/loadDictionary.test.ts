import fc from 'fast-check';
import {bundledDataSource} from './data/bundledDataSource';
import {loadDictionary} from './loadDictionary';
import {AFFIXES} from './lookup/affixes';
import {openDatabase} from './storage/openDatabase';

fc.configureGlobal({seed: 1, numRuns: 500});

const dictionary = loadDictionary();
const storedWords = openDatabase(bundledDataSource)
  .findWordsByPrefix('')
  .map(({word}) => word);

const storedWord = fc
  .noBias(fc.nat(storedWords.length - 1))
  .map(index => storedWords[index]);
const affixedWord = fc
  .tuple(storedWord, fc.constantFrom(...AFFIXES))
  .map(([word, {headword}]) => headword.replace('-', word));
const hyphenatedWord = fc
  .tuple(storedWord, storedWord)
  .map(words => words.join('-'));
const anyText = fc.oneof(
  fc.string({unit: 'binary', maxLength: 120, size: 'max'}),
  fc.string(),
  storedWord,
  affixedWord,
  hyphenatedWord,
);

const findWordsWithoutEntry = words =>
  words.filter(word => dictionary.lookUpWord(word).entry === null);
const listOpenedHeadwords = words =>
  words.map(word => dictionary.lookUpWord(word).entry?.headword);

it('reports the version of the data', () => {
  expect(dictionary.version).toMatch(/^WordNet 3\.1 \([0-9a-f]{7}\)$/);
});

it.each([
  'lookUpWord',
  'summarizeWord',
  'suggestHeadwords',
  'searchByPrefix',
  'findHeadwords',
  'getWordFrequency',
])('%s never throws', methodName => {
  fc.assert(
    fc.property(anyText, text => {
      expect(() => dictionary[methodName](text)).not.toThrow();
    }),
  );
});

it('has a first sense for every stored headword and form', () => {
  expect(storedWords.filter(word => !dictionary.summarizeWord(word))).toEqual(
    [],
  );
});

it.each([
  ['lemma target', text => dictionary.findHeadwords(text)],
  ['alternate', text => dictionary.lookUpWord(text).alternateHeadwords],
  [
    'part',
    text => dictionary.lookUpWord(text).parts.map(part => part.headword),
  ],
  ['suggestion', text => dictionary.suggestHeadwords(text)],
])('opens its own entry for every %s', (_linkType, listHeadwords) => {
  fc.assert(
    fc.property(anyText, text => {
      const headwords = listHeadwords(text);
      expect(listOpenedHeadwords(headwords)).toEqual(headwords);
    }),
  );
});

it.each([
  ['synonym', word => dictionary.lookUpWord(word).entry.synonyms],
  ['antonym', word => dictionary.lookUpWord(word).entry.antonyms],
  ['search result', word => dictionary.searchByPrefix(word.slice(0, 3))],
])('opens an entry for every %s', (_linkType, listWords) => {
  fc.assert(
    fc.property(storedWord, word => {
      expect(findWordsWithoutEntry(listWords(word))).toEqual([]);
    }),
  );
});

it('summarizes a word with the headword, first sense and parts of its lookup', () => {
  fc.assert(
    fc.property(anyText, text => {
      const {entry, parts} = dictionary.lookUpWord(text);
      expect(dictionary.summarizeWord(text)).toEqual(
        entry && {headword: entry.headword, firstSense: entry.senses[0], parts},
      );
    }),
  );
});
