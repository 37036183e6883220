import cs from '@/i18n/locales/cs/breeds.json';
import de from '@/i18n/locales/de/breeds.json';
import en from '@/i18n/locales/en/breeds.json';
import es from '@/i18n/locales/es/breeds.json';
import fr from '@/i18n/locales/fr/breeds.json';
import it from '@/i18n/locales/it/breeds.json';
import pl from '@/i18n/locales/pl/breeds.json';
import sk from '@/i18n/locales/sk/breeds.json';
import sv from '@/i18n/locales/sv/breeds.json';
import { BREED_ALIASES } from '@/models/horses/breedAliases';
import { BREED_OPTIONS, type BreedCode } from '@/models/horses/breeds';

import { createTermKey } from './termIndex';

function listEntries(listTerms: (code: BreedCode) => readonly string[]): (readonly [string, BreedCode])[] {
  return BREED_OPTIONS.flatMap((code) => listTerms(code).map((term) => [createTermKey(term), code] as const));
}

// Names come last, so that they replace an alias with the same key.
const BREED_CODES_BY_KEY = new Map([
  ...listEntries((code) => BREED_ALIASES[code] ?? []),
  ...listEntries((code) => [cs, de, es, fr, it, pl, sk, sv, en].map((names) => names[code])),
]);

/** Also accepts a name without its last word, such as "Connemara" or "Icelandic". */
export function findBreedCode(text: string): BreedCode | null {
  const key = createTermKey(text);
  return (
    BREED_CODES_BY_KEY.get(key) ?? BREED_CODES_BY_KEY.get(`${key}horse`) ?? BREED_CODES_BY_KEY.get(`${key}pony`) ?? null
  );
}
