// Metro does not remove unused exports, so importing from 'date-fns' would evaluate all of its modules at startup.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';

/** A calendar date in the user's time zone, as `YYYY-MM-DD`. */
export type IsoDate = string;

/** A point in time, as a UTC ISO 8601 string. */
export type Instant = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = 86_400_000;

// Day arithmetic runs in UTC, where every day has 24 hours, so time zones and clock changes cannot shift a result.

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the number of days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 or 29 February. */
export function addCalendarMonths(date: IsoDate, monthCount: number): IsoDate {
  return getLocalDate(addMonths(getLocalNoon(date), monthCount));
}

export function isLastDayOfMonth(date: IsoDate): boolean {
  return addCalendarDays(date, 1).endsWith('-01');
}

export function addMinutes(instant: Instant, minuteCount: number): Instant {
  return new Date(Date.parse(instant) + minuteCount * MILLISECONDS_PER_MINUTE).toISOString();
}

/** Keeps the local time of day, also across a clock change. */
export function addLocalDays(instant: Instant, dayCount: number): Instant {
  return addDays(instant, dayCount).toISOString();
}

export function countMinutesBetween(start: Instant, end: Instant): number {
  return Math.floor((Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_MINUTE);
}

export function truncateToMinute(instant: Instant): Instant {
  return `${instant.slice(0, 16)}:00.000Z`;
}

/** Returns noon of `date` in local time. Unlike midnight, noon is never skipped by a clock change. */
export function getLocalNoon(date: IsoDate): Date {
  return new Date(getYear(date), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);
}

export function getLocalDate(time: Date | Instant): IsoDate {
  return formatISO(time, { representation: 'date' });
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Comparator for ascending order. ISO dates and UTC instants sort chronologically as text. */
export function compareDates(first: IsoDate, second: IsoDate): number {
  return Number(first > second) - Number(first < second);
}
