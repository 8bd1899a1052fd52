import type {Point, RecognizedLine} from '../types';

const CHARACTER_WIDTH = 10;
const TEXT_HEIGHT = 20;
const LINE_PITCH = 30;

/**
 * Recognizer output for `rows` set in a monospaced font, last line first. Two or more
 * spaces split a row into separate lines.
 */
export const layOutLines = (rows: string[]): RecognizedLine[] =>
  rows
    .flatMap((row, rowIndex) =>
      Array.from(row.matchAll(/\S+(?: \S+)*/g), line => ({
        words: Array.from(line[0].matchAll(/\S+/g), word => ({
          text: word[0],
          box: {
            x: (line.index + word.index) * CHARACTER_WIDTH,
            y: rowIndex * LINE_PITCH,
            width: word[0].length * CHARACTER_WIDTH,
            height: TEXT_HEIGHT,
          },
        })),
      })),
    )
    .reverse();

export const getCharacterCenter = (
  rowIndex: number,
  characterIndex: number,
): Point => ({
  x: (characterIndex + 0.5) * CHARACTER_WIDTH,
  y: rowIndex * LINE_PITCH + TEXT_HEIGHT / 2,
});

/** Replaces each box with the bounding box of its transformed corners. */
export const transformLines = (
  lines: RecognizedLine[],
  transformPoint: (point: Point) => Point,
): RecognizedLine[] =>
  lines.map(({words}) => ({
    words: words.map(({text, box}) => {
      const corners = [box.x, box.x + box.width].flatMap(x =>
        [box.y, box.y + box.height].map(y => transformPoint({x, y})),
      );
      const x = Math.min(...corners.map(corner => corner.x));
      const y = Math.min(...corners.map(corner => corner.y));
      const width = Math.max(...corners.map(corner => corner.x)) - x;
      const height = Math.max(...corners.map(corner => corner.y)) - y;
      return {text, box: {x, y, width, height}};
    }),
  }));

export const rotateLines = (
  lines: RecognizedLine[],
  degrees: number,
): RecognizedLine[] => {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return transformLines(lines, ({x, y}) => ({
    x: x * cosine - y * sine,
    y: x * sine + y * cosine,
  }));
};
