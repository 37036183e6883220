export interface ChartScale {
  min: number;
  max: number;
  /** Ascending, from `min` to `max`. */
  ticks: number[];
  /** The number of fraction digits that the ticks need. */
  fractionDigits: number;
}

const MAX_SECTION_COUNT = 4;
const STEP_FACTORS = [1, 2, 5, 10];

/** Returns an axis with round ticks that covers `values` and spans at least `minSpan`, so that noise looks small. */
export function calculateChartScale(values: readonly number[], minSpan: number): ChartScale {
  const lowestValue = values.reduce((lowest, value) => Math.min(lowest, value), values[0] ?? 0);
  const highestValue = values.reduce((highest, value) => Math.max(highest, value), lowestValue);
  const padding = Math.max(0, minSpan - (highestValue - lowestValue)) / 2;
  const lowerBound = Math.max(lowestValue - padding, Math.min(0, lowestValue));
  const upperBound = highestValue + padding;

  const exactStep = (upperBound - lowerBound) / MAX_SECTION_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= exactStep) ?? 10);
  const fractionDigits = Math.max(0, -Math.floor(Math.log10(step)));

  // toFixed removes floating-point noise, which would otherwise add a section or show as 37.199999.
  const firstIndex = Math.floor(Number((lowerBound / step).toFixed(6)));
  const lastIndex = Math.ceil(Number((upperBound / step).toFixed(6)));
  const getTick = (index: number): number => Number((index * step).toFixed(fractionDigits));
  const ticks = Array.from({ length: lastIndex - firstIndex + 1 }, (_tick, offset) => getTick(firstIndex + offset));
  return { min: getTick(firstIndex), max: getTick(lastIndex), ticks, fractionDigits };
}
