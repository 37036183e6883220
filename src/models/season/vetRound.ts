import type { IsoDate } from '../dates';
import type { Broodmare, SeasonEntry } from './seasonSummary';

function isExamDue({ mare, nextPlanItem }: SeasonEntry, date: IsoDate): boolean {
  const isCheckDue = mare.nextCheckDate !== null && mare.nextCheckDate <= date;
  return isCheckDue || (nextPlanItem?.kind === 'vet' && nextPlanItem.dueDate <= date);
}

/**
 * Returns the mare to examine after `currentMareId` on `date`: first those with a check or scan due, then those not
 * in foal. Each search starts after the current mare and wraps around.
 */
export function findNextMare(entries: readonly SeasonEntry[], date: IsoDate, currentMareId?: string): Broodmare | null {
  const startIndex = entries.findIndex(({ mare }) => mare.id === currentMareId) + 1;
  const candidates = [...entries.slice(startIndex), ...entries.slice(0, startIndex)].filter(
    ({ mare }) => mare.id !== currentMareId && mare.archiveReason === null && (mare.lastExamDate ?? '') < date,
  );
  const nextEntry =
    candidates.find((entry) => isExamDue(entry, date)) ?? candidates.find(({ status }) => status.group !== 'inFoal');
  return nextEntry?.mare ?? null;
}

/** A new exam completes the open check, so a check that is not due yet is offered again as the exam's next check. */
export function findUpcomingCheckDate(entries: readonly SeasonEntry[], mareId: string, date: IsoDate): IsoDate | null {
  const mare = entries.find((entry) => entry.mare.id === mareId)?.mare;
  if (!mare?.nextCheckDate || (mare.lastExamDate ?? '') > date) return null;
  return mare.nextCheckDate > date ? mare.nextCheckDate : null;
}
