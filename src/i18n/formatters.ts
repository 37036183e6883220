import { getLocalDate, getYear, type Instant, type IsoDate } from '@/models/dates';
import { memoizeByArguments } from '@/models/memoize';

export interface Formatters {
  /** "4 Feb 2026" */
  formatDate: (date: IsoDate) => string;
  /** "4 Feb", with the year only when it is not the current one. */
  formatShortDate: (date: IsoDate) => string;
  /** Formats chosen fields of a date, such as `{ month: 'long' }`. */
  formatDateFields: (date: IsoDate, fields: Intl.DateTimeFormatOptions) => string;
  /** "02:14" */
  formatTime: (instant: Instant) => string;
  /** "4 Feb, 02:14" */
  formatDateTime: (instant: Instant) => string;
  /** Shows at most one fraction digit unless `options` are given. */
  formatNumber: (value: number, options?: Intl.NumberFormatOptions) => string;
}

interface FormatterSettings {
  locale: string;
  today: IsoDate;
  uses24HourClock: boolean | null;
}

/** Creating an Intl formatter costs far more than using one, so each is created once per set of options. */
export function createFormatters({ locale, today, uses24HourClock }: FormatterSettings): Formatters {
  // A formatter keeps the time zone it was created in. Passing it local fields as UTC stays right after travel.
  const getDateFormat = memoizeByArguments(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
  );
  const getNumberFormat = memoizeByArguments(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  );

  function formatDateFields(date: IsoDate, fields: Intl.DateTimeFormatOptions): string {
    return getDateFormat(fields).format(Date.parse(date));
  }

  function formatDate(date: IsoDate): string {
    return formatDateFields(date, { day: 'numeric', month: 'short', year: 'numeric' });
  }

  function formatShortDate(date: IsoDate): string {
    return getYear(date) === getYear(today)
      ? formatDateFields(date, { day: 'numeric', month: 'short' })
      : formatDate(date);
  }

  function formatTime(instant: Instant): string {
    const time = new Date(instant);
    const hourCycle = uses24HourClock ? 'h23' : 'h12';
    const format = getDateFormat({
      hour: uses24HourClock === false ? 'numeric' : '2-digit',
      minute: '2-digit',
      hourCycle: uses24HourClock === null ? undefined : hourCycle,
    });
    return format.format(Date.UTC(2000, 0, 1, time.getHours(), time.getMinutes()));
  }

  return {
    formatDate,
    formatShortDate,
    formatDateFields,
    formatTime,
    formatDateTime: (instant) => `${formatShortDate(getLocalDate(instant))}, ${formatTime(instant)}`,
    formatNumber: (value, options = { maximumFractionDigits: 1 }) => getNumberFormat(options).format(value),
  };
}

/** Joins independent facts into one line, "Hanoverian · 9 years", and skips absent ones. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
