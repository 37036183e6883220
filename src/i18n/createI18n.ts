// Hermes has no Intl.PluralRules. Without this polyfill i18next silently uses only the "one" and "other" forms.
import 'intl-pluralrules';

import { createInstance, type i18n, type ResourceLanguage, type TFunction } from 'i18next';

import type { Language } from '@/models/settings/settings';

import type { resources as englishResources } from './locales/en';

type Resources = typeof englishResources;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Resources;
  }
}

/** Translates a key written with its namespace, such as `horses:list.title`. */
export type Translate = TFunction<['common', ...(keyof Resources)[]]>;

// Imported on demand, so that startup evaluates one language.
const LOCALE_LOADERS: Record<Language, () => Promise<{ resources: ResourceLanguage }>> = {
  cs: () => import('./locales/cs'),
  sk: () => import('./locales/sk'),
  en: () => import('./locales/en'),
  de: () => import('./locales/de'),
  fr: () => import('./locales/fr'),
  es: () => import('./locales/es'),
  it: () => import('./locales/it'),
  pl: () => import('./locales/pl'),
  sv: () => import('./locales/sv'),
};

/** Returns an i18next instance that holds only `language`. */
export async function createI18n(language: Language): Promise<i18n> {
  const { resources } = await LOCALE_LOADERS[language]();
  return createI18nFromResources(language, resources);
}

export async function createI18nFromResources(language: Language, resources: ResourceLanguage): Promise<i18n> {
  const instance = createInstance();
  await instance.init({
    lng: language,
    fallbackLng: false,
    ns: Object.keys(resources),
    defaultNS: 'common',
    resources: { [language]: resources },
    // React Native renders text literally. Documents escape text where they build markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
