import fc from 'fast-check';
import {distance} from 'fastest-levenshtein';
import {findWordsWithSimilarLetters} from '../../../dictionary/storage/spellingBucket';
import {createSpellingBuckets} from './createSpellingBuckets';

it('holds only visible single words', () => {
  const buckets = createSpellingBuckets([
    {word: 'goose'},
    {word: 'go on'},
    {word: 'gonks', isHidden: true},
  ]);
  expect(buckets[5].words).toBe('goose');
});

it('never filters out a word within two edits', () => {
  const anyWord = fc.stringMatching(/^[aejlst]{2,5}$/);
  fc.assert(
    fc.property(anyWord, anyWord, (word, input) => {
      fc.pre(distance(word, input) <= 2);
      const bucket = createSpellingBuckets([{word}])[word.length];
      expect(findWordsWithSimilarLetters(bucket, input)).toEqual([word]);
    }),
    {seed: 1},
  );
});
