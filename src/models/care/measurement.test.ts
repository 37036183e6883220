import { calculateDailyGain, calculateReferenceWeight } from './growth';
import { findImplausibleJump, measurementInputSchema } from './measurement';

describe('measurementInputSchema', () => {
  it.each([
    [{ weightKg: 0.9 }, false],
    [{ weightKg: 1 }, true],
    [{ weightKg: 1500 }, true],
    [{ weightKg: 1500.1 }, false],
    [{ heightCm: 49.9 }, false],
    [{ heightCm: 50 }, true],
    [{ heightCm: 220 }, true],
    [{ heightCm: 220.1 }, false],
    [{ weightKg: NaN }, false],
    [{}, false],
  ])('validates %p as %p', (values, isValid) => {
    const input = { horseId: 'horse', date: '2026-01-23', weightKg: null, heightCm: null, ...values };

    expect(measurementInputSchema.safeParse(input).success).toBe(isValid);
  });
});

describe('findImplausibleJump', () => {
  const horses = {
    foal: { birthDate: '2025-01-01', foalStatus: 'available' },
    adult: { birthDate: '2015', foalStatus: null },
  } as const;

  it.each([
    ['foal', 'weightKg', 50, 80, '2025-01-21', false],
    ['foal', 'weightKg', 50, 340, '2026-01-01', false],
    ['foal', 'weightKg', 50, 80, '2025-01-02', true],
    ['foal', 'weightKg', 93.5, 935, '2025-02-01', true],
    ['foal', 'heightCm', 100, 135, '2025-07-01', false],
    ['foal', 'heightCm', 135, 125, '2025-07-01', true],
    ['adult', 'weightKg', 560, 650, '2025-11-01', false],
    ['adult', 'weightKg', 560, 56, '2026-01-01', true],
    ['adult', 'heightCm', 168, 169, '2026-01-01', false],
    ['adult', 'heightCm', 168, 186, '2026-01-01', true],
  ] as const)(
    '%s %s from %p on 1 January 2025 to %p on %s: %p',
    (horse, metric, previousValue, value, date, isJump) => {
      const previous = { date: '2025-01-01', value: previousValue };

      expect(findImplausibleJump(metric, { date, value }, [previous], horses[horse])).toBe(isJump ? previous : null);
    },
  );

  it('compares an entry for the past with the next measurement', () => {
    const next = { date: '2025-02-01', value: 560 };

    expect(findImplausibleJump('weightKg', { date: '2025-01-01', value: 55 }, [next], horses.adult)).toBe(next);
  });
});

describe('calculateReferenceWeight', () => {
  it.each([
    [0, 48.5],
    [6, 215.9],
    [12, 321.2],
  ])('at %i months is %p kg for a mature weight of 500 kg', (ageMonths, expectedKg) => {
    expect(calculateReferenceWeight(500, ageMonths)).toBeCloseTo(expectedKg, 1);
  });
});

describe('calculateDailyGain', () => {
  it('uses the last two dates', () => {
    const weights = [
      { date: '2025-05-01', value: 50 },
      { date: '2025-05-11', value: 68 },
      { date: '2025-05-21', value: 80 },
    ];

    expect(calculateDailyGain(weights)).toBe(1.2);
  });

  it('is null for two weights on one day', () => {
    expect(
      calculateDailyGain([
        { date: '2025-05-01', value: 50 },
        { date: '2025-05-01', value: 51 },
      ]),
    ).toBeNull();
  });
});
