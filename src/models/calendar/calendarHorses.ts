import type { HorseSummary } from '../horses/horse';

/** Returns the horses that can have events, archived ones last. */
export function listCalendarHorses(horses: readonly HorseSummary[]): HorseSummary[] {
  const candidates = horses.filter(({ isPedigreeOnly }) => !isPedigreeOnly);
  return [
    ...candidates.filter(({ archiveReason }) => archiveReason === null),
    ...candidates.filter(({ archiveReason }) => archiveReason !== null),
  ];
}
