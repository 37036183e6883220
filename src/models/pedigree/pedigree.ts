import type { ParentRole } from '../horses/horse';
import type { Parents } from './ancestryGraph';
import { calculateContributions, calculateInbreeding } from './inbreeding';
import {
  countFullGenerations,
  getGenerationsById,
  type HorsesById,
  listLineage,
  listNameOnlyParents,
  type NameOnlyParent,
  type PedigreeHorse,
} from './lineage';

export const GENERATION_COUNTS = [3, 4, 5] as const;
const TREE_GENERATION_COUNT = Math.max(...GENERATION_COUNTS);

/** Without all four grandparents, even a mating of half-siblings can compute to 0. */
const MIN_FULL_GENERATION_COUNT = 2;

export interface InbreedingResult {
  /** A fraction. It counts linked ancestors only, so it is a lower bound. */
  coefficient: number;
  fullGenerationCount: number;
  nameOnlyParentCount: number;
}

/** One position in the pedigree chart. */
export interface PedigreeSlot {
  role: ParentRole;
  /** The horse whose parent this is. Null for a planned foal and behind a slot without a horse. */
  offspring: PedigreeHorse | null;
  horse: PedigreeHorse | null;
  /** The name of `horse` or of a name-only parent. Null when the parent is unknown. */
  name: string | null;
  isShared: boolean;
  /** Sire, then dam. Empty in the last generation. */
  parents: PedigreeSlot[];
}

export interface SharedAncestor {
  horse: PedigreeHorse;
  /** This ancestor's part of the coefficient. */
  contribution: number;
  sireGenerations: number[];
  damGenerations: number[];
}

export interface Pedigree {
  /** The slots of the sire and the dam, each the root of a full binary tree of five generations. */
  tree: PedigreeSlot[];
  inbreeding: InbreedingResult;
  /** Those of any generation that contribute at least 0.1%, largest contribution first. */
  sharedAncestors: SharedAncestor[];
  nameOnlyParents: NameOnlyParent[];
}

export function isResultComplete({ fullGenerationCount, nameOnlyParentCount }: InbreedingResult): boolean {
  return nameOnlyParentCount === 0 && fullGenerationCount >= MIN_FULL_GENERATION_COUNT;
}

function listSharedAncestors(horsesById: HorsesById, parents: Parents): SharedAncestor[] {
  const contributions = calculateContributions(horsesById, parents);
  const sireSide = getGenerationsById(horsesById, parents.sireId);
  const damSide = getGenerationsById(horsesById, parents.damId);
  return [...horsesById.values()]
    .map((horse) => ({
      horse,
      contribution: contributions.get(horse.id) ?? 0,
      sireGenerations: sireSide.get(horse.id) ?? [],
      damGenerations: damSide.get(horse.id) ?? [],
    }))
    .filter(({ contribution }) => contribution > 0)
    .sort((first, second) => second.contribution - first.contribution);
}

/** Builds the pedigree of a horse, or of the planned foal of two parents. */
export function buildPedigree(horsesById: HorsesById, subject: PedigreeHorse | Parents): Pedigree {
  const { sireId, damId } = subject;
  const subjectHorse = 'id' in subject ? subject : null;
  const coefficient = calculateInbreeding(horsesById, sireId, damId);
  const sharedAncestors = listSharedAncestors(horsesById, subject);
  const nameOnlyParents = listNameOnlyParents(listLineage(horsesById, [subjectHorse?.id ?? null, sireId, damId]));

  function buildSlots(offspring: PedigreeHorse | null, parents: Parents | null, generation: number): PedigreeSlot[] {
    if (generation > TREE_GENERATION_COUNT) return [];
    return (['sire', 'dam'] as const).map((role) => {
      const parentId = parents?.[`${role}Id`];
      const horse = parentId ? (horsesById.get(parentId) ?? null) : null;
      return {
        role,
        offspring,
        horse,
        name: horse?.name ?? offspring?.[`${role}Name`] ?? null,
        isShared: sharedAncestors.some((ancestor) => ancestor.horse === horse),
        parents: buildSlots(horse, horse, generation + 1),
      };
    });
  }

  return {
    tree: buildSlots(subjectHorse, subject, 1),
    inbreeding: {
      coefficient,
      fullGenerationCount: countFullGenerations(horsesById, subject),
      nameOnlyParentCount: nameOnlyParents.length,
    },
    sharedAncestors,
    nameOnlyParents,
  };
}
