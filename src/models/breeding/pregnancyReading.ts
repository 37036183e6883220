import { z } from 'zod';

import { createNumberSchema, idSchema, instantSchema, type NumberLimits } from '../validation';

export const READING_KINDS = ['temperature', 'progesterone'] as const;
export type ReadingKind = (typeof READING_KINDS)[number];

export const PROGESTERONE_UNITS = ['ngPerMl', 'nmolPerL'] as const;
export const READING_UNITS = ['celsius', ...PROGESTERONE_UNITS] as const;
export type ReadingUnit = (typeof READING_UNITS)[number];

export const READING_LIMITS: Record<ReadingKind, NumberLimits> = {
  temperature: { min: 30, max: 45 },
  progesterone: { min: 0, max: 10_000 },
};

const NMOL_PER_L_IN_ONE_NG_PER_ML = 3.18;

export const pregnancyReadingInputSchema = z
  .object({
    coveringId: idSchema,
    measuredAt: instantSchema,
    kind: z.enum(READING_KINDS),
    value: z.number(),
    unit: z.enum(READING_UNITS),
  })
  .superRefine(({ kind, value, unit }, context) => {
    for (const issue of createNumberSchema(READING_LIMITS[kind]).safeParse(value).error?.issues ?? []) {
      context.addIssue({ ...issue, path: ['value'] });
    }
    if ((kind === 'temperature') !== (unit === 'celsius')) context.addIssue({ code: 'custom', path: ['unit'] });
  });
export type PregnancyReadingInput = z.infer<typeof pregnancyReadingInputSchema>;

export const pregnancyReadingSchema = pregnancyReadingInputSchema.safeExtend({ id: idSchema });
export type PregnancyReading = z.infer<typeof pregnancyReadingSchema>;

/** Returns the reading's value in `targetUnit`, which must be a unit of the reading's kind. */
export function convertReading(
  { value, unit }: Pick<PregnancyReading, 'value' | 'unit'>,
  targetUnit: ReadingUnit,
): number {
  if (unit === targetUnit) return value;
  return targetUnit === 'nmolPerL' ? value * NMOL_PER_L_IN_ONE_NG_PER_ML : value / NMOL_PER_L_IN_ONE_NG_PER_ML;
}
