import {createSense} from '../testFixtures';
import {shareTagCounts} from './shareTagCounts';

it.each([
  ['colour', 'color'],
  ['realise', 'realize'],
  ['defence', 'defense'],
  ['programme', 'program'],
])('gives a sense of %s the tag count of %s', (britishWord, americanWord) => {
  const [sense] = shareTagCounts([
    createSense(britishWord, {definition: 'shared', tagCount: 0}),
    createSense(americanWord, {definition: 'shared', tagCount: 12}),
  ]);

  expect(sense.tagCount).toBe(12);
});

it('keeps the tag count of a sense that the American spelling lacks', () => {
  const [sense] = shareTagCounts([
    createSense('labour', {definition: 'a political party', tagCount: 0}),
    createSense('labor', {definition: 'work', tagCount: 12}),
  ]);

  expect(sense.tagCount).toBe(0);
});
