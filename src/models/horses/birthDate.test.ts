import { calculateAge, isBirthOrderPossible } from './birthDate';

it.each([
  ['2026-01-23', '2026-01-23', 0, 'day'],
  ['2025-12-24', '2026-01-23', 30, 'day'],
  ['2025-12-23', '2026-01-23', 1, 'month'],
  ['2024-01-24', '2026-01-23', 23, 'month'],
  ['2024-01-23', '2026-01-23', 2, 'year'],
  ['2020-02-29', '2026-02-28', 6, 'year'],
  ['2016', '2026-01-23', 10, 'year'],
])('a horse born %s is on %s %d %s old', (birthDate, today, count, unit) => {
  expect(calculateAge(birthDate, today)).toEqual({ count, unit });
});

it.each([
  ['2010-05-01', '2016-05-01', true],
  ['2016-05-01', '2016-05-01', false],
  ['2016', '2016-05-01', false],
  ['2012', '2016', true],
  [null, '2016', true],
])('a parent born %s can have offspring born %s: %s', (parentBirthDate, offspringBirthDate, isPossible) => {
  expect(isBirthOrderPossible(parentBirthDate, offspringBirthDate)).toBe(isPossible);
});
