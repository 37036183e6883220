import { isEarlyInYear, listChartMonths } from './previousYear';

it.each([
  [2026, '2026-01-01', true],
  [2026, '2026-03-31', true],
  [2026, '2026-04-01', false],
  [2025, '2026-01-01', false],
  [2027, '2026-01-01', false],
])('isEarlyInYear(%i, %s) is %s', (year, today, expected) => {
  expect(isEarlyInYear(year, today)).toBe(expected);
});

describe('listChartMonths', () => {
  const emptyMonth = { income: 0, expense: 0 };
  const previousTotals = {
    months: [
      { income: 100, expense: 10 },
      { income: 200, expense: 20 },
    ],
  };

  it('fills an empty future month from the previous year', () => {
    const [, february] = listChartMonths({ months: [emptyMonth, emptyMonth] }, previousTotals, '2026-01-23');

    expect(february).toEqual({ income: 200, expense: 20, isPreviousYear: true });
  });

  it('keeps the current month although it is empty', () => {
    const [january] = listChartMonths({ months: [emptyMonth, emptyMonth] }, previousTotals, '2026-01-23');

    expect(january).toEqual({ income: 0, expense: 0, isPreviousYear: false });
  });

  it('keeps a future month that has a transaction', () => {
    const totals = { months: [emptyMonth, { income: 0, expense: 5 }] };

    const [, february] = listChartMonths(totals, previousTotals, '2026-01-23');

    expect(february).toEqual({ income: 0, expense: 5, isPreviousYear: false });
  });
});
