import { BREED_CODES, BREED_OPTIONS } from '@/models/horses/breeds';
import { LANGUAGES } from '@/models/settings/settings';

import { createI18n } from './createI18n';

it('has exactly 146 breeds', () => {
  expect(new Set(BREED_CODES).size).toBe(146);
});

it.each(LANGUAGES)('gives each breed and "other" a distinct name in %s', async (language) => {
  const instance = await createI18n(language);

  const names = BREED_OPTIONS.map((code) => instance.getResource(language, 'breeds', code));

  expect(new Set(names.filter(Boolean)).size).toBe(147);
});
