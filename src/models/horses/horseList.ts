import type { MareState } from '../breeding/mareState';
import { createSearch } from '../searchText';
import type { HorseSummary, Sex } from './horse';

export interface HorseListItem extends HorseSummary {
  /** Null for a horse that is not a mare, is archived or has no breeding record. */
  mareState: MareState | null;
}

export const OWNERSHIPS = ['own', 'external'] as const;

export interface HorseFilters {
  sex: Sex | null;
  ownership: (typeof OWNERSHIPS)[number] | null;
  onlyFoals: boolean;
  onlyInFoal: boolean;
  /** Chooses which list is loaded, so `matchesHorseFilters` does not test it. */
  isArchived: boolean;
}

export const NO_HORSE_FILTERS: HorseFilters = {
  sex: null,
  ownership: null,
  onlyFoals: false,
  onlyInFoal: false,
  isArchived: false,
};

export function matchesHorseFilters(horse: HorseListItem, filters: HorseFilters): boolean {
  if (filters.sex !== null && horse.sex !== filters.sex) return false;
  if (filters.ownership !== null && horse.isExternal !== (filters.ownership === 'external')) return false;
  if (filters.onlyFoals && !horse.isFoal) return false;
  return !filters.onlyInFoal || horse.mareState?.activeCovering?.isConfirmed === true;
}

export function hasHorseFilters(filters: HorseFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export function createHorseSearch<Item extends HorseSummary>(
  horses: readonly Item[],
): (query: string) => readonly Item[] {
  return createSearch(horses, (horse) => [horse.name, horse.microchip, horse.registrationNo]);
}

/** Lists the stallions, own or external, that a new covering can use. Colts come last. */
export function listAvailableStallions(horses: readonly HorseSummary[]): HorseSummary[] {
  return horses
    .filter((horse) => horse.sex === 'stallion' && !horse.isPedigreeOnly && horse.archiveReason === null)
    .sort((first, second) => Number(first.isFoal) - Number(second.isFoal));
}
