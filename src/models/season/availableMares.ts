import type { HorseSummary } from '../horses/horse';

/** Lists the adult mares, own or external, that a picker offers for a new covering or exam. */
export function listAvailableMares(horses: readonly HorseSummary[]): HorseSummary[] {
  return horses.filter(
    ({ sex, isFoal, isPedigreeOnly, archiveReason }) =>
      sex === 'mare' && !isFoal && !isPedigreeOnly && archiveReason === null,
  );
}
