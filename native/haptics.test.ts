import {hapticFeedback} from '../tests/mocks/hapticFeedback';
import {haptics} from './haptics';

it('triggers one light impact', () => {
  haptics.triggerLightImpact();

  expect(hapticFeedback.triggeredTypes).toEqual(['impactLight']);
});
