import type { Instant, IsoDate } from '@/models/dates';
import type { Services } from '@/services/Services';
import type { Session } from '@/storage/database';

export interface DemoContext {
  session: Session;
  services: Services;
  /** Returns the date `dayOffset` days from today; negative is the past. */
  getDate: (dayOffset: number) => IsoDate;
  /** `localTime` is `HH:mm`. */
  getInstant: (dayOffset: number, localTime: string) => Instant;
  getHorseId: (name: string) => Promise<string>;
}
