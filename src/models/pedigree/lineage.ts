import type { Horse, ParentRole } from '../horses/horse';
import type { Parents } from './ancestryGraph';

export type PedigreeHorse = Pick<
  Horse,
  | 'id'
  | 'name'
  | 'sex'
  | 'breedCode'
  | 'colour'
  | 'birthDate'
  | 'registrationNo'
  | 'thumbnailPath'
  | 'sireId'
  | 'sireName'
  | 'damId'
  | 'damName'
>;

/** Holds the ancestors of each of its horses. */
export type HorsesById = ReadonlyMap<string, PedigreeHorse>;

/** A parent that is stored as text on its offspring, without a horse record. */
export interface NameOnlyParent {
  offspring: PedigreeHorse;
  role: ParentRole;
  name: string;
}

function findHorses(horsesById: HorsesById, ids: readonly (string | null)[]): Set<PedigreeHorse> {
  const horses = new Set<PedigreeHorse>();
  for (const id of ids) addHorse(horses, horsesById, id);
  return horses;
}

function addHorse(horses: Set<PedigreeHorse>, horsesById: HorsesById, id: string | null): void {
  const horse = id === null ? undefined : horsesById.get(id);
  if (horse) horses.add(horse);
}

function listParents(horsesById: HorsesById, offspring: readonly Parents[]): PedigreeHorse[] {
  const parentIds = offspring.flatMap(({ sireId, damId }) => [sireId, damId]);
  return [...findHorses(horsesById, parentIds)];
}

/** Lists the horses with `ids` and all their ancestors, each once. */
export function listLineage(horsesById: HorsesById, ids: readonly (string | null)[]): PedigreeHorse[] {
  const lineage = findHorses(horsesById, ids);
  // The iteration also visits the horses that it adds.
  for (const { sireId, damId } of lineage) {
    addHorse(lineage, horsesById, sireId);
    addHorse(lineage, horsesById, damId);
  }
  return [...lineage];
}

/** Returns the generations in which each ancestor appears on one side, by id. `parentId` is generation 1. */
export function getGenerationsById(horsesById: HorsesById, parentId: string | null): Map<string, number[]> {
  const generationsById = new Map<string, number[]>();
  let horses = [...findHorses(horsesById, [parentId])];
  for (let generation = 1; horses.length > 0; generation++) {
    for (const { id } of horses) generationsById.set(id, [...(generationsById.get(id) ?? []), generation]);
    horses = listParents(horsesById, horses);
  }
  return generationsById;
}

/** Counts the generations, starting with `parents`, in which every ancestor has a horse record. */
export function countFullGenerations(horsesById: HorsesById, parents: Parents): number {
  let generationCount = 0;
  let offspring: readonly Parents[] = [parents];
  while (offspring.length > 0 && offspring.every(({ sireId, damId }) => sireId !== null && damId !== null)) {
    generationCount++;
    offspring = listParents(horsesById, offspring);
  }
  return generationCount;
}

export function listNameOnlyParents(horses: Iterable<PedigreeHorse>): NameOnlyParent[] {
  const parents: NameOnlyParent[] = [];
  for (const offspring of horses) {
    const { sireId, sireName, damId, damName } = offspring;
    if (sireId === null && sireName !== null) parents.push({ offspring, role: 'sire', name: sireName });
    if (damId === null && damName !== null) parents.push({ offspring, role: 'dam', name: damName });
  }
  return parents;
}
