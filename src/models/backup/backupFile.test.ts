import { type BackupEntry, formatBackupFileName, parseBackupFileName, selectSurplusBackups } from './backupFile';

function createEntry(day: number, overrides: Partial<BackupEntry> = {}): BackupEntry {
  const createdAt = `2026-02-0${day}T09:00:00.000Z`;
  return {
    fileName: `day-${day}`,
    createdAt,
    kind: 'automatic',
    installationId: 'a1',
    target: 'external',
    sizeBytes: 1,
    uploadProblem: null,
    ...overrides,
  };
}

describe('backup file names', () => {
  const identity = { createdAt: '2026-01-23T09:05:07.000Z', kind: 'manual', installationId: 'a1b2c3d4' } as const;

  it('formats the time, kind and installation', () => {
    expect(formatBackupFileName(identity, '00ff')).toBe('Foalio-2026-01-23T090507Z-manual-a1b2c3d4-00ff.json');
  });

  it('parses them back', () => {
    expect(parseBackupFileName('Foalio-2026-01-23T090507Z-manual-a1b2c3d4-00ff.json')).toEqual(identity);
  });

  it.each([
    'taxes.json',
    'Foalio-2026-01-23.json',
    'Foalio-2026-13-45T090507Z-manual-a1-00ff.json',
    'Foalio-2026-01-23T090507Z-automatic-a1-00ff copy.json',
  ])('ignores %s', (fileName) => {
    expect(parseBackupFileName(fileName)).toBeNull();
  });
});

describe('selectSurplusBackups', () => {
  it('keeps the new backup when the clock was set back', () => {
    const entries = [1, 2, 3, 4, 5, 6].map((day) => createEntry(day));

    expect(selectSurplusBackups(entries, createEntry(1))).toEqual([createEntry(2)]);
  });

  it('keeps the newest uploaded backup while later uploads fail', () => {
    const failedEntries = [3, 4, 5, 6, 7].map((day) => createEntry(day, { uploadProblem: 'failed' }));

    expect(selectSurplusBackups([createEntry(1), createEntry(2), ...failedEntries], createEntry(7))).toEqual([
      createEntry(1),
    ]);
  });
});
