import fc from 'fast-check';

import { calculateChartScale } from './chartScale';

it.each([
  [[37.2, 37.8], 0.9, [37, 37.5, 38]],
  [[52, 281], 10, [0, 100, 200, 300]],
  [[50], 10, [45, 50, 55]],
  [[0], 4, [0, 0.5, 1, 1.5, 2]],
])('gives %j with a span of at least %d the ticks %j', (values, minSpan, expectedTicks) => {
  expect(calculateChartScale(values, minSpan).ticks).toEqual(expectedTicks);
});

it('covers every value', () => {
  const series = fc.array(
    fc.integer({ min: 0, max: 15_000 }).map((tenths) => tenths / 10),
    { minLength: 1, maxLength: 500 },
  );
  fc.assert(
    fc.property(series, (values) => {
      const { min, max } = calculateChartScale(values, 1);
      expect(values.filter((value) => value < min || value > max)).toEqual([]);
    }),
    { seed: 1 },
  );
});
