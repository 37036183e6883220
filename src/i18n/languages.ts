import { isOneOf } from '@/models/collections';
import { type Language, LANGUAGES } from '@/models/settings/settings';
import type { DeviceLocale } from '@/services/AppInfo';

/** Each language in its own words, so that it can be found whatever the current language is. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  cs: 'Čeština',
  sk: 'Slovenčina',
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  pl: 'Polski',
  sv: 'Svenska',
};

const DEFAULT_LOCALES: Record<Language, string> = {
  cs: 'cs-CZ',
  sk: 'sk-SK',
  en: 'en-GB',
  de: 'de-DE',
  fr: 'fr-FR',
  es: 'es-ES',
  it: 'it-IT',
  pl: 'pl-PL',
  sv: 'sv-SE',
};

function getLanguageCode(languageTag: string): string | undefined {
  return languageTag.split('-')[0];
}

/** Returns the first supported language among the device's preferences, or English. */
export function getDeviceLanguage({ languageTags }: DeviceLocale): Language {
  return languageTags.map(getLanguageCode).find((code) => isOneOf(LANGUAGES, code)) ?? 'en';
}

/** Returns the device's regional variant of `language`, such as de-CH, or the language's default locale. */
export function getLocale(language: Language, { languageTags }: DeviceLocale): string {
  return languageTags.find((tag) => getLanguageCode(tag) === language) ?? DEFAULT_LOCALES[language];
}
