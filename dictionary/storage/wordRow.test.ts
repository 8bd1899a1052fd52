import {decodeWordRow, encodeWordRow} from './wordRow';

describe.each([
  [
    {
      word: 'edict',
      score: 60,
      partsOfSpeech: ['noun'],
      isRare: true,
      isHidden: false,
      headwords: ['edict'],
    },
    ['edict', '60', '1r'],
  ],
  [
    {
      word: 'leaves',
      score: 90,
      partsOfSpeech: ['noun', 'verb'],
      isRare: false,
      isHidden: true,
      headwords: ['leave', 'leaf'],
    },
    ['leaves', '90', '3h', 'leave|leaf'],
  ],
  [
    {
      word: 'rosé',
      score: 45,
      partsOfSpeech: ['noun'],
      isRare: false,
      isHidden: false,
      headwords: ['rosé'],
    },
    ['ros\\00e9', '45', '1'],
  ],
])('word row %#', (record, row) => {
  it(`encodes ${record.word}`, () => {
    expect(encodeWordRow(record)).toEqual(row);
  });

  it(`decodes ${record.word}`, () => {
    expect(decodeWordRow(row)).toEqual(record);
  });
});
