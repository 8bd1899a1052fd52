import {composeParagraphs} from './__fixtures__/composeParagraphs';
import {
  layOutLines,
  rotateLines,
  transformLines,
} from './__fixtures__/layOutLines';

const SPLIT_PROSE = [
  'By the time the ferry came round the point, the rain had',
  'thinned to a mist.  The town showed itself one roof at a',
  'time, and nobody on the quay had been told.  She set her',
  'case down.',
];
const PROSE_TEXT =
  'By the time the ferry came round the point, the rain had thinned to a mist. The town showed itself one roof at a time, and nobody on the quay had been told. She set her case down.';
const TWO_COLUMNS = [
  'The ferry came round    Nobody on the quay',
  'the point in a thin     had been told to',
  'grey mist.              expect her.',
];
const COLUMN_TEXTS = [
  'The ferry came round the point in a thin grey mist.',
  'Nobody on the quay had been told to expect her.',
];

describe('reading order', () => {
  it.each([-7, -3, 0, 3, 7])(
    'rejoins split lines at a tilt of %d°',
    degrees => {
      const lines = rotateLines(layOutLines(SPLIT_PROSE), degrees);

      expect(composeParagraphs(lines)).toEqual([PROSE_TEXT]);
    },
  );

  it('rejoins split lines on a curved page', () => {
    const lines = transformLines(layOutLines(SPLIT_PROSE), ({x, y}) => ({
      x,
      y: y + (x - 200) ** 2 / 4000,
    }));

    expect(composeParagraphs(lines)).toEqual([PROSE_TEXT]);
  });

  it('rejoins consecutive lines that were split at nearly the same x', () => {
    const lines = layOutLines([
      'The ferry came round the point in',
      'a thin mist.  Nobody had been told',
      'to expect it.  She set down her',
      'case beside a coil of wet rope.',
    ]);

    expect(composeParagraphs(lines)).toEqual([
      'The ferry came round the point in a thin mist. Nobody had been told to expect it. She set down her case beside a coil of wet rope.',
    ]);
  });

  it.each([-7, -3, 0, 3, 7])(
    'reads column by column at a tilt of %d°',
    degrees => {
      const lines = rotateLines(layOutLines(TWO_COLUMNS), degrees);

      expect(composeParagraphs(lines)).toEqual(COLUMN_TEXTS);
    },
  );

  it.each([-45, -15, 15, 45])(
    'reads a right column that is offset by %d px last',
    offset => {
      const lines = transformLines(layOutLines(TWO_COLUMNS), ({x, y}) => ({
        x,
        y: x > 220 ? y + offset : y,
      }));

      expect(composeParagraphs(lines)).toEqual(COLUMN_TEXTS);
    },
  );

  it('reads columns between a heading and a footer that span them', () => {
    const lines = layOutLines([
      '         An Arrival Out Of Season',
      ...TWO_COLUMNS,
      '       Continued on the next page',
    ]);

    expect(composeParagraphs(lines)).toEqual([
      'An Arrival Out Of Season',
      ...COLUMN_TEXTS,
      'Continued on the next page',
    ]);
  });

  it('reads three columns, two of them under one heading', () => {
    const lines = layOutLines([
      'one two     A Wider Heading',
      'three four  red      cats',
      'five six    green    dogs',
    ]);

    expect(composeParagraphs(lines)).toEqual([
      'one two three four five six',
      'A Wider Heading',
      'red green',
      'cats dogs',
    ]);
  });

  it('separates columns that the recognizer read as one line', () => {
    const words = layOutLines(TWO_COLUMNS)
      .reverse()
      .flatMap(line => line.words);
    const rowOffsets = new Set(words.map(word => word.box.y));
    const lines = Array.from(rowOffsets, y => ({
      words: words.filter(word => word.box.y === y),
    }));

    expect(composeParagraphs(lines)).toEqual(COLUMN_TEXTS);
  });

  it.each([-4, 0, 4])(
    'keeps each price with its dish at a tilt of %d°',
    degrees => {
      const lines = layOutLines([
        'Rock oysters               $3 each',
        'Grilled lobster       market price',
        'Duck confit                 $24.50',
      ]);

      expect(composeParagraphs(rotateLines(lines, degrees))).toEqual([
        'Rock oysters $3 each',
        'Grilled lobster market price',
        'Duck confit $24.50',
      ]);
    },
  );

  it('reads a priced menu column by column', () => {
    const lines = layOutLines([
      'onion soup        9    lemon tart        8',
      'foie gras        18    plum sorbet       6',
    ]);

    expect(composeParagraphs(lines)).toEqual([
      'onion soup',
      'foie gras',
      'lemon tart',
      'plum sorbet',
    ]);
  });
});
