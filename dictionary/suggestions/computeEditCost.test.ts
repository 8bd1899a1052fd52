import {computeEditCost} from './computeEditCost';

it.each([
  ['no edit', 'fox', 'fox', 0],
  ['substitution', 'box', 'fox', 1],
  ['similar sound', 'seperate', 'separate', 0.75],
  ['digit for a letter', 'f0x', 'fox', 0.6],
  ['extra letter', 'foxt', 'fox', 1],
  ['extra punctuation', "fo'x", 'fox', 0.6],
  ['omitted letter', 'fx', 'fox', 0.8],
  ['doubled letter', 'untill', 'until', 0.5],
  ['undoubled letter', 'leter', 'letter', 0.5],
  ['transposition', 'teh', 'the', 0.7],
  ['merged letters', 'totm', 'total', 1.2],
  ['split letter', 'tnay', 'may', 1.2],
  ['two edits', 'bog', 'fox', 2],
  ['three edits', 'bag', 'fox', Infinity],
])('%s: %s for %s costs %d', (_edit, input, candidate, expectedCost) => {
  expect(computeEditCost(input, candidate)).toBe(expectedCost);
});
