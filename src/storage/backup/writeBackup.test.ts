import { createBackupText, createDeviceWithMare } from '@test/factories/backup';
import { insertMare } from '@test/factories/horses';
import { createTestDevice } from '@test/testDevice';

import { BACKUP_SCHEMA_VERSION } from '@/models/backup/backupFormat';
import migrationScripts from '@/storage/migrations/scripts.json';

import { writeBackup } from './writeBackup';

afterEach(() => {
  jest.restoreAllMocks();
});

it('has one schemaVersion per migration, as docs/backup-format.md requires', () => {
  expect(BACKUP_SCHEMA_VERSION).toBe(migrationScripts.length);
});

it('writes every table and column that the database has', async () => {
  const device = await createDeviceWithMare();
  const storedColumns = await device.database.read(({ connection }) =>
    connection.query(
      "SELECT t.name || '.' || c.name FROM sqlite_schema t, pragma_table_info(t.name) c WHERE t.type = 'table'",
    ),
  );

  const tables: Record<string, [string[]]> = JSON.parse(await createBackupText(device)).tables;

  const writtenColumns = Object.entries(tables).flatMap(([name, [columns]]) =>
    columns.map((column) => `${name}.${column}`),
  );
  expect(writtenColumns.sort()).toEqual(storedColumns.flat().sort());
});

it('embeds a photo as base64 with its MD5', async () => {
  const device = await createDeviceWithMare();
  device.services.fileStore.files.set(device.photoPath, new TextEncoder().encode('abc'));

  const { files } = JSON.parse(await createBackupText(device));

  expect(files).toContainEqual({ path: device.photoPath, md5: '900150983cd24fb0d6963f7d28e17f72', base64: 'YWJj' });
});

it('neither blocks nor includes a write that happens while it runs', async () => {
  const device = await createDeviceWithMare();
  const { openWriter } = device.services.fileStore;
  device.services.fileStore.openWriter = (path) =>
    insertMare(device.database, { name: 'Vega' }).then(() => openWriter(path));

  expect(await createBackupText(device)).not.toContain('Vega');
});

it('writes without a timer, which a locked Android phone stops, when it has no progress listener', async () => {
  const { services } = await createTestDevice();
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 1000));
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

  await writeBackup(services, 'outbox/backup.json');

  expect(setTimeoutSpy).not.toHaveBeenCalled();
});

it('reports a missing photo', async () => {
  const { services, photoPath } = await createDeviceWithMare();
  services.fileStore.files.delete(photoPath);

  expect(await writeBackup(services, 'outbox/backup.json')).toEqual({ missingFileCount: 1 });
});

it('reports a file that is too large to restore', async () => {
  const { services, photoPath } = await createDeviceWithMare();
  services.fileStore.files.set(photoPath, new Uint8Array(22_000_001));

  expect(await writeBackup(services, 'outbox/backup.json')).toEqual({ missingFileCount: 1 });
});

it('leaves no file after a failure', async () => {
  const { services, photoPath } = await createDeviceWithMare();
  services.fileStore.readBase64 = () => Promise.reject(new Error(`I/O error in ${photoPath}`));

  await expect(writeBackup(services, 'outbox/backup.json')).rejects.toThrow('I/O error');

  expect(await services.fileStore.listFiles('outbox')).toEqual([]);
});
