import type { IsoDate } from '@/models/dates';

/** The state of the Calendar tab. It lives in the route so that a notification or the Today card can set it. */
export interface CalendarParams {
  view?: 'month' | 'todo';
  /** The selected day. Without it the selection follows today. */
  date?: IsoDate;
  /** Limits the month view to one horse. */
  horseId?: string;
}

export type CalendarRoutes = {
  /** `date` and `horseId` prefill a new event. */
  ManualEventEditor: { eventId?: string; date?: IsoDate; horseId?: string };
};
