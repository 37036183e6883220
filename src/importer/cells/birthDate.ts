import { isExists } from 'date-fns/isExists';

import { addCalendarDays, getYear, type IsoDate } from '@/models/dates';
import type { DateOrder } from '@/models/importer/importPreview';

import { findMonthNumber } from '../vocabulary/months';
import type { ParsedCell } from './parsedCell';

const MIN_YEAR = 1700;
/** A two-digit year up to this far ahead is a future date to flag, not a horse born 80 or more years ago. */
const FUTURE_YEAR_WINDOW = 20;

const TIME_SUFFIX = /(T|,? )\d{1,2}:\d\d.*$/i;
const YEAR_ONLY = /^([12])[ ,.]?(\d{3})([.,]0+)?$/;
const SERIAL_NUMBER = /^(\d{5})([.,]\d+)?$/;
const YEAR_MONTH_DAY = /^(\d{4})[./ -]+(\d\d?)[./ -]+(\d\d?)\.?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const ORDER_DEPENDENT_DATE = /^(\d\d?)[./ -]+(\d\d?)[./ -]+(\d{4}|\d\d)( ?r)?\.?$/i;
const MONTH_AND_YEAR = /^(?:0?[1-9]|1[0-2])[./-](\d{4})$|^(\d{4})[/-](?:0[1-9]|1[0-2])$/;

export interface DateSettings {
  /** Null while the order of the column is an open question. */
  order: DateOrder | null;
  today: IsoDate;
  serialEpoch: IsoDate;
}

/** Removes a time of day, Excel's leading apostrophe and the genealogical "*" for "born". */
function trimDateText(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(TIME_SUFFIX, '')
    .replace(/^['*] ?/, '');
}

function expandYear(yearText: string, today: IsoDate): number {
  if (yearText.length !== 2) return Number(yearText);
  const year = 2000 + Number(yearText);
  return year > getYear(today) + FUTURE_YEAR_WINDOW ? year - 100 : year;
}

function createDate([yearText = '', month = '', day = '']: (string | undefined)[], today: IsoDate): IsoDate | null {
  const year = expandYear(yearText, today);
  if (year > 9999 || !isExists(year, Number(month) - 1, Number(day))) return null;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Reads a date such as 03/04/2015 in `order`. Returns null for any other form and for an impossible date. */
export function parseOrderedDate(text: string, order: DateOrder, today: IsoDate): IsoDate | null {
  const match = ORDER_DEPENDENT_DATE.exec(trimDateText(text));
  if (!match) return null;
  const [dateText, first, second, third] = match;
  if (order === 'dayFirst') return createDate([third, second, first], today);
  if (order === 'monthFirst') return createDate([third, first, second], today);
  const date = /^\d\d-\d\d-\d\d$/.test(dateText) ? createDate([first, second, third], today) : null;
  return date !== null && date <= today ? date : null;
}

/** Reads "3 April 2015", "Apr 3rd, 2015", "3-Apr-15" and "3 de abril de 2015". "April 2015" gives the year. */
function parseNamedMonthDate(text: string, today: IsoDate): ParsedCell<string> {
  const months = text.split(/[\d .,/-]+/).flatMap((word) => findMonthNumber(word) ?? []);
  const [first = '', second, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (months.length !== 1 || otherNumbers.length > 0) return { value: null };
  if (second === undefined) return { value: first.length === 4 ? first : null, problem: 'partialDate' };
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return { value: createDate([year, String(months[0]), String(Number(day))], today) };
}

function parseUnambiguousDate(text: string, { today, serialEpoch }: DateSettings): ParsedCell<string> {
  if (YEAR_ONLY.test(text)) return { value: text.replace(YEAR_ONLY, '$1$2') };

  const isoMatch = YEAR_MONTH_DAY.exec(text) ?? COMPACT_DATE.exec(text);
  if (isoMatch) return { value: createDate(isoMatch.slice(1), today) };

  if (SERIAL_NUMBER.test(text)) {
    return { value: addCalendarDays(serialEpoch, parseInt(text, 10)) };
  }
  if (MONTH_AND_YEAR.test(text)) return { value: text.replace(MONTH_AND_YEAR, '$1$2'), problem: 'partialDate' };
  return parseNamedMonthDate(text, today);
}

function validateDate(date: ParsedCell<string>, today: IsoDate): ParsedCell<string> {
  if (date.value === null || parseInt(date.value, 10) < MIN_YEAR) return { value: null, problem: 'invalidDate' };
  return date.value > today ? { value: null, problem: 'futureDate' } : date;
}

/** The value is `YYYY-MM-DD`, or `YYYY` when the cell gives no day. */
export function parseBirthDate(text: string, settings: DateSettings): ParsedCell<string> {
  const { order, today } = settings;
  const dateText = trimDateText(text);
  if (!ORDER_DEPENDENT_DATE.test(dateText)) return validateDate(parseUnambiguousDate(dateText, settings), today);
  return order === null ? { value: null } : validateDate({ value: parseOrderedDate(dateText, order, today) }, today);
}
