import { memoizeByArguments } from './memoize';
import type { Language } from './settings/settings';

// Hermes creates a collator on every localeCompare call, which takes seconds per thousand rows.
const getCollator = memoizeByArguments((language: Language) => new Intl.Collator(language, { numeric: true }));

/** Returns a copy of `items` in the alphabetical order of `language`. */
export function sortByName<Item extends { name: string }>(items: readonly Item[], language: Language): Item[] {
  const collator = getCollator(language);
  return [...items].sort((first, second) => collator.compare(first.name, second.name));
}
