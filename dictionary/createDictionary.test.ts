import {createDictionary} from './createDictionary';
import {bundledDataSource} from './data/bundledDataSource';

const dictionary = createDictionary(bundledDataSource);

const UNREADABLE_FILES = [
  [
    'is missing',
    () => {
      throw new Error('Cannot find module');
    },
  ],
  ['has the wrong type', () => 42],
  ['holds unrelated text', () => '\nunrelated\ttext'],
];

const replaceShards = (tableName, loadFile) => ({
  ...bundledDataSource,
  shardLoaders: {
    ...bundledDataSource.shardLoaders,
    [tableName]: bundledDataSource.shardLoaders[tableName].map(() => loadFile),
  },
});

it.each(Object.keys(bundledDataSource.shardLoaders))(
  'loads no %s shard at creation',
  tableName => {
    const loadFile = jest.fn();
    createDictionary(replaceShards(tableName, loadFile));
    expect(loadFile).not.toHaveBeenCalled();
  },
);

describe.each(UNREADABLE_FILES)('when a file %s', (_problem, loadFile) => {
  const dictionaryWithoutManifest = createDictionary({
    ...bundledDataSource,
    loadManifest: loadFile,
  });

  it('has no version if it is the manifest', () => {
    expect(dictionaryWithoutManifest.version).toBeNull();
  });

  it('finds no entry if it is the manifest', () => {
    expect(dictionaryWithoutManifest.lookUpWord('fox').entry).toBeNull();
  });

  it('suggests nothing if it is the manifest', () => {
    expect(dictionaryWithoutManifest.suggestHeadwords('foxx')).toEqual([]);
  });

  it.each(['words', 'entries', 'definitions'])(
    'finds no entry if it is a shard of %s',
    tableName => {
      const {lookUpWord} = createDictionary(replaceShards(tableName, loadFile));
      expect(lookUpWord('fox')).toMatchObject({entry: null, matchType: 'none'});
    },
  );

  it('suggests nothing if it is a spelling bucket', () => {
    const {suggestHeadwords} = createDictionary({
      ...bundledDataSource,
      spellingBucketLoaders: bundledDataSource.spellingBucketLoaders.map(
        () => loadFile,
      ),
    });
    expect(suggestHeadwords('foxx')).toEqual([]);
  });
});

describe('input length', () => {
  it('accepts 100 characters', () => {
    expect(dictionary.lookUpWord('fox'.padEnd(100, '!')).entry?.headword).toBe(
      'fox',
    );
  });

  it('finds no entry for 101 characters', () => {
    expect(dictionary.lookUpWord('fox'.padEnd(101, '!')).entry).toBeNull();
  });

  it('suggests nothing for 101 characters', () => {
    expect(dictionary.suggestHeadwords('foxx'.padEnd(101))).toEqual([]);
  });
});

describe('findHeadwords', () => {
  it.each([
    ['saw', ['saw', 'see']],
    ['Geese', ['goose']],
    ['bed', ['bed']],
    ['wasted', ['wasted', 'waste']],
    ['sauté', ['saute']],
    ['rosé', ['rosé']],
    ['one-half', ['one-half']],
    ['foie gras', ['foie gras']],
    ['gave up', ['give up']],
    ['hot dogs', ['hot dog']],
    ['unelected', []],
    ['mignon', []],
    ['re-cover', []],
    ['gave the', []],
  ])('gives %s the headwords %j', (word, expectedHeadwords) => {
    expect(dictionary.findHeadwords(word)).toEqual(expectedHeadwords);
  });
});

describe('the first sense', () => {
  it.each([
    ['furtively', 'in a furtive manner (furtive: secretive)'],
    ['sanguine', 'hopeful and confident, especially in a bad situation'],
    ['called off', 'to cancel'],
    ['prohibited', 'not allowed by a law or rule'],
    ['swarm', 'a large group of insects or people moving together'],
    ['rosé', 'a pink wine made from red grapes'],
  ])('of %s is "%s"', (word, expectedDefinition) => {
    expect(dictionary.summarizeWord(word).firstSense.definition).toBe(
      expectedDefinition,
    );
  });
});

describe('getWordFrequency', () => {
  it.each([
    ['famished', true],
    ['giblets', true],
    ['edict', true],
    ["edict's", true],
    ['laconic', true],
    ['taciturn', true],
    ['sangfroid', true],
    ['viaticum', true],
    ['internet', false],
    ['email', false],
    ['blog', false],
    ['oven', false],
    ['tablespoons', false],
    ['almonds', false],
    ['the', false],
    ['houses', false],
    ["don't", false],
    ['london', false],
    ['wifi', false],
  ])('gives %s isRare %s', (word, expectedIsRare) => {
    expect(dictionary.getWordFrequency(word).isRare).toBe(expectedIsRare);
  });

  it.each([
    ['the', 'house'],
    ['house', 'fox'],
    ['fox', 'giblets'],
  ])('scores %s above %s', (commonWord, rarerWord) => {
    expect(dictionary.getWordFrequency(commonWord).score).toBeGreaterThan(
      dictionary.getWordFrequency(rarerWord).score,
    );
  });

  it('scores an unknown word 0', () => {
    expect(dictionary.getWordFrequency('zzqx')).toEqual({
      score: 0,
      isRare: false,
    });
  });
});
