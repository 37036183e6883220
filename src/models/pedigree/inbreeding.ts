import {
  type AncestryNode,
  calculateCoefficients,
  calculateGeneShares,
  type Parents,
  type ParentsById,
  sortAncestry,
} from './ancestryGraph';

/** The convention that makes the Mendelian sampling variance of a founder 1. */
const UNKNOWN_PARENT_COEFFICIENT = -1;

/** 0.1%. An ancestor in the fifth generation on both sides contributes about twice as much. */
const MIN_CONTRIBUTION = 0.001;

/**
 * Returns the inbreeding of a foal out of `damId` for each of `sireIds` and their ancestors, by id. It computes the
 * dam's column of the relationship matrix A = LDL' in one pass, so further sires cost little.
 */
export function calculateInbreedingBySire(
  parentsById: ParentsById,
  sireIds: readonly string[],
  damId: string,
): Map<string, number> {
  const damAncestry = sortAncestry(parentsById, [damId]);
  const damShares = calculateGeneShares(damAncestry, damId);
  const coefficients = calculateCoefficients(damAncestry);
  const getCoefficient = (parent: AncestryNode | null): number =>
    (parent && coefficients.get(parent.id)) ?? UNKNOWN_PARENT_COEFFICIENT;

  // The kinship of a horse with the dam equals the inbreeding of their foal.
  const kinships = new Map<string, number>();
  const getKinship = (parent: AncestryNode | null): number => (parent && kinships.get(parent.id)) ?? 0;
  for (const { id, sire, dam } of sortAncestry(parentsById, sireIds)) {
    // The variance matters only within the dam's ancestry: elsewhere her gene share is 0.
    const samplingVariance = 0.5 - (getCoefficient(sire) + getCoefficient(dam)) / 4;
    kinships.set(id, ((damShares.get(id) ?? 0) * samplingVariance + getKinship(sire) + getKinship(dam)) / 2);
  }
  return kinships;
}

/** Returns Wright's inbreeding coefficient, as a fraction, of a foal by `sireId` out of `damId`. */
export function calculateInbreeding(parentsById: ParentsById, sireId: string | null, damId: string | null): number {
  if (sireId === null || damId === null) return 0;
  return calculateInbreedingBySire(parentsById, [sireId], damId).get(sireId) ?? 0;
}

/**
 * Returns the term of each common ancestor in Wright's formula, by id, except terms below `MIN_CONTRIBUTION`. An
 * ancestor that both sides reach only through a nearer common ancestor has no term.
 */
export function calculateContributions(parentsById: ParentsById, { sireId, damId }: Parents): Map<string, number> {
  const contributions = new Map<string, number>();
  if (sireId === null || damId === null) return contributions;

  const ancestry = sortAncestry(parentsById, [sireId, damId]);
  const coefficients = calculateCoefficients(ancestry);
  const sireShares = calculateGeneShares(ancestry, sireId);
  const damShares = calculateGeneShares(ancestry, damId);
  // The weight of all pairs of paths from the sire and the dam to an ancestor. It is an upper bound of its term.
  const getPathWeight = (id: string): number => (sireShares.get(id) ?? 0) * (damShares.get(id) ?? 0);
  const startIndex = ancestry.findIndex(({ id }) => getPathWeight(id) >= MIN_CONTRIBUTION);
  if (startIndex === -1) return contributions;
  const commonAncestors = ancestry.slice(startIndex).filter(({ id }) => getPathWeight(id) > 0);

  // The weight of the pairs of paths that have already met in a descendant, which Wright's formula excludes.
  const overlapWeights = new Map<string, number>();
  for (const { id } of [...commonAncestors].reverse()) {
    const disjointWeight = getPathWeight(id) - (overlapWeights.get(id) ?? 0);
    if (disjointWeight <= 0) continue;
    const contribution = (disjointWeight * (1 + (coefficients.get(id) ?? 0))) / 2;
    if (contribution >= MIN_CONTRIBUTION) contributions.set(id, contribution);
    calculateGeneShares(commonAncestors, id).forEach((geneShare, ancestorId) => {
      overlapWeights.set(ancestorId, (overlapWeights.get(ancestorId) ?? 0) + disjointWeight * geneShare * geneShare);
    });
  }
  return contributions;
}
