import type { IsoDate } from '@/models/dates';
import { DATE_ORDERS, type DateOrder, type DateOrderQuestion } from '@/models/importer/importPreview';

import { parseOrderedDate } from './birthDate';

interface DateOrderContext {
  today: IsoDate;
  chosenOrder: DateOrder | undefined;
}

interface DateOrderDecision {
  order: DateOrder | null;
  /** Null when the values themselves prove the order. */
  question: DateOrderQuestion | null;
}

/** Decides the order of day, month and year for the values of one column. */
export function decideDateOrder(texts: readonly string[], { today, chosenOrder }: DateOrderContext): DateOrderDecision {
  const readings = texts
    .map((text) => ({
      text,
      dayFirst: parseOrderedDate(text, 'dayFirst', today),
      monthFirst: parseOrderedDate(text, 'monthFirst', today),
      yearFirst: parseOrderedDate(text, 'yearFirst', today),
    }))
    .filter((reading) => DATE_ORDERS.some((order) => reading[order]));
  const consistentOrders = DATE_ORDERS.filter((order) => readings.every((reading) => reading[order]));
  const orders =
    consistentOrders.length > 0
      ? consistentOrders
      : DATE_ORDERS.filter((order) => readings.some((reading) => reading[order]));

  const ambiguousReading = readings.find((reading) => new Set(orders.map((order) => reading[order])).size > 1);
  if (!ambiguousReading) return { order: orders[0] ?? null, question: null };

  // No locale writes the month first with dots; the preview still shows this default as a question. The header's
  // language proves nothing, because a spreadsheet program exports dates in its own locale.
  const isDayFirstByConvention =
    consistentOrders.includes('dayFirst') &&
    !consistentOrders.includes('yearFirst') &&
    readings.every(({ text }) => /^\d+\./.test(text));
  const answer = chosenOrder ?? (isDayFirstByConvention ? 'dayFirst' : null);
  const options = orders.map((order) => ({ order, date: ambiguousReading[order] }));
  return { order: answer, question: { example: ambiguousReading.text, options, answer } };
}
