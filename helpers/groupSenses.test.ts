import {groupSenses} from './groupSenses';

const groupDefinitions = senses =>
  groupSenses(senses).map(group => group.map(sense => sense.definition));

it('groups by part of speech, in order of first appearance', () => {
  expect(
    groupDefinitions([
      {pos: 'verb', definition: 'move fast'},
      {pos: 'noun', definition: 'a race'},
      {pos: 'verb', definition: 'operate'},
    ]),
  ).toEqual([['move fast', 'operate'], ['a race']]);
});

it('separates the word classes within "other"', () => {
  expect(
    groupDefinitions([
      {pos: 'other', wordClass: 'pronoun', definition: 'the thing named'},
      {pos: 'other', wordClass: 'conjunction', definition: 'starts a clause'},
    ]),
  ).toEqual([['the thing named'], ['starts a clause']]);
});
