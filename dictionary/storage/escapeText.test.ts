import fc from 'fast-check';
import {escapeText, unescapeText} from './escapeText';

it.each([
  ['plain text', 'plain text'],
  ['sauté', 'saut\\00e9'],
  ['a|b\tc', 'a\\007cb\\0009c'],
])('escapes %j as %s', (text, expectedText) => {
  expect(escapeText(text)).toBe(expectedText);
});

it('restores any escaped text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({unit: 'binary'})), text => {
      expect(unescapeText(escapeText(text))).toBe(text);
    }),
    {seed: 1},
  );
});
