import { calculateMonthTotal, trainingRecordInputSchema } from './trainingRecord';

it.each([
  [0, false],
  [1, true],
  [1440, true],
  [1441, false],
  [1.5, false],
  [null, true],
])('validates the duration %p as %p', (minutes, isValid) => {
  expect(trainingRecordInputSchema.shape.durationMin.safeParse(minutes).success).toBe(isValid);
});

it('totals only the current calendar month', () => {
  const records = [
    { date: '2026-01-23', durationMin: 45 },
    { date: '2026-01-10', durationMin: null },
    { date: '2026-01-01', durationMin: 30 },
    { date: '2025-12-31', durationMin: 60 },
    { date: '2025-01-15', durationMin: 60 },
  ];

  expect(calculateMonthTotal(records, '2026-01-23')).toEqual({ sessionCount: 3, totalMinutes: 75 });
});
