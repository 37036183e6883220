import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { countDaysBetween } from '../dates';
import { calculateFoalingDates, getGestationPhase, getGestationStartDate } from './gestation';

describe('calculateFoalingDates', () => {
  it.each([
    ['an ordinary year', '2025-03-01', '2026-01-15', '2026-02-04', '2026-02-24'],
    ['a leap day inside the window', '2023-03-30', '2024-02-13', '2024-03-04', '2024-03-24'],
    ['a leap day as the start', '2024-02-29', '2025-01-14', '2025-02-03', '2025-02-23'],
    ['the day on which clocks go back', '2025-10-26', '2026-09-11', '2026-10-01', '2026-10-21'],
    ['the day on which clocks go forward', '2026-03-29', '2027-02-12', '2027-03-04', '2027-03-24'],
  ])('handles %s', (_title, startDate, windowStartDate, dueDate, windowEndDate) => {
    expect(calculateFoalingDates(startDate)).toEqual({ windowStartDate, dueDate, windowEndDate });
  });

  // Jest cannot change the time zone of its own process.
  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
    'gives the same due date in %s',
    (timeZone) => {
      const script = `require(${JSON.stringify(require.resolve('./gestation'))}).calculateFoalingDates('2025-09-07').dueDate`;

      const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
        env: { ...process.env, TZ: timeZone },
        encoding: 'utf8',
      });

      expect(output.trim()).toBe('2026-08-13');
    },
  );

  it('is always 340 days after the start', () => {
    const dates = fc
      .date({ min: new Date('1990-01-01'), max: new Date('2110-01-01'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10));
    fc.assert(
      fc.property(dates, (startDate) => {
        expect(countDaysBetween(startDate, calculateFoalingDates(startDate).dueDate)).toBe(340);
      }),
      { seed: 1 },
    );
  });
});

it('makes an 8-day embryo transferred on 9 May 2026 due on 6 April 2027', () => {
  const startDate = getGestationStartDate({ date: '2026-05-09', embryoAgeDays: 8 });

  expect(calculateFoalingDates(startDate).dueDate).toBe('2027-04-06');
});

it.each([
  ['2026-01-14', 'beforeWindow'],
  ['2026-01-15', 'inWindow'],
  ['2026-02-24', 'inWindow'],
  ['2026-02-25', 'pastWindow'],
])('on %s a gestation from 1 March 2025 is %s', (today, expectedPhase) => {
  expect(getGestationPhase('2025-03-01', today)).toBe(expectedPhase);
});
