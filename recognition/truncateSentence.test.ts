import fc from 'fast-check';
import {parseMarkedText} from './__fixtures__/parseMarkedText';
import {truncateSentence} from './truncateSentence';

describe('truncateSentence', () => {
  it.each([
    [
      'keeps a sentence of exactly maxLength',
      'He was {famished}.',
      16,
      'He was famished.',
    ],
    [
      'cuts the end',
      '“The {keeper} watched the light go.”',
      24,
      '“The keeper watched the…',
    ],
    [
      'cuts the start',
      'The keeper watched the {light} go.',
      24,
      '…watched the light go.',
    ],
    [
      'cuts both sides',
      'one two three {four} five six seven',
      18,
      '…three four five…',
    ],
    [
      'drops punctuation at a cut',
      'The {keeper}, a taciturn man',
      12,
      'The keeper…',
    ],
    [
      'does not double an ellipsis',
      '…and the {keeper} watched it all…',
      18,
      '…and the keeper…',
    ],
  ])('%s', (_, markedText, maxLength, expectedText) => {
    expect(truncateSentence(parseMarkedText(markedText), maxLength).text).toBe(
      expectedText,
    );
  });

  describe('with any text around the word', () => {
    const anyText = fc.string({
      unit: fc.constantFrom('a', 'word', ' ', ', ', '…', '😀'),
      size: 'medium',
    });
    const assertForAnyText = assertResult =>
      fc.assert(
        fc.property(
          anyText,
          anyText,
          fc.integer({min: 8, max: 200}),
          (before, after, maxLength) => {
            const sentence = parseMarkedText(`${before} {keeper} ${after}`);
            assertResult(truncateSentence(sentence, maxLength), maxLength);
          },
        ),
        {seed: 1},
      );

    it('stays within maxLength', () => {
      assertForAnyText(({text}, maxLength) =>
        expect(text.length).toBeLessThanOrEqual(maxLength),
      );
    });

    it('keeps the word at wordSpan', () => {
      assertForAnyText(({text, wordSpan}) =>
        expect(text.slice(wordSpan.start, wordSpan.end)).toBe('keeper'),
      );
    });
  });
});
