import { convertReading, pregnancyReadingInputSchema } from './pregnancyReading';

const TEMPERATURE = {
  coveringId: 'covering',
  measuredAt: '2026-01-23T06:00:00.000Z',
  kind: 'temperature',
  unit: 'celsius',
};

it.each([
  [29.9, false],
  [30, true],
  [45, true],
  [45.1, false],
])('a temperature of %d °C is valid: %s', (value, isValid) => {
  expect(pregnancyReadingInputSchema.safeParse({ ...TEMPERATURE, value }).success).toBe(isValid);
});

it('rejects a unit of the other kind', () => {
  expect(pregnancyReadingInputSchema.safeParse({ ...TEMPERATURE, value: 37, unit: 'ngPerMl' }).success).toBe(false);
});

it.each([
  [10, 'ngPerMl', 31.8, 'nmolPerL'],
  [15.9, 'nmolPerL', 5, 'ngPerMl'],
  [7, 'ngPerMl', 7, 'ngPerMl'],
] as const)('converts %d %s to %d %s', (value, unit, expectedValue, targetUnit) => {
  expect(convertReading({ value, unit }, targetUnit)).toBeCloseTo(expectedValue);
});
