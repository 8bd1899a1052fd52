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
const MAX_CONFUSION_COUNT = 2;

interface OcrCorrection {
  spelling: string;
  confusionCount: number;
}

/** Lists each spelling that up to two confusions turn into `word`: "rnodern" gives "modern". */
export const listOcrCorrections = (word: string): OcrCorrection[] => {
  const corrections: OcrCorrection[] = [];
  const correctFrom = (
    text: string,
    startIndex: number,
    confusionCount: number,
  ) => {
    for (let index = startIndex; index < text.length; index++) {
      const maxEnd = Math.min(index + MAX_CONFUSION_LENGTH, text.length);
      for (let end = index + 1; end <= maxEnd; end++) {
        OCR_CONFUSIONS.get(text.slice(index, end))?.forEach(printed => {
          const spelling = text.slice(0, index) + printed + text.slice(end);
          corrections.push({spelling, confusionCount});
          if (confusionCount < MAX_CONFUSION_COUNT) {
            correctFrom(spelling, index + printed.length, confusionCount + 1);
          }
        });
      }
    }
  };
  correctFrom(word, 0, 1);
  return corrections;
};
