import { createI18n, resolveLanguage } from './i18n';
import de from './translations/de.json';
import en from './translations/en.json';

/** Maps each full key to the sorted placeholders of its text. */
function listPlaceholders(translations: object, prefix = ''): [string, string[]][] {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, [...(value.match(/{{\w+}}/g) ?? [])].sort()] as [string, string[]]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

it('has the same keys and placeholders in German as in English', () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

it.each([
  { setting: 'system', languageTag: 'de-AT', expectedLanguage: 'de' },
  { setting: 'system', languageTag: 'fr-FR', expectedLanguage: 'en' },
  { setting: 'en', languageTag: 'de-DE', expectedLanguage: 'en' },
] as const)(
  'resolves $setting on a $languageTag phone to $expectedLanguage',
  ({ setting, languageTag, expectedLanguage }) => {
    expect(resolveLanguage(setting, languageTag)).toBe(expectedLanguage);
  },
);

it.each(['<b>A & B</b>', '$t(common.save)', '{{label}}', "$& $' $1"])(
  'inserts the label %s as text',
  (label) => {
    expect(createI18n('en').t('confirmSend.title', { label })).toBe(`Send “${label}”?`);
  },
);
