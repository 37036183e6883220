import { countDaysBetween } from '../dates';
import type { MetricValue } from './measurement';

export const DAYS_PER_MONTH = 365.25 / 12;

// The growth curve of NRC, Nutrient Requirements of Horses (2007).
const BIRTH_WEIGHT_PERCENT = 9.7;
const MONTHLY_GROWTH_RATE = 0.0772;

/** The width of the drawn band on each side of the curve. It is a reading aid, not a clinical range. */
const BAND_RATIO = 0.1;
const BAND_SEGMENT_COUNT = 24;

export function calculateReferenceWeight(matureWeightKg: number, ageMonths: number): number {
  const percent =
    BIRTH_WEIGHT_PERCENT + (100 - BIRTH_WEIGHT_PERCENT) * (1 - Math.exp(-MONTHLY_GROWTH_RATE * ageMonths));
  return (matureWeightKg * percent) / 100;
}

/** Returns the reference band from birth to `endAgeDays`. `time` is the age in days. */
export function calculateGrowthBand(
  matureWeightKg: number,
  endAgeDays: number,
): { time: number; low: number; high: number }[] {
  return Array.from({ length: BAND_SEGMENT_COUNT + 1 }, (_point, index) => {
    const time = (endAgeDays * index) / BAND_SEGMENT_COUNT;
    const weightKg = calculateReferenceWeight(matureWeightKg, time / DAYS_PER_MONTH);
    return { time, low: weightKg * (1 - BAND_RATIO), high: weightKg * (1 + BAND_RATIO) };
  });
}

/** Returns the change per day between the last two dates of `values` (oldest first), or null without two dates. */
export function calculateDailyGain(values: readonly MetricValue[]): number | null {
  const latest = values.at(-1);
  const previous = values.filter(({ date }) => date !== latest?.date).at(-1);
  if (!latest || !previous) return null;
  return (latest.value - previous.value) / countDaysBetween(previous.date, latest.date);
}
