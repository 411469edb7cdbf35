import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';

import { useAppSelector } from '../hooks/useAppStore';
import { createI18n, resolveLanguage } from '../localization/i18n';
import { useServices } from './ServicesContext';

export function LocalizationProvider({ children }: { children: ReactNode }) {
  const { localeService } = useServices();
  const setting = useAppSelector((state) => state.settings.language);
  const [languageTag, setLanguageTag] = useState(() => localeService.getLanguageTag());

  // The system language can change while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setLanguageTag(localeService.getLanguageTag()),
    );
    return () => subscription.remove();
  }, [localeService]);

  const language = resolveLanguage(setting, languageTag);
  const i18n = useMemo(() => createI18n(language), [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
