import { z } from 'zod';

import { countDaysBetween, getYear, type IsoDate } from '../dates';
import type { Horse } from '../horses/horse';
import { createFieldIssue, createNumberSchema, dateSchema, idSchema, type NumberLimits } from '../validation';

export const METRICS = ['weightKg', 'heightCm'] as const;
export type Metric = (typeof METRICS)[number];

export const METRIC_LIMITS: Record<Metric, NumberLimits> = {
  weightKg: { min: 1, max: 1500 },
  heightCm: { min: 50, max: 220 },
};

/** Above the growth of a heavy newborn foal. */
const MAX_DAILY_CHANGES: Record<Metric, number> = { weightKg: 2.5, heightCm: 0.5 };
/** The error of a weight tape or measuring stick, as a share of the value. */
const MEASURING_ERROR_RATIOS: Record<Metric, number> = { weightKg: 0.08, heightCm: 0.03 };
/** The largest change that is not growth, as a share of the value. */
const MAX_FLUCTUATION_RATIOS: Record<Metric, number> = { weightKg: 0.25, heightCm: 0.03 };
const MATURE_AGE_YEARS = 5;

export const measurementInputSchema = z
  .object({
    horseId: idSchema,
    date: dateSchema,
    weightKg: createNumberSchema(METRIC_LIMITS.weightKg).nullable(),
    heightCm: createNumberSchema(METRIC_LIMITS.heightCm).nullable(),
  })
  .refine(
    ({ weightKg, heightCm }) => weightKg !== null || heightCm !== null,
    createFieldIssue('weightKg', 'care:errors.measurementEmpty'),
  );
export type MeasurementInput = z.infer<typeof measurementInputSchema>;

export const measurementSchema = measurementInputSchema.safeExtend({ id: idSchema });
export type Measurement = z.infer<typeof measurementSchema>;

export interface MetricValue {
  date: IsoDate;
  value: number;
}

/** Returns the values of `metric`, oldest first. `measurements` are newest first. */
export function listMetricValues(measurements: readonly Measurement[], metric: Metric): MetricValue[] {
  return measurements.flatMap(({ date, [metric]: value }) => (value === null ? [] : { date, value })).reverse();
}

type HorseAge = Pick<Horse, 'birthDate' | 'foalStatus'>;

function isGrowing({ birthDate, foalStatus }: HorseAge, date: IsoDate): boolean {
  return birthDate === null ? foalStatus !== null : getYear(date) - getYear(birthDate) < MATURE_AGE_YEARS;
}

function isChangePlausible(metric: Metric, earlier: MetricValue, later: MetricValue, horse: HorseAge): boolean {
  const change = Math.abs(later.value - earlier.value);
  const dayCount = countDaysBetween(earlier.date, later.date);
  if (change > earlier.value * MEASURING_ERROR_RATIOS[metric] + dayCount * MAX_DAILY_CHANGES[metric]) return false;
  const isGrowth = later.value > earlier.value && isGrowing(horse, earlier.date);
  return isGrowth || change <= earlier.value * MAX_FLUCTUATION_RATIOS[metric];
}

/** Returns the neighbour in `values` (oldest first) from which `entry` is an implausible jump, if there is one. */
export function findImplausibleJump(
  metric: Metric,
  entry: MetricValue,
  values: readonly MetricValue[],
  horse: HorseAge,
): MetricValue | null {
  const previous = values.filter(({ date }) => date <= entry.date).at(-1);
  if (previous && !isChangePlausible(metric, previous, entry, horse)) return previous;
  const next = values.find(({ date }) => date > entry.date);
  return next && !isChangePlausible(metric, entry, next, horse) ? next : null;
}
