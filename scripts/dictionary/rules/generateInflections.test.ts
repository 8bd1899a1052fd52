import {createSense} from '../testFixtures';
import {generateInflections} from './generateInflections';

const listForms = (spelling, pos, attestedWords) =>
  generateInflections(
    [createSense(spelling, {pos})],
    new Map(attestedWords.map(word => [word, 35])),
  ).map(({form}) => form);

it.each([
  ['fox', 'noun', ['foxes']],
  ['sky', 'noun', ['skies']],
  ['day', 'noun', ['days']],
  ['postman', 'noun', ['postmen']],
  ['crisis', 'noun', ['crises']],
  ['Monday', 'noun', ['mondays']],
  ['WA', 'noun', []],
  ['hop', 'verb', ['hops', 'hopped', 'hopping']],
  ['hope', 'verb', ['hopes', 'hoped', 'hoping']],
  ['visit', 'verb', ['visits', 'visited', 'visiting']],
  ['carry', 'verb', ['carries', 'carried', 'carrying']],
  ['tie', 'verb', ['ties', 'tied', 'tying']],
  ['agree', 'verb', ['agrees', 'agreed', 'agreeing']],
  ['famous', 'adjective', []],
])('inflects %s as a %s to %j', (spelling, pos, expectedForms) => {
  expect(listForms(spelling, pos, [])).toEqual(expectedForms);
});

it.each([
  ['human', 'noun', ['humans']],
  ['potato', 'noun', ['potatoes']],
  ['stomach', 'noun', ['stomachs']],
  ['refer', 'verb', ['refers', 'referred', 'referring']],
  ['big', 'adjective', ['bigger', 'biggest']],
])('prefers for %s as a %s the attested %j', (spelling, pos, attestedForms) => {
  expect(listForms(spelling, pos, attestedForms)).toEqual(attestedForms);
});

it('generates no comparative without an attested superlative', () => {
  expect(listForms('off', 'adjective', ['offer'])).toEqual([]);
});

it.each([
  ['wast', 'were; used with "thou"', []],
  ['methinks', 'it seems to me', []],
  ['tarry', 'to stay or delay', ['tarries', 'tarried', 'tarrying']],
  ['gang', 'in Scots, to go', ['gangs', 'ganged', 'ganging']],
])(
  'inflects the archaic verb %s (%s) to %j',
  (word, definition, expectedForms) => {
    const sense = createSense(word, {
      pos: 'verb',
      source: 'archaic',
      definition,
    });
    expect(
      generateInflections([sense], new Map()).map(({form}) => form),
    ).toEqual(expectedForms);
  },
);
