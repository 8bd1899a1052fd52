import {composeParagraphs} from './__fixtures__/composeParagraphs';
import {layOutLines} from './__fixtures__/layOutLines';

it.each([
  [
    'separates a heading from prose',
    ['       Braised Chicken', 'Dress, clean, and truss a young fowl.'],
    ['Braised Chicken', 'Dress, clean, and truss a young fowl.'],
  ],
  [
    'separates a running head from prose',
    [
      '        THE MOAT',
      '',
      'to her neighbours, but he',
      'felt sorry for the child.',
    ],
    ['THE MOAT', 'to her neighbours, but he felt sorry for the child.'],
  ],
  [
    'separates dishes without prices',
    ['Foie gras', 'Duck confit', 'Onion soup'],
    ['Foie gras', 'Duck confit', 'Onion soup'],
  ],
  [
    'separates distant lines',
    ['way out', '', '', 'ticket office'],
    ['way out', 'ticket office'],
  ],
  [
    'joins a dish to its description',
    ['Duck confit', 'with lentils', 'Onion soup'],
    ['Duck confit with lentils', 'Onion soup'],
  ],
  [
    'joins prose before a name',
    ['He had never once seen', 'Sarah smile. It was late.'],
    ['He had never once seen Sarah smile. It was late.'],
  ],
  [
    'joins prose with no period before "I"',
    ['It was late, and Sarah said that', 'I had better take the long road'],
    ['It was late, and Sarah said that I had better take the long road'],
  ],
  [
    'joins prose after an amount',
    ['He paid. The fare was $12', 'and he had nothing left.'],
    ['He paid. The fare was $12 and he had nothing left.'],
  ],
  [
    'joins the lines of a sign',
    ['PLEASE KEEP', 'OFF THE', 'GRASS'],
    ['PLEASE KEEP OFF THE GRASS'],
  ],
  [
    'adds no space after a line-end dash',
    ['she paused—', 'aghast'],
    ['she paused—aghast'],
  ],
  [
    'resolves line-end hyphens',
    ['add to the sauce-', 'pan about one-', 'half cup'],
    ['add to the saucepan about one-half cup'],
  ],
])('%s', (_, rows, expectedParagraphs) => {
  expect(composeParagraphs(layOutLines(rows))).toEqual(expectedParagraphs);
});
