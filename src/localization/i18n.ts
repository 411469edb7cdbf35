import { createInstance, type i18n } from 'i18next';

import type { LanguageSetting } from '../models/Settings';
import de from './translations/de.json';
import en from './translations/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = Exclude<LanguageSetting, 'system'>;

const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  de: { translation: de },
};

export function resolveLanguage(setting: LanguageSetting, systemLanguageTag: string): Language {
  if (setting !== 'system') {
    return setting;
  }
  return systemLanguageTag.split('-')[0] === 'de' ? 'de' : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources,
    // Asynchronous initialization needs a timer, and timers are stopped in the car.
    initAsync: false,
    // Text is never rendered as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
