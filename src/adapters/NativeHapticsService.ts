import HapticFeedback from 'react-native-haptic-feedback';

import type { HapticsService } from '../services/AppServices';

const NATIVE_TYPE_BY_FEEDBACK_TYPE = {
  success: 'impactLight',
  error: 'notificationError',
  selection: 'selection',
} as const;

export function createNativeHapticsService(): HapticsService {
  return {
    triggerFeedback: (type) => HapticFeedback.trigger(NATIVE_TYPE_BY_FEEDBACK_TYPE[type]),
  };
}
