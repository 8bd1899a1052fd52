import {loadDictionary} from '../dictionary/loadDictionary';
import {getCharacterCenter, layOutLines} from './__fixtures__/layOutLines';
import {readPage} from './readPage';

const dictionary = loadDictionary();

const ROWS = [
  'She paused—aghast, and her coun-',
  'tenance fell as a stone and sank.',
];

const readWithTap = (rowIndex, characterIndex) =>
  readPage(
    layOutLines(ROWS),
    getCharacterCenter(rowIndex, characterIndex),
    dictionary,
    Infinity,
  );

it.each([
  ['on a word', 1, 9, 'fell'],
  ['before a dash', 0, 8, 'paused'],
  ['after a dash', 0, 12, 'aghast'],
  ['on the first half of a hyphenated word', 0, 28, 'countenance'],
  ['on the second half of a hyphenated word', 1, 2, 'countenance'],
  ['below the text', 3, 20, 'stone'],
])(
  'picks the nearest word for a tap %s',
  (_, rowIndex, characterIndex, expectedWord) => {
    expect(readWithTap(rowIndex, characterIndex).tappedWord).toBe(expectedWord);
  },
);

describe('after a tap on the second "and"', () => {
  const {chips} = readWithTap(1, 25);

  it('keeps the chip at the index of the first occurrence', () => {
    expect(chips.findIndex(chip => chip.word === 'and')).toBe(3);
  });

  it('gives the chip the span of the tapped occurrence', () => {
    expect(chips.find(chip => chip.word === 'and').span).toEqual({
      start: 55,
      end: 58,
    });
  });
});
