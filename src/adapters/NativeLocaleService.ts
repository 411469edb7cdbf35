import { getLocales, uses24HourClock } from 'react-native-localize';

import type { LocaleService } from '../services/AppServices';

export function createNativeLocaleService(): LocaleService {
  return {
    getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en',
    uses24HourClock,
  };
}
