import {createSense} from '../testFixtures';
import {orderPronunciations} from './orderPronunciations';

const PRONUNCIATIONS_BY_FORM = {
  leading: ['L IY1 D IH0 NG'],
  winds: ['W IH1 N D Z'],
};
const getPronunciations = form => PRONUNCIATIONS_BY_FORM[form] ?? [];

it.each([
  ['lead', ['verb', 'noun'], ['L EH1 D', 'L IY1 D'], 'L IY1 D'],
  ['wind', ['noun', 'verb'], ['W AY1 N D', 'W IH1 N D'], 'W IH1 N D'],
  [
    'record',
    ['noun', 'verb'],
    ['R AH0 K AO1 R D', 'R EH1 K ER0 D'],
    'R EH1 K ER0 D',
  ],
  ['adult', ['noun'], ['AH0 D AH1 L T', 'AE1 D AH0 L T'], 'AH0 D AH1 L T'],
])(
  'selects the first pronunciation of %s as %j',
  (word, partsOfSpeech, pronunciations, expectedPronunciation) => {
    const senses = partsOfSpeech.map(pos => createSense(word, {pos}));
    expect(
      orderPronunciations(pronunciations, senses, getPronunciations)[0],
    ).toBe(expectedPronunciation);
  },
);
