import { groupItems } from '../collections';
import { isBirthOrderPossible } from '../horses/birthDate';
import { PARENT_SEXES, type ParentRole } from '../horses/horse';
import { createSearchKey } from '../searchText';
import { type HorsesById, listLineage, type NameOnlyParent, type PedigreeHorse } from './lineage';

/** The sire or dam position of one or more horses. */
export interface ParentTarget {
  role: ParentRole;
  offspring: readonly Pick<PedigreeHorse, 'id' | 'name'>[];
}

export interface LinkSuggestion extends ParentTarget {
  name: string;
  /** The horses of that name that can be the parent. Without any, the suggestion is to create one common ancestor. */
  candidates: PedigreeHorse[];
}

function canBeParent(horsesById: HorsesById, candidate: PedigreeHorse, { offspring, role }: NameOnlyParent): boolean {
  return (
    PARENT_SEXES[role].includes(candidate.sex) &&
    isBirthOrderPossible(candidate.birthDate, offspring.birthDate) &&
    !listLineage(horsesById, [candidate.id]).some(({ id }) => id === offspring.id)
  );
}

/** Suggests a link for each of `parents` whose name matches a horse of `horsesById` or another of `parents`. */
export function suggestLinks(horsesById: HorsesById, parents: readonly NameOnlyParent[]): LinkSuggestion[] {
  const horsesByNameKey = groupItems([...horsesById.values()], ({ name }) => createSearchKey(name));
  const suggestions = new Map<string, LinkSuggestion>();
  for (const parent of parents) {
    const { role, name } = parent;
    const nameKey = createSearchKey(name);
    const candidates = (horsesByNameKey.get(nameKey) ?? []).filter((horse) => canBeParent(horsesById, horse, parent));
    const groupKey = [role, nameKey, ...candidates.map(({ id }) => id)].join(' ');
    const suggestion = suggestions.get(groupKey) ?? { role, name, candidates, offspring: [] };
    suggestions.set(groupKey, { ...suggestion, offspring: [...suggestion.offspring, parent.offspring] });
  }
  return [...suggestions.values()].filter(({ candidates, offspring }) => candidates.length > 0 || offspring.length > 1);
}
