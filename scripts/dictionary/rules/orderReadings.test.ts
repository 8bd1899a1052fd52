import {createSense} from '../testFixtures';
import {orderReadings} from './orderReadings';

const READINGS_BY_FORM = {leading: ['L IY1 D IH0 NG'], winds: ['W IH1 N D Z']};
const getReadings = form => READINGS_BY_FORM[form] ?? [];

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
  'selects the first reading of %s as %j',
  (word, partsOfSpeech, readings, expectedReading) => {
    const senses = partsOfSpeech.map(pos => createSense(word, {pos}));
    expect(orderReadings(readings, senses, getReadings)[0]).toBe(
      expectedReading,
    );
  },
);
