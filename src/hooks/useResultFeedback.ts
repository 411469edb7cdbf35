import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { formatStatus } from '../localization/formatStatus';
import type { LastResult } from '../models/LastResult';

/** Returns a function that reports a finished request by haptics and to the screen reader. */
export function useResultFeedback(): (label: string, result: LastResult) => void {
  const { t } = useTranslation();
  const { hapticsService } = useServices();

  return useCallback(
    (label, result) => {
      hapticsService.triggerFeedback(result.state === 'ok' ? 'success' : 'error');
      const parts = [label, formatStatus(t, result), result.responseValue];
      AccessibilityInfo.announceForAccessibility(parts.filter(Boolean).join(', '));
    },
    [hapticsService, t],
  );
}
