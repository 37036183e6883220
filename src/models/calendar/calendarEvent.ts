import type { DueItem } from '../care/dueItem';
import type { HealthKind } from '../care/healthRecord';
import type { DateRange, IsoDate } from '../dates';

export interface HorseLink {
  horseId: string;
  horseName: string;
}

export interface OptionalHorseLink {
  horseId: string | null;
  horseName: string | null;
}

type EventDetails =
  | (HorseLink & { kind: 'heat' })
  | (HorseLink & { kind: 'expectedHeat'; isFoalHeat: boolean })
  | (HorseLink & { kind: 'dueDate'; isConfirmed: boolean })
  | (HorseLink & { kind: 'foalingWindow'; isConfirmed: boolean; endDate: IsoDate })
  | (OptionalHorseLink & { kind: 'foaling' })
  | (HorseLink & { kind: 'birthday'; ageYears: number })
  | (HorseLink & { kind: 'treatment'; healthKind: HealthKind; product: string | null })
  | (HorseLink & { kind: 'dueItem'; item: DueItem })
  | (OptionalHorseLink & { kind: 'manual'; title: string; isHorseArchived: boolean });

export type CalendarEvent = EventDetails & {
  /** The id of the row from which the event derives. */
  sourceId: string;
  /** For a foaling window, its first day. */
  date: IsoDate;
};

export type EventOfKind<Kind extends CalendarEvent['kind']> = Extract<CalendarEvent, { kind: Kind }>;

/** The key is unique, and changes when the event moves to another date. */
export function getEventKey({ kind, sourceId, date }: CalendarEvent): string {
  return `${kind}:${sourceId}:${date}`;
}

export function isEventInRange(event: CalendarEvent, { startDate, endDate }: DateRange): boolean {
  const lastDate = event.kind === 'foalingWindow' ? event.endDate : event.date;
  return event.date <= endDate && lastDate >= startDate;
}

export function isEventOverdue(event: CalendarEvent, today: IsoDate): boolean {
  return event.kind === 'dueItem' && event.date < today;
}

/** History shows on the calendar, but never in the to-do list or in a reminder. */
export function isHistoryEvent(event: CalendarEvent): boolean {
  if (event.kind === 'manual') return event.isHorseArchived;
  return event.kind === 'heat' || event.kind === 'foaling' || event.kind === 'treatment';
}
