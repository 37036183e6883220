import { getGestationStartDate } from '../breeding/gestation';
import { groupItems } from '../collections';
import { countDaysBetween, getYear } from '../dates';
import { type CoveredHeat, hasConceived, isOngoing } from './coveredHeat';

/** How far the covering of a donor may lie from the day on which the transferred embryo was conceived. */
const MAX_CONCEPTION_DISTANCE_DAYS = 7;

/** Reads as "`successCount` of `decidedCount`". Cases without a result are in `pendingCount` only. */
export interface Rate {
  successCount: number;
  decidedCount: number;
  pendingCount: number;
}

export const RATE_NAMES = ['pregnanciesPerHeat', 'liveFoalsPerMare'] as const;
export type BreedingRates = Record<(typeof RATE_NAMES)[number], Rate>;

export type StallionRates = BreedingRates & Pick<CoveredHeat, 'stallionId' | 'stallionName'>;

export interface SeasonStatistics extends BreedingRates {
  year: number;
  lossCount: number;
  /** The stallion with the most mares is first. */
  stallions: StallionRates[];
}

function calculatePregnancyRate(heats: readonly CoveredHeat[]): Rate {
  const pendingCount = heats.filter(({ status }) => status === 'unknown').length;
  return { successCount: heats.filter(hasConceived).length, decidedCount: heats.length - pendingCount, pendingCount };
}

function getMareSeasonKey({ mareId, date }: CoveredHeat): string {
  return date.slice(0, 4) + mareId;
}

/** A mare counts once per season. Live twins are two foals, and a transferred embryo counts for the recipient. */
function calculateLiveFoalRate(heats: readonly CoveredHeat[]): Rate {
  const rate = { successCount: 0, decidedCount: 0, pendingCount: 0 };
  for (const mareHeats of groupItems(heats, getMareSeasonKey).values()) {
    const isPending = mareHeats.some(isOngoing) && !mareHeats.some(({ status }) => status === 'foaled');
    if (isPending) rate.pendingCount++;
    else rate.decidedCount++;
  }
  for (const { liveFoalCount } of heats) rate.successCount += liveFoalCount;
  return rate;
}

function isSourceOfEmbryo(heat: CoveredHeat, transfer: CoveredHeat): boolean {
  if (hasConceived(heat)) return false;
  return Math.abs(countDaysBetween(heat.date, getGestationStartDate(transfer))) <= MAX_CONCEPTION_DISTANCE_DAYS;
}

/** A donor's heat whose embryo was transferred is left out: the transfer holds its result. */
export function calculateRates(allHeats: readonly CoveredHeat[]): BreedingRates {
  const transfers = allHeats.filter(({ donorMareId }) => donorMareId !== null);
  const transfersByDonorId = groupItems(transfers, ({ donorMareId }) => donorMareId);
  const heats = allHeats.filter(
    (heat) => !transfersByDonorId.get(heat.mareId)?.some((transfer) => isSourceOfEmbryo(heat, transfer)),
  );
  return { pregnanciesPerHeat: calculatePregnancyRate(heats), liveFoalsPerMare: calculateLiveFoalRate(heats) };
}

export function countCoveredMares({ liveFoalsPerMare }: BreedingRates): number {
  return liveFoalsPerMare.decidedCount + liveFoalsPerMare.pendingCount;
}

/** A heat, its pregnancy and its foals all count for the year of the covering, whenever the foals are born. */
export function calculateSeasonStatistics(heats: readonly CoveredHeat[], year: number): SeasonStatistics {
  const seasonHeats = heats.filter(({ date }) => getYear(date) === year);
  // A deleted stallion has only his name left to group by.
  const heatsByStallion = groupItems(seasonHeats, (heat) => heat.stallionId ?? `name:${heat.stallionName}`);
  const stallions = [...heatsByStallion.values()].map((stallionHeats) => ({
    stallionId: stallionHeats[0]?.stallionId ?? null,
    stallionName: stallionHeats[0]?.stallionName ?? '',
    ...calculateRates(stallionHeats),
  }));
  return {
    year,
    ...calculateRates(seasonHeats),
    lossCount: seasonHeats.filter(({ status }) => status === 'pregnancyLoss').length,
    stallions: stallions.sort((first, second) => countCoveredMares(second) - countCoveredMares(first)),
  };
}
