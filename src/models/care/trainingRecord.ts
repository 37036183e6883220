import { z } from 'zod';

import type { IsoDate } from '../dates';
import { createNumberSchema, dateSchema, idSchema, notesSchema, optionalNameSchema } from '../validation';

export const TRAINING_TYPES = ['lunging', 'riding', 'driving', 'groundwork', 'other'] as const;
export const DURATION_LIMITS_MINUTES = { min: 1, max: 1440 };

export const trainingRecordInputSchema = z.object({
  horseId: idSchema,
  date: dateSchema,
  type: z.enum(TRAINING_TYPES),
  /** Stored only for the type `other`. */
  customName: optionalNameSchema,
  durationMin: createNumberSchema(DURATION_LIMITS_MINUTES).int().nullable(),
  notes: notesSchema,
});
export type TrainingRecordInput = z.infer<typeof trainingRecordInputSchema>;

export const trainingRecordSchema = trainingRecordInputSchema.extend({ id: idSchema });
export type TrainingRecord = z.infer<typeof trainingRecordSchema>;

/** Totals the `records` of the calendar month that contains `today`. */
export function calculateMonthTotal(
  records: readonly Pick<TrainingRecord, 'date' | 'durationMin'>[],
  today: IsoDate,
): { sessionCount: number; totalMinutes: number } {
  const month = today.slice(0, 7);
  const monthRecords = records.filter(({ date }) => date.startsWith(month));
  return {
    sessionCount: monthRecords.length,
    totalMinutes: monthRecords.reduce((total, { durationMin }) => total + (durationMin ?? 0), 0),
  };
}
