import {getCharacterCenter, layOutLines} from './__fixtures__/layOutLines';
import {
  dictionary,
  getSentenceText,
  getWords,
  readRows,
} from './__fixtures__/readRows';
import {readPage} from './readPage';

describe('with lines that touch both sides of the image', () => {
  const CROPPED_ROWS = [
    'om my mother,§ piety and beneficen',
    'ce, not only from Zorvath, but eve',
    'ghts of the rich. From my teachers',
  ];
  const readFullWidthRows = (rows, tapPoint = null) => {
    const lines = layOutLines(rows);
    const {box} = lines[0].words.at(-1);
    return readPage(lines, tapPoint, dictionary, box.x + box.width);
  };

  it.each([
    ['piety', '…my mother, piety and…'],
    ['rich', '…of the rich.'],
  ])(
    'limits the sentence of %s to the whole words of its line',
    (word, expectedText) => {
      expect(getSentenceText(readFullWidthRows(CROPPED_ROWS), word)).toBe(
        expectedText,
      );
    },
  );

  it('gives chips to whole words only', () => {
    expect(getWords(readFullWidthRows(CROPPED_ROWS).chips).join(' ')).toBe(
      'my mother piety and not only from zorvath but of the rich teachers',
    );
  });

  it('gives a chip to a tapped fragment', () => {
    const {chips} = readFullWidthRows(CROPPED_ROWS, getCharacterCenter(0, 30));

    expect(getWords(chips)).toContain('beneficen');
  });

  it('adds no ellipsis to a whole menu item between cropped ones', () => {
    const page = readFullWidthRows([
      ' Chilled gazpacho with cucum',
      ' Saffron risotto',
      ' Poached halibut with aspara',
    ]);

    expect(getSentenceText(page, 'saffron')).toBe('Saffron risotto');
  });

  it('joins lines that fill the image with whole words', () => {
    const page = readFullWidthRows([
      'Zorvath had come to',
      'the quay by himself',
    ]);

    expect(page.text).toBe('Zorvath had come to the quay by himself');
  });

  it('keeps the chip of a lone unknown word', () => {
    expect(getWords(readFullWidthRows(['zzqx']).chips)).toEqual(['zzqx']);
  });
});

it('keeps the chips of unknown words at the ends of uncropped lines', () => {
  const lines = layOutLines(['  Zorvath ate pljeska', '  kajmak with Ulmarin']);

  expect(getWords(readPage(lines, null, dictionary, 230).chips)).toEqual([
    'zorvath',
    'ate',
    'pljeska',
    'kajmak',
    'with',
    'ulmarin',
  ]);
});

describe('with an illegible first line', () => {
  const ROWS = ['fen ih aa the uot rvr', 'He saw the giblets.'];

  it('marks none of its words as rare', () => {
    expect(getWords(readRows(ROWS).chips.filter(chip => chip.isRare))).toEqual([
      'giblets',
    ]);
  });

  it('takes the span of a word from a legible line', () => {
    expect(readRows(ROWS).chips.find(chip => chip.word === 'the').span).toEqual(
      {start: 29, end: 32},
    );
  });
});
