import { LANGUAGES, type Language } from '@/models/settings/settings';

import { createI18n } from './createI18n';

const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;

const PLURAL_FORMS: Record<Language, string[]> = {
  cs: ['one', 'few', 'many', 'other'],
  sk: ['one', 'few', 'many', 'other'],
  pl: ['one', 'few', 'many', 'other'],
  fr: ['one', 'many', 'other'],
  es: ['one', 'many', 'other'],
  it: ['one', 'many', 'other'],
  en: ['one', 'other'],
  de: ['one', 'other'],
  sv: ['one', 'other'],
};

function flattenMessages(resource: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(resource).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

async function loadMessages(language: Language) {
  return new Map(flattenMessages((await createI18n(language)).getDataByLanguage(language) ?? {}));
}

function listPlaceholders(message = '') {
  return [...new Set(message.match(/\{\{.*?\}\}/g))].sort().join();
}

function getEnglishKey(key: string) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '_other');
}

describe.each(LANGUAGES)('language %s', (language) => {
  it('has exactly the English keys, each in all of its plural forms', async () => {
    const englishKeys = [...(await loadMessages('en')).keys()];
    const expectedKeys = new Set(
      englishKeys.flatMap((key) =>
        PLURAL_FORMS[language].map((form) => key.replace(PLURAL_SUFFIX_PATTERN, `_${form}`)),
      ),
    );

    const messages = await loadMessages(language);

    const missingKeys = [...expectedKeys].filter((key) => !messages.get(key));
    const extraKeys = [...messages.keys()].filter((key) => !expectedKeys.has(key));
    expect({ missingKeys, extraKeys }).toEqual({ missingKeys: [], extraKeys: [] });
  });

  it('has the placeholders of the English messages', async () => {
    const englishMessages = await loadMessages('en');

    const mismatches = [...(await loadMessages(language))].filter(
      ([key, message]) => listPlaceholders(message) !== listPlaceholders(englishMessages.get(getEnglishKey(key))),
    );

    expect(mismatches).toEqual([]);
  });

  it('has sheet names that Excel accepts', async () => {
    const sheetNames = [...(await loadMessages(language))].flatMap(([key, name]) =>
      /^finances\.workbook\.\w+Sheet$/.test(key) ? [name] : [],
    );

    expect(sheetNames).toEqual([
      expect.stringMatching(/^[^:\\/?*[\]]{1,31}$/),
      expect.stringMatching(/^[^:\\/?*[\]]{1,31}$/),
    ]);
  });
});

it.each(LANGUAGES.filter((language) => language !== 'en'))(
  'language %s leaves no sentence in English',
  async (language) => {
    const englishMessages = await loadMessages('en');

    const untranslated = [...(await loadMessages(language))].filter(
      ([key, message]) => /([a-z]+ ){3}/.test(message) && message === englishMessages.get(key),
    );

    expect(untranslated).toEqual([]);
  },
);
