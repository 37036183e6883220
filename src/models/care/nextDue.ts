import { addCalendarDays, addCalendarMonths, countDaysBetween, type IsoDate } from '../dates';
import { createProductKey, type HealthKind, type HealthRecord, type Treatment } from './healthRecord';

interface DueInterval {
  unit: 'weeks' | 'months';
  count: number;
}

export const DUE_INTERVALS: readonly DueInterval[] = [
  { unit: 'weeks', count: 6 },
  { unit: 'months', count: 3 },
  { unit: 'months', count: 6 },
  { unit: 'months', count: 12 },
];

export function addDueInterval(date: IsoDate, { unit, count }: DueInterval): IsoDate {
  return unit === 'weeks' ? addCalendarDays(date, count * 7) : addCalendarMonths(date, count);
}

export function findDueInterval(date: IsoDate, nextDue: IsoDate | null): DueInterval | undefined {
  return DUE_INTERVALS.find((interval) => addDueInterval(date, interval) === nextDue);
}

function calculateRepeatedNextDue(previous: Treatment, date: IsoDate): IsoDate | null {
  if (previous.nextDue === null) return null;
  const interval = findDueInterval(previous.date, previous.nextDue);
  return interval
    ? addDueInterval(date, interval)
    : addCalendarDays(date, countDaysBetween(previous.date, previous.nextDue));
}

/** Returns the treatment `previous` given again on `date`, due again after the same interval. */
export function repeatTreatment(previous: Treatment, date: IsoDate): Treatment {
  const { kind, product, dose, withdrawalDays } = previous;
  return { date, kind, product, dose, withdrawalDays, notes: '', nextDue: calculateRepeatedNextDue(previous, date) };
}

/** An influenza shot does not replace a tetanus shot, but any deworming replaces the last one. */
export function isMatchedByProduct(kind: HealthKind): boolean {
  return kind !== 'deworming' && kind !== 'farrier';
}

type DueRecord = Pick<HealthRecord, 'id' | 'date' | 'kind' | 'product' | 'previousRecordId'>;

/** A later record with the same key replaces a next-due date. Null matches nothing. */
function getReplacementKey({ kind, product }: DueRecord): string | null {
  if (!isMatchedByProduct(kind)) return kind;
  return product === null ? null : `${kind}:${createProductKey(product)}`;
}

/** Returns the ids of one horse's `records` whose next-due date is marked done or replaced by a later record. */
export function findClosedRecordIds(records: readonly DueRecord[]): Set<string> {
  const latestDates = new Map<string | null, IsoDate>();
  const recordsById = new Map<string | null, DueRecord>();
  for (const record of records) {
    const key = getReplacementKey(record);
    if (key !== null && record.date > (latestDates.get(key) ?? '')) latestDates.set(key, record.date);
    recordsById.set(record.id, record);
  }

  const closedIds = new Set<string>();
  for (const record of records) {
    if (record.date < (latestDates.get(getReplacementKey(record)) ?? '')) closedIds.add(record.id);
    const previous = recordsById.get(record.previousRecordId);
    if (previous?.kind === record.kind && previous.date <= record.date) closedIds.add(previous.id);
  }
  return closedIds;
}
