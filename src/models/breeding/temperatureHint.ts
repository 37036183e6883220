import { countDaysBetween, getLocalDate, type Instant, type IsoDate } from '../dates';

const FIRST_HINT_DAY = 300;
const BASELINE_DAYS = 5;
const MIN_BASELINE_READING_COUNT = 3;
const MIN_DROP_CELSIUS = 0.3;
const MAX_READING_AGE_DAYS = 1;

interface TemperatureReading {
  measuredAt: Instant;
  value: number;
}

export interface TemperatureHint {
  dropCelsius: number;
  halfOfDay: 'morning' | 'evening';
}

function getHalfOfDay(instant: Instant): TemperatureHint['halfOfDay'] {
  return new Date(instant).getHours() < 12 ? 'morning' : 'evening';
}

/**
 * Compares the latest of `readings` (ascending) with the mean of the five days before it. Only readings of the same
 * half of the day count, because a mare is normally cooler in the morning.
 */
export function getTemperatureHint(
  readings: readonly TemperatureReading[],
  gestationStartDate: IsoDate,
  today: IsoDate,
): TemperatureHint | null {
  const latest = readings.at(-1);
  if (!latest) return null;
  const latestDate = getLocalDate(latest.measuredAt);
  if (countDaysBetween(gestationStartDate, latestDate) < FIRST_HINT_DAY) return null;
  if (countDaysBetween(latestDate, today) > MAX_READING_AGE_DAYS) return null;

  const halfOfDay = getHalfOfDay(latest.measuredAt);
  const baseline = readings.filter(({ measuredAt }) => {
    const daysBefore = countDaysBetween(getLocalDate(measuredAt), latestDate);
    return daysBefore >= 1 && daysBefore <= BASELINE_DAYS && getHalfOfDay(measuredAt) === halfOfDay;
  });
  if (baseline.length < MIN_BASELINE_READING_COUNT) return null;

  const mean = baseline.reduce((sum, { value }) => sum + value, 0) / baseline.length;
  // Rounding keeps floating-point noise from hiding a drop of exactly 0.3.
  const dropCelsius = Number((mean - latest.value).toFixed(6));
  return dropCelsius >= MIN_DROP_CELSIUS ? { dropCelsius, halfOfDay } : null;
}
