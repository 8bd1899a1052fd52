import {composeParagraphs} from './__fixtures__/composeParagraphs';
import {layOutLines} from './__fixtures__/layOutLines';

it.each([
  [
    'isolates an illegible last line',
    ['It was late. She set her', 'cnse dcwn bv tlie rope'],
    ['It was late. She set her', 'cnse dcwn bv tlie rope'],
  ],
  [
    'does not take names for an illegible line',
    ['Pyotr Stepanovich Verkhovensky', 'said nothing at all.'],
    ['Pyotr Stepanovich Verkhovensky said nothing at all.'],
  ],
  [
    'does not take words hyphenated at a Unicode or soft hyphen for cut ones',
    [
      'and then her coun\u2010',
      'tenance was fre\u00ad',
      'quently sad when',
      'she was alone',
    ],
    ['and then her countenance was frequently sad when she was alone'],
  ],
])('%s', (_, rows, expectedParagraphs) => {
  expect(composeParagraphs(layOutLines(rows))).toEqual(expectedParagraphs);
});
