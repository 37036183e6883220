import type { HorseSummary } from '../horses/horse';
import { createSearchKey } from '../searchText';
import { assessGeneticRisks, type GeneticFinding, type GeneticRisk, listWarnings } from './geneticRisk';
import type { GeneticProfile } from './geneticTest';
import { calculateInbreedingBySire } from './inbreeding';
import { countFullGenerations, type HorsesById, listLineage, listNameOnlyParents, type PedigreeHorse } from './lineage';
import { type InbreedingResult, isResultComplete, type Pedigree } from './pedigree';

export interface MatingPlan {
  sire: PedigreeHorse;
  dam: PedigreeHorse;
  pedigree: Pedigree;
  risks: GeneticRisk[];
}

export interface RankedStallion {
  stallion: PedigreeHorse;
  inbreeding: InbreedingResult;
  /** True when a name-only parent on one side has the name of an ancestor on the other. */
  hasMatchingNames: boolean;
  warnings: GeneticFinding[];
}

interface RankingInput {
  horsesById: HorsesById;
  mareId: string;
  stallions: readonly PedigreeHorse[];
  getProfile: (horseId: string) => GeneticProfile;
}

export function isAvailableForMating(horse: HorseSummary): boolean {
  return horse.sex !== 'gelding' && !horse.isFoal && !horse.isPedigreeOnly && horse.archiveReason === null;
}

export function listAvailableMares(horses: readonly HorseSummary[]): HorseSummary[] {
  return horses.filter((horse) => horse.sex === 'mare' && isAvailableForMating(horse));
}

/** Returns the horses outside the mare's lineage that an unlinked name connects to it. */
function findNameMatches(horsesById: HorsesById, mareId: string): Set<PedigreeHorse> {
  const mareLineage = new Set(listLineage(horsesById, [mareId]));
  const typedKeys = new Set(listNameOnlyParents(mareLineage).map(({ name }) => createSearchKey(name)));
  const allKeys = new Set([...typedKeys, ...[...mareLineage].map(({ name }) => createSearchKey(name))]);
  const otherHorses = [...horsesById.values()].filter((horse) => !mareLineage.has(horse));
  const matchingParents = listNameOnlyParents(otherHorses).filter(({ name }) => allKeys.has(createSearchKey(name)));
  return new Set([
    ...otherHorses.filter(({ name }) => typedKeys.has(createSearchKey(name))),
    ...matchingParents.map(({ offspring }) => offspring),
  ]);
}

function compareStallions(first: RankedStallion, second: RankedStallion): number {
  return (
    Number(isResultComplete(second.inbreeding)) - Number(isResultComplete(first.inbreeding)) ||
    first.inbreeding.coefficient - second.inbreeding.coefficient ||
    Number(first.hasMatchingNames) - Number(second.hasMatchingNames) ||
    first.warnings.length - second.warnings.length ||
    second.inbreeding.fullGenerationCount - first.inbreeding.fullGenerationCount
  );
}

/** Orders `stallions` by the foal's inbreeding, lowest first. Incomplete results follow all complete ones. */
export function rankStallions({ horsesById, mareId, stallions, getProfile }: RankingInput): RankedStallion[] {
  const stallionIds = stallions.map(({ id }) => id);
  const coefficients = calculateInbreedingBySire(horsesById, stallionIds, mareId);
  const nameMatches = findNameMatches(horsesById, mareId);
  const ranking = stallions.map((stallion) => {
    const lineage = listLineage(horsesById, [stallion.id, mareId]);
    return {
      stallion,
      inbreeding: {
        coefficient: coefficients.get(stallion.id) ?? 0,
        fullGenerationCount: countFullGenerations(horsesById, { sireId: stallion.id, damId: mareId }),
        nameOnlyParentCount: listNameOnlyParents(lineage).length,
      },
      hasMatchingNames: lineage.some((horse) => nameMatches.has(horse)),
      warnings: listWarnings(assessGeneticRisks(getProfile(stallion.id), getProfile(mareId))),
    };
  });
  return ranking.sort(compareStallions);
}
