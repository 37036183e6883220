import { calculateFoalingDates, FOALING_WINDOW_END_DAY, FOALING_WINDOW_START_DAY } from '../breeding/gestation';
import { type BreedingMare, calculateExpectedHeat } from '../breeding/mareState';
import type { DueItem } from '../care/dueItem';
import {
  addCalendarDays,
  addCalendarMonths,
  compareDates,
  type DateRange,
  getLocalDate,
  getYear,
  type Instant,
  type IsoDate,
} from '../dates';
import { isYearOnly } from '../horses/birthDate';
import {
  type CalendarEvent,
  type EventOfKind,
  type HorseLink,
  isEventInRange,
  type OptionalHorseLink,
} from './calendarEvent';

/** The records from which events derive. Records outside the requested range are ignored. */
export interface EventSources {
  /** The mares that get predictions. */
  mares: readonly BreedingMare[];
  /** The horses that get birthdays. */
  birthDates: readonly (HorseLink & { birthDate: string })[];
  foalings: readonly (OptionalHorseLink & { id: string; firstBornAt: Instant })[];
  dueItems: readonly DueItem[];
  /** Rows that are events as they are stored. */
  storedEvents: readonly EventOfKind<'heat' | 'treatment' | 'manual'>[];
}

function derivePregnancyEvents(mares: EventSources['mares'], range: DateRange): CalendarEvent[] {
  // These bounds spare the date arithmetic for each mare whose window lies outside `range`.
  const earliestStartDate = addCalendarDays(range.startDate, -FOALING_WINDOW_END_DAY);
  const latestStartDate = addCalendarDays(range.endDate, -FOALING_WINDOW_START_DAY);
  return mares.flatMap(({ name, state: { mareId, activeCovering } }): CalendarEvent[] => {
    if (!activeCovering) return [];
    const { id, gestationStartDate, isConfirmed } = activeCovering;
    if (gestationStartDate < earliestStartDate || gestationStartDate > latestStartDate) return [];
    const { dueDate, windowStartDate, windowEndDate } = calculateFoalingDates(gestationStartDate);
    const pregnancy = { sourceId: id, horseId: mareId, horseName: name, isConfirmed };
    return [
      { kind: 'dueDate', date: dueDate, ...pregnancy },
      { kind: 'foalingWindow', date: windowStartDate, endDate: windowEndDate, ...pregnancy },
    ];
  });
}

function deriveExpectedHeats(mares: EventSources['mares']): CalendarEvent[] {
  return mares.flatMap(({ name, state }): CalendarEvent[] => {
    const heat = calculateExpectedHeat(state);
    if (!heat) return [];
    return [{ kind: 'expectedHeat', sourceId: state.mareId, horseId: state.mareId, horseName: name, ...heat }];
  });
}

/** A horse born on 29 February has its birthday on 28 February in other years. */
function calculateBirthday(birthDate: IsoDate, year: number): IsoDate {
  const monthAndDay = birthDate.slice(5);
  return monthAndDay === '02-29'
    ? addCalendarMonths(birthDate, 12 * (year - getYear(birthDate)))
    : `${year}-${monthAndDay}`;
}

function deriveBirthdays(birthDates: EventSources['birthDates'], range: DateRange): CalendarEvent[] {
  const firstYear = getYear(range.startDate);
  const lastYear = getYear(range.endDate);
  const events: CalendarEvent[] = [];
  for (const { horseId, horseName, birthDate } of birthDates) {
    if (isYearOnly(birthDate)) continue;
    const birthYear = getYear(birthDate);
    for (let year = Math.max(firstYear, birthYear + 1); year <= lastYear; year++) {
      const date = calculateBirthday(birthDate, year);
      events.push({ kind: 'birthday', sourceId: horseId, date, horseId, horseName, ageYears: year - birthYear });
    }
  }
  return events;
}

function createFoalingEvent({ id, firstBornAt, horseId, horseName }: EventSources['foalings'][number]): CalendarEvent {
  return { kind: 'foaling', sourceId: id, date: getLocalDate(firstBornAt), horseId, horseName };
}

export function createDueItemEvent(item: DueItem): CalendarEvent {
  const { id, dueDate, horseId, horseName } = item;
  return { kind: 'dueItem', sourceId: id, date: dueDate, horseId, horseName, item };
}

/** Returns the events that touch `range`, earliest first. The calendar, to-do list and reminders all use it. */
export function deriveEvents(sources: EventSources, range: DateRange): CalendarEvent[] {
  return [
    ...sources.foalings.map(createFoalingEvent),
    ...derivePregnancyEvents(sources.mares, range),
    ...deriveExpectedHeats(sources.mares),
    ...sources.dueItems.map(createDueItemEvent),
    ...sources.storedEvents,
    ...deriveBirthdays(sources.birthDates, range),
  ]
    .filter((event) => isEventInRange(event, range))
    .sort((first, second) => compareDates(first.date, second.date));
}
