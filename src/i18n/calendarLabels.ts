import { FOALING_WINDOW_START_DAY } from '@/models/breeding/gestation';
import type { CalendarEvent } from '@/models/calendar/calendarEvent';
import { countDaysBetween, type IsoDate } from '@/models/dates';

import { formatDueTitle, formatHealthTitle } from './careLabels';
import { joinFacts } from './formatters';
import type { Localization } from './localization';

/** `date` is the day on which the event is shown. It differs from `event.date` only inside a foaling window. */
export function formatEventTitle(localization: Localization, event: CalendarEvent, date: IsoDate): string {
  const { t } = localization;
  switch (event.kind) {
    case 'manual':
      return event.title;
    case 'dueItem':
      return formatDueTitle(localization, event.item);
    case 'treatment':
      return formatHealthTitle(localization, { kind: event.healthKind, product: event.product });
    case 'expectedHeat':
      return event.isFoalHeat ? t('calendar:events.expectedFoalHeat') : t('calendar:events.expectedHeat');
    case 'foalingWindow':
      return date === event.date ? t('calendar:events.windowOpens') : t('calendar:events.foalingWindow');
    default:
      return t(`calendar:events.${event.kind}`);
  }
}

/** "day 328 · unconfirmed", "9 years" or "given"; null for an event whose title says it all. */
export function formatEventDetail({ t }: Localization, event: CalendarEvent, date: IsoDate): string | null {
  switch (event.kind) {
    case 'foalingWindow':
      return joinFacts(
        t('calendar:events.gestationDay', { day: FOALING_WINDOW_START_DAY + countDaysBetween(event.date, date) }),
        !event.isConfirmed && t('calendar:events.unconfirmed'),
      );
    case 'dueDate':
      return event.isConfirmed ? null : t('calendar:events.unconfirmed');
    case 'birthday':
      return t('horses:age.year', { count: event.ageYears });
    case 'treatment':
      return t('calendar:events.given');
    default:
      return null;
  }
}

/** "Today", "Tomorrow" or "In 4 days · 27 Jan", as read on `referenceDate`. */
export function formatRelativeDate(
  { t, formatDateFields }: Localization,
  date: IsoDate,
  referenceDate: IsoDate,
): string {
  const dayCount = countDaysBetween(referenceDate, date);
  if (dayCount === 0) return t('calendar:today');
  if (dayCount === 1) return t('calendar:tomorrow');
  return joinFacts(
    t('care:due.inDays', { count: dayCount }),
    formatDateFields(date, { day: 'numeric', month: 'short' }),
  );
}

/** "Friday 23 January" */
export function formatFullDay({ formatDateFields }: Localization, date: IsoDate): string {
  return formatDateFields(date, { weekday: 'long', day: 'numeric', month: 'long' });
}
