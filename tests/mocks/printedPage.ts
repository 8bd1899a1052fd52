// The height of a word's box, as a fraction of the line height.
const WORD_HEIGHT_RATIO = 0.7;
// The minimum grid size, so that the boxes of a short text do not fill the image.
const MIN_ROW_COUNT = 10;
const MIN_COLUMN_COUNT = 40;

const createInitialState = () => ({
  /** The text inside the guide. Lines are separated by "\n". */
  text: 'The quick brown fox',
  isFailing: false,
  delayMs: 0,
  /** The pixel size of the cropped image, which the image mock sets on encoding. */
  imageSize: {width: 1000, height: 500},
});

/** Lays out `text` on a monospaced grid. Boxes are fractions of the image, from its top-left corner. */
const layOutLines = () => {
  const lines = printedPage.text.split('\n');
  const rowCount = Math.max(MIN_ROW_COUNT, lines.length);
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    ...lines.map(line => line.length),
  );
  return lines
    .map((line, rowIndex) =>
      [...line.matchAll(/\S+/g)].map(match => ({
        text: match[0],
        x: match.index / columnCount,
        y: rowIndex / rowCount,
        width: match[0].length / columnCount,
        height: WORD_HEIGHT_RATIO / rowCount,
      })),
    )
    .filter(words => words.length > 0);
};

export const printedPage = {
  ...createInitialState(),

  /** Returns the center of the first word printed exactly as `text`, as fractions of the image. */
  getWordCenter: text => {
    const word = layOutLines()
      .flat()
      .find(candidate => candidate.text === text);
    if (!word) {
      throw new Error(`"${text}" is not a word of printedPage.text`);
    }
    return {x: word.x + word.width / 2, y: word.y + word.height / 2};
  },
};

/** The recognition that both OCR mocks run. */
export const recognizePrintedPage = async () => {
  const {delayMs, isFailing} = printedPage;
  const lines = layOutLines();
  if (delayMs > 0) {
    await new Promise(resolve => setTimeout(resolve, delayMs));
  }
  if (isFailing) {
    throw new Error('Text recognition failed');
  }
  return lines;
};

beforeEach(() => {
  Object.assign(printedPage, createInitialState());
});
