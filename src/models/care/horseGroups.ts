import { type HorseFilters, NO_HORSE_FILTERS } from '../horses/horseList';

export const HORSE_GROUPS = ['own', 'mare', 'stallion', 'gelding', 'onlyFoals', 'onlyInFoal', 'external'] as const;
export type HorseGroup = (typeof HORSE_GROUPS)[number];

const OWN_HORSES: HorseFilters = { ...NO_HORSE_FILTERS, ownership: 'own' };

/** The groups of a batch treatment. External horses have their own, so that "Select all" never includes them by accident. */
export const HORSE_GROUP_FILTERS: Record<HorseGroup, HorseFilters> = {
  own: OWN_HORSES,
  mare: { ...OWN_HORSES, sex: 'mare' },
  stallion: { ...OWN_HORSES, sex: 'stallion' },
  gelding: { ...OWN_HORSES, sex: 'gelding' },
  onlyFoals: { ...OWN_HORSES, onlyFoals: true },
  onlyInFoal: { ...OWN_HORSES, onlyInFoal: true },
  external: { ...NO_HORSE_FILTERS, ownership: 'external' },
};
