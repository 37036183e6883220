import type { IsoDate } from '@/models/dates';

export type SeasonRoutes = {
  SeasonBoard: undefined;
  SeasonStatistics: { year: number };
  /** `date` carries the day of a vet round from one mare to the next. */
  MareExamEditor: { mareId: string; examId?: string; date?: IsoDate };
};
