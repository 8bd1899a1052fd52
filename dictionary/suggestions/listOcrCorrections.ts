/** What a recognizer outputs, and the printed letters that it may stand for. */
// prettier-ignore
const OCR_CONFUSIONS = new Map([
  ['0', ['o']], ['1', ['l', 'i', 't']], ['2', ['z']], ['3', ['e', 's']], ['4', ['a']],
  ['5', ['s']], ['6', ['b', 'e']], ['7', ['t']], ['8', ['s', 'b']], ['9', ['g']],
  ['b', ['h']], ['c', ['e', 'o']], ['d', ['cl']], ['e', ['c']], ['f', ['t']],
  ['h', ['li', 'b']], ['i', ['l', 't']], ['l', ['i', 't']], ['m', ['rn', 'in', 'ni']],
  ['n', ['u', 'ri']], ['o', ['e']], ['t', ['f', 'l']], ['u', ['n', 'll', 'li']], ['v', ['y']],
  ['cl', ['d']], ['ii', ['u', 'n']], ['in', ['m']], ['li', ['h', 'b']], ['ll', ['n', 'u', 'h']],
  ['ni', ['m']], ['nn', ['m']], ['ri', ['n']], ['rn', ['m']], ['vv', ['w']], ['iii', ['m']],
  ['ln', ['m']], ['nl', ['m']], ['tl', ['u', 'fl']], ['ti', ['u']], ['lt', ['h', 'n']],
]);
const MAX_CONFUSION_LENGTH = 3;

/**
 * The number of pairs is quadratic in the number of single corrections: a barcode read as 30
 * letters i has over 10,000, and each costs a lookup. Above this count, pairs are not tried.
 */
const MAX_PAIRED_CORRECTION_COUNT = 40;

interface OcrCorrection {
  spelling: string;
  confusionCount: number;
  /** The index in `spelling` after the last corrected letter. */
  endIndex: number;
}

/** Corrects one more confusion, in every possible way, after those already corrected. */
const extendCorrection = ({
  spelling,
  confusionCount,
  endIndex,
}: OcrCorrection): OcrCorrection[] => {
  const corrections: OcrCorrection[] = [];
  for (let start = endIndex; start < spelling.length; start++) {
    const maxEnd = Math.min(start + MAX_CONFUSION_LENGTH, spelling.length);
    for (let end = start + 1; end <= maxEnd; end++) {
      OCR_CONFUSIONS.get(spelling.slice(start, end))?.forEach(letters => {
        corrections.push({
          spelling: spelling.slice(0, start) + letters + spelling.slice(end),
          confusionCount: confusionCount + 1,
          endIndex: start + letters.length,
        });
      });
    }
  }
  return corrections;
};

/** Lists each spelling that up to two confusions turn into `word`: "rnodern" gives "modern". */
export const listOcrCorrections = (word: string): OcrCorrection[] => {
  const corrections = extendCorrection({
    spelling: word,
    confusionCount: 0,
    endIndex: 0,
  });
  return corrections.length > MAX_PAIRED_CORRECTION_COUNT
    ? corrections
    : corrections.flatMap(correction => [
        correction,
        ...extendCorrection(correction),
      ]);
};
