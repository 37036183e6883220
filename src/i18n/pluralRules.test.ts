// Hermes has no Intl.PluralRules. It is removed before the polyfill is imported, which is why the import is dynamic.
Reflect.deleteProperty(Intl, 'PluralRules');

it.each([
  ['cs', 1, '1 rok'],
  ['cs', 3, '3 roky'],
  ['cs', 5, '5 let'],
  ['sk', 5, '5 rokov'],
  ['pl', 12, '12 lat'],
  ['pl', 22, '22 lata'],
  ['en', 2, '2 years'],
] as const)(
  'without a built-in Intl.PluralRules, %s writes an age of %d as "%s"',
  async (language, count, expectedText) => {
    const { createI18n } = await import('./createI18n');

    const text = (await createI18n(language)).t('horses:age.year', { count });

    expect(text.replace(/\s/, ' ')).toBe(expectedText);
  },
);
