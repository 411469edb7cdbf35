import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import type { DateFormat } from '../localization/formatDate';
import type { Language } from '../localization/i18n';

export function useDateFormat(): DateFormat {
  const { t, i18n } = useTranslation();
  const { localeService } = useServices();
  return {
    t,
    language: i18n.language as Language,
    uses24HourClock: localeService.uses24HourClock(),
  };
}
