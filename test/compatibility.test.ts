import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeServices } from '@dev/fakes/createFakeServices';
import { createMemorySqlDriver } from '@dev/fakes/memorySqlDriver';

import { openDatabase } from '@/storage/openDatabase';
import { listHorses } from '@/storage/repositories/horses/horseLists';

import { restoreBackupText } from './factories/backup';
import { createTestDevice, readAllRows } from './testDevice';

// Both fixtures hold the same stable, as release 1.0.0 stored it. They must never be regenerated.
const FIXTURE_DIRECTORY = join(__dirname, 'fixtures/version-1');
const BACKUP_TEXT = readFileSync(join(FIXTURE_DIRECTORY, 'backup.json'), 'utf8');
const BACKUP = JSON.parse(BACKUP_TEXT) as {
  tables: Record<string, [columnNames: string[], ...rows: unknown[][]]>;
  files: { path: string; base64: string }[];
};

function listStoredRows() {
  const entries = Object.entries(BACKUP.tables).map(([tableName, [columnNames, ...rows]]) => {
    const records = rows.map((row) => Object.fromEntries(columnNames.map((name, index) => [name, row[index]])));
    return [tableName, records.sort((first, second) => (String(first.id) < String(second.id) ? -1 : 1))];
  });
  return Object.fromEntries(entries) as Record<string, object[]>;
}

async function openStoredDatabase() {
  const services = createFakeServices();
  const storedBytes = readFileSync(join(FIXTURE_DIRECTORY, 'foalio.db'));
  return openDatabase({ ...services, sqlDriver: createMemorySqlDriver(services.faults, storedBytes) });
}

async function restoreStoredBackup() {
  const device = await createTestDevice();
  await restoreBackupText(device, BACKUP_TEXT);
  return device;
}

describe.each([
  ['database', openStoredDatabase],
  ['backup', async () => (await restoreStoredBackup()).database],
])('a version 1 %s', (_kind, openFixture) => {
  it('keeps every value of every row', async () => {
    expect(await readAllRows(await openFixture())).toMatchObject(listStoredRows());
  });

  it('lists Bella as in foal', async () => {
    const horses = await listHorses(await openFixture(), { language: 'en' });

    expect(horses.find(({ name }) => name === 'Bella')?.mareState?.activeCovering).toMatchObject({
      gestationStartDate: '2025-03-01',
      isConfirmed: true,
    });
  });
});

it.each(BACKUP.files)('a version 1 backup restores $path byte for byte', async ({ path, base64 }) => {
  const { services } = await restoreStoredBackup();

  expect(await services.fileStore.readBase64(path)).toBe(base64);
});
