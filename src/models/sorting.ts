import type { Language } from './settings/settings';

// Hermes creates a collator on every localeCompare call, which takes seconds per thousand rows.
const collators = new Map<Language, Intl.Collator>();

/** Returns a copy of `items` in the alphabetical order of `language`. */
export function sortByName<Item extends { name: string }>(items: readonly Item[], language: Language): Item[] {
  const collator = collators.get(language) ?? new Intl.Collator(language, { numeric: true });
  collators.set(language, collator);
  return [...items].sort((first, second) => collator.compare(first.name, second.name));
}
