import { createTreatment } from '@test/factories/care';

import { getWithdrawalEndDate, suggestProducts, treatmentSchema } from './healthRecord';
import { addDueInterval, DUE_INTERVALS, repeatTreatment } from './nextDue';

describe('treatmentSchema', () => {
  it.each([
    [{ withdrawalDays: -1 }, false],
    [{ withdrawalDays: 0 }, true],
    [{ withdrawalDays: 999 }, true],
    [{ withdrawalDays: 1000 }, false],
    [{ withdrawalDays: 1.5 }, false],
    [{ nextDue: '2026-01-23' }, false],
    [{ nextDue: '2026-01-24' }, true],
  ])('validates %j on 23 January 2026 as %p', (values, isValid) => {
    expect(treatmentSchema.safeParse(createTreatment(values)).success).toBe(isValid);
  });
});

describe('addDueInterval', () => {
  it('adds 6 weeks and 3, 6 and 12 months', () => {
    expect(DUE_INTERVALS.map((interval) => addDueInterval('2025-08-31', interval))).toEqual([
      '2025-10-12',
      '2025-11-30',
      '2026-02-28',
      '2026-08-31',
    ]);
  });
});

describe('repeatTreatment', () => {
  it.each([
    ['2025-10-01', '2026-04-23'],
    ['2025-08-26', '2026-03-20'],
  ])('repeats the interval from 1 July to %s until %s', (nextDue, expectedDate) => {
    expect(repeatTreatment(createTreatment({ date: '2025-07-01', nextDue }), '2026-01-23').nextDue).toBe(expectedDate);
  });
});

describe('getWithdrawalEndDate', () => {
  it.each([
    [null, null],
    [0, null],
    [14, '2026-02-06'],
  ])('for %p days is %p', (withdrawalDays, expectedDate) => {
    expect(getWithdrawalEndDate(createTreatment({ withdrawalDays }))).toBe(expectedDate);
  });
});

describe('suggestProducts', () => {
  it('lists a product once, in its first spelling', () => {
    expect(suggestProducts(['Tetanus', 'tetanus', 'Influenza'], '')).toEqual(['Tetanus', 'Influenza']);
  });

  it('matches typed text without case and accents', () => {
    expect(suggestProducts(['Tetanus', 'Chřipka'], 'chri')).toEqual(['Chřipka']);
  });
});
