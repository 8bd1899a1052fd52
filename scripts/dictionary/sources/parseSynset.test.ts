import {parseSynset} from './parseSynset';

const HEADER = '00000042 00 s 02 well_off(p) 0 rich 1 001 ! 00000099 a 0201';

it('parses the words and pointers of a line', () => {
  expect(parseSynset(`${HEADER} | wealthy`)).toMatchObject({
    id: 'a00000042',
    words: ['well off', 'rich'],
    pointers: [
      {
        symbol: '!',
        targetId: 'a00000099',
        sourceWordNumber: 2,
        targetWordNumber: 1,
      },
    ],
  });
});

it.each([
  ['wealthy; prosperous  ', 'wealthy; prosperous', []],
  [
    'wealthy; "a rich man"; "rich; famous"',
    'wealthy',
    ['a rich man', 'rich; famous'],
  ],
  ['wealthy: "a rich man"- A.Author', 'wealthy', ['a rich man']],
  ["followed by `in'", 'followed by ‘in’', []],
])('parses the gloss %s', (gloss, definition, examples) => {
  expect(parseSynset(`${HEADER} | ${gloss}`)).toMatchObject({
    definition,
    examples,
  });
});
