import {normalizeTypography} from './normalizeTypography';

it.each([
  ["followed by `in'", 'followed by ‘in’'],
  ["Don't run--you'll fall", "Don't run—you'll fall"],
  ['late -- again', 'late—again'],
  ['lose (s.th.) by error', 'lose something by error'],
  ['nails etc', 'nails etc.'],
  ['nails etc.', 'nails etc.'],
  ['( geology) a  rift ', '(geology) a rift'],
  ['a well-known sketch', 'a well-known sketch'],
])('normalizes "%s" to "%s"', (text, expectedText) => {
  expect(normalizeTypography(text)).toBe(expectedText);
});
