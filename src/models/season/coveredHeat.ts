import type { Covering, CoveringStatus } from '../breeding/covering';
import { groupByHeat } from '../breeding/coveringOutcomes';

/** The columns of a covering that the board and the statistics need. `stallionName` also holds a linked name. */
export interface SeasonCovering extends Pick<
  Covering,
  'id' | 'mareId' | 'stallionId' | 'donorMareId' | 'date' | 'embryoAgeDays' | 'closedDate'
> {
  stallionName: string;
  status: CoveringStatus;
  liveFoalCount: number;
}

/** A heat with at least one covering, represented by the covering that holds its result. */
export type CoveredHeat = SeasonCovering;

/** A pregnancy that was lost later was still a pregnancy. */
export function hasConceived({ status }: SeasonCovering): boolean {
  return status === 'confirmed' || status === 'foaled' || status === 'pregnancyLoss';
}

/** Returns true while the covering may still produce a foal. */
export function isOngoing({ status }: SeasonCovering): boolean {
  return status === 'unknown' || status === 'confirmed';
}

function hasResult({ status }: SeasonCovering): boolean {
  return status !== 'sameHeat';
}

/** Reduces one mare's coverings to one per heat, in date order. */
export function listCoveredHeats(coverings: readonly SeasonCovering[]): CoveredHeat[] {
  return groupByHeat(coverings)
    .map((heat) => heat.findLast(hasConceived) ?? heat.findLast(hasResult))
    .filter((covering) => covering !== undefined);
}
