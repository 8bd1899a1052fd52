import type {Dictionary} from '../dictionary/types';
import {composePage} from './composePage';
import {findTappedToken} from './findTappedToken';
import {selectChips} from './selectChips';
import {hasChipLength, tokenizeText} from './tokenizeText';
import type {PageText, Point, RecognizedLine} from './types';

/** `lines` can be in any order. `tapPoint` and `imageWidth` are in pixels of the recognized image. */
export const readPage = (
  lines: RecognizedLine[],
  tapPoint: Point | null,
  dictionary: Dictionary,
  imageWidth: number,
): PageText => {
  const page = composePage(lines, imageWidth, dictionary);
  const tokens = tokenizeText(page.text).filter(hasChipLength);
  const tappedToken = tapPoint && findTappedToken(tokens, page.lines, tapPoint);
  return {
    text: page.text.trimEnd(),
    chips: selectChips(tokens, page.lines, tappedToken, dictionary),
    tappedWord: tappedToken?.word ?? null,
  };
};
