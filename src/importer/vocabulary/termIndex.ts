import { groupItems } from '@/models/collections';
import { createSearchKey } from '@/models/searchText';
import { type Language, LANGUAGES } from '@/models/settings/settings';

/** Per value and language, its terms separated by commas. */
type Vocabulary<Value extends string> = Record<Value, Partial<Record<Language, string>>>;

export interface Meaning<Value> {
  termKey: string;
  language: Language;
  value: Value;
}

/** Ignores case, accents, letter width, whitespace and punctuation, so that "GEB.-DATUM" matches "Geb Datum". */
export function createTermKey(text: string): string {
  return createSearchKey(text)
    .replace(/[.,:;_'"*()/°º–-]/g, '')
    .normalize('NFKC');
}

export function createTermIndex<Value extends string>(vocabulary: Vocabulary<Value>): Map<string, Meaning<Value>[]> {
  const meanings = (Object.keys(vocabulary) as Value[]).flatMap((value) =>
    LANGUAGES.flatMap((language) => {
      const terms = vocabulary[value][language]?.split(',') ?? [];
      return terms.map((term) => ({ termKey: createTermKey(term), language, value }));
    }),
  );
  return groupItems(meanings, (meaning) => meaning.termKey);
}

/** Returns the value on which all `meanings` in `languages` agree; null when they differ or there is none. */
export function findUniqueValue<Value>(
  meanings: readonly Meaning<Value>[] = [],
  languages: readonly Language[] = LANGUAGES,
): Value | null {
  const values = meanings.filter(({ language }) => languages.includes(language)).map(({ value }) => value);
  return values.every((value) => value === values[0]) ? (values[0] ?? null) : null;
}
