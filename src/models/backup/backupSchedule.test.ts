import { isBackupDue } from './backupSchedule';

it.each([
  ['off', null, false],
  ['daily', null, true],
  ['daily', '2026-01-22T23:30:00.000Z', false],
  ['daily', '2026-01-22T22:30:00.000Z', true],
  ['weekly', '2026-01-17T09:00:00.000Z', false],
  ['weekly', '2026-01-16T09:00:00.000Z', true],
  ['weekly', '2030-01-01T09:00:00.000Z', true],
] as const)('isBackupDue(%s, %s) on 23 January in Prague is %s', (frequency, lastBackupAt, expected) => {
  expect(isBackupDue(frequency, lastBackupAt, '2026-01-23')).toBe(expected);
});
