import type {Haptics} from '../../../services/Services';
import {logEvent} from '../eventLog';

export const haptics: Haptics = {
  triggerLightImpact: () => logEvent('Light haptic'),
};
