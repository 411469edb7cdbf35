export const COLOR_SCHEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', 'en', 'de'] as const;

type ColorSchemeSetting = (typeof COLOR_SCHEME_SETTINGS)[number];
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

export interface Settings {
  defaultTimeoutSec: number;
  colorScheme: ColorSchemeSetting;
  language: LanguageSetting;
  hasSeenMenuHint: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  defaultTimeoutSec: 15,
  colorScheme: 'system',
  language: 'system',
  hasSeenMenuHint: false,
};
