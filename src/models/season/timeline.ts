import { calculateFoalingDates, getGestationStartDate } from '../breeding/gestation';
import { addCalendarMonths, countDaysBetween, type DateRange, type IsoDate } from '../dates';
import type { CoveredHeat } from './coveredHeat';
import type { SeasonEntry } from './seasonSummary';

/** In drawing order, from back to front. */
const MARK_KINDS = ['unconfirmed', 'window', 'gestation', 'heat', 'covering', 'foaling', 'loss'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

/** An event on a single day has equal start and end dates. */
export interface TimelineMark extends DateRange {
  kind: MarkKind;
}

function createMark(kind: MarkKind, startDate: IsoDate, endDate = startDate): TimelineMark {
  return { kind, startDate, endDate };
}

function listGestationMarks(heat: CoveredHeat): TimelineMark[] {
  const { status, date, closedDate } = heat;
  if (status === 'notPregnant') return [];
  if (closedDate !== null) {
    return [
      createMark('gestation', date, closedDate),
      createMark(status === 'foaled' ? 'foaling' : 'loss', closedDate),
    ];
  }
  const { dueDate, windowStartDate, windowEndDate } = calculateFoalingDates(getGestationStartDate(heat));
  if (status === 'unknown') return [createMark('unconfirmed', date, dueDate)];
  return [createMark('gestation', date, dueDate), createMark('window', windowStartDate, windowEndDate)];
}

/** Lists the marks that overlap `axis`, in drawing order. Their dates are not clipped to it. */
export function listTimelineMarks(entry: SeasonEntry, axis: DateRange): TimelineMark[] {
  // A heat without a result is superseded by a later covering, and then has no gestation to draw.
  const heats = entry.coveredHeats.filter((heat) => heat.status !== 'unknown' || heat.id === entry.status.heat?.id);
  return [
    ...heats.flatMap(listGestationMarks),
    ...entry.mare.heatDates.map((date) => createMark('heat', date)),
    ...entry.coverings.map(({ date }) => createMark('covering', date)),
  ]
    .filter(({ startDate, endDate }) => startDate <= axis.endDate && endDate >= axis.startDate)
    .sort((first, second) => MARK_KINDS.indexOf(first.kind) - MARK_KINDS.indexOf(second.kind));
}

/** Returns the position of `date` on `axis`, clamped to the range 0 to 100. */
export function getAxisPercent({ startDate, endDate }: DateRange, date: IsoDate): number {
  const percent = (100 * countDaysBetween(startDate, date)) / countDaysBetween(startDate, endDate);
  return Math.min(100, Math.max(0, percent));
}

/** Lists the first day of each month of `axis`. */
export function listAxisMonths({ startDate, endDate }: DateRange): IsoDate[] {
  const months: IsoDate[] = [];
  for (let date = startDate; date <= endDate; date = addCalendarMonths(date, 1)) months.push(date);
  return months;
}
