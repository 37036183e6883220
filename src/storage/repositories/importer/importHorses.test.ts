import { createBackupText, restoreBackupText } from '@test/factories/backup';
import { insertCovering } from '@test/factories/breeding';
import { insertFoal, insertMare } from '@test/factories/horses';
import { previewFile, readFixture } from '@test/factories/importer';
import { createTestDevice, readAllRows, type TestDevice } from '@test/testDevice';
import { eq } from 'drizzle-orm';

import { horseSchema } from '@/models/horses/horse';
import { deleteHorse } from '@/storage/repositories/horses/deleteHorse';
import { saveHorse } from '@/storage/repositories/horses/horses';
import { requireRow } from '@/storage/rows';
import { horses } from '@/storage/schema';

import { importHorses } from './importHorses';
import { getLastImport } from './lastImport';
import { listStoredIdentities } from './storedIdentities';
import { undoImport } from './undoImport';

/** Spans three insert statements. Each dam is listed after her daughter. */
const LONG_CSV = [
  'Name,Sex,Dam',
  ...Array.from({ length: 3000 }, (_, index) => `Mare ${index},Mare,Mare ${index + 1}`),
].join('\n');

async function importFile({ database, services }: TestDevice, content: string | Uint8Array = readFixture('herd.csv')) {
  const preview = await previewFile(content, { storedHorses: await listStoredIdentities(database) });
  return importHorses(database, services, { fileName: 'herd.csv', horses: preview.horses });
}

async function findHorse({ database }: TestDevice, name: string) {
  return requireRow(await database.read(({ orm }) => orm.select().from(horses).where(eq(horses.name, name))), name);
}

async function listNames({ database }: TestDevice) {
  return (await listStoredIdentities(database)).map(({ name }) => name).sort();
}

describe('importHorses', () => {
  it('adds to the existing horses', async () => {
    const device = await createTestDevice();
    await insertMare(device.database);

    await importFile(device);

    expect(await listNames(device)).toEqual(['Amber', 'Bella', 'Falcon', 'Pepper', 'Šárka']);
  });

  it('stores a linked parent by id only', async () => {
    const device = await createTestDevice();

    await importFile(device);

    const falcon = await findHorse(device, 'Falcon');
    expect(await findHorse(device, 'Amber')).toMatchObject({ sireId: falcon.id, sireName: null });
  });

  it('links a stored parent and keeps an unknown one as text', async () => {
    const device = await createTestDevice();
    const dam = await insertMare(device.database, { name: 'Zoë' });

    await importFile(device);

    expect(await findHorse(device, 'Šárka')).toMatchObject({ damId: dam.id, sireId: null, sireName: 'Orion' });
  });

  it('writes rows that pass horseSchema unchanged', async () => {
    const device = await createTestDevice();

    await importFile(device);

    const rows = (await readAllRows(device.database)).horses;
    expect(horseSchema.array().parse(rows)).toEqual(rows);
  });

  it('adds nothing when the same file is imported twice', async () => {
    const device = await createTestDevice();
    await importFile(device);

    expect((await importFile(device)).horseIds).toEqual([]);
  });

  it('links parents across insert statements', async () => {
    const device = await createTestDevice();

    await importFile(device, LONG_CSV);

    const counts = await device.database.read(({ connection }) =>
      connection.query('SELECT count(*), count(damId) FROM horses'),
    );
    expect(counts).toEqual([[3000, 2999]]);
  });

  it('stores nothing when a later insert fails', async () => {
    const device = await createTestDevice();
    let insertCount = 0;
    device.services.faults.failWhen((operation) => operation.startsWith('INSERT') && ++insertCount === 2);

    await expect(importFile(device, LONG_CSV)).rejects.toThrow('disk is full');

    expect(await listNames(device)).toEqual([]);
  });

  it('keeps the previous import undoable when the commit fails', async () => {
    const device = await createTestDevice();
    await importFile(device);
    device.services.faults.failWhen((operation) => operation === 'COMMIT');

    await expect(importFile(device, 'Name,Sex\nVega,Mare')).rejects.toThrow('disk is full');

    expect((await getLastImport(device.database, device.services))?.horseIds).toHaveLength(4);
  });
});

describe('getLastImport', () => {
  it('returns null when writing the receipt was interrupted', async () => {
    const device = await createTestDevice();
    await importFile(device);

    await device.services.fileStore.writeBytes('importer/last-import.json', new Uint8Array());

    expect(await getLastImport(device.database, device.services)).toBeNull();
  });

  it('returns null after a backup from before the import is restored', async () => {
    const device = await createTestDevice();
    await insertMare(device.database, { name: 'Vega' });
    const backupText = await createBackupText(device);
    await importFile(device);

    await restoreBackupText(device, backupText);

    expect(await getLastImport(device.database, device.services)).toBeNull();
  });
});

describe('undoImport', () => {
  async function createImportedStable() {
    const device = await createTestDevice();
    const receipt = await importFile(device);
    device.services.clock.setNow('2026-01-24T09:00');
    return { ...device, runUndo: () => undoImport(device.database, device.services, receipt) };
  }

  it('restores the previous data exactly', async () => {
    const device = await createTestDevice();
    await insertMare(device.database, { name: 'Mare 3000' });
    const expectedRows = await readAllRows(device.database);
    const receipt = await importFile(device, LONG_CSV);

    await undoImport(device.database, device.services, receipt);

    expect(await readAllRows(device.database)).toEqual(expectedRows);
  });

  it('keeps the horses that a later record refers to', async () => {
    const stable = await createImportedStable();
    const mare = await findHorse(stable, 'Šárka');
    const stallion = await findHorse(stable, 'Falcon');
    await insertCovering(stable.database, { mareId: mare.id, stallionId: stallion.id, date: '2025-03-01' });

    await stable.runUndo();

    expect(await listNames(stable)).toEqual(['Falcon', 'Šárka']);
  });

  it('keeps an edited horse with its ancestors', async () => {
    const stable = await createImportedStable();
    const pepper = await findHorse(stable, 'Pepper');
    await saveHorse(stable.database, { ...pepper, notes: 'Needs a rug' }, pepper.id);

    await stable.runUndo();

    expect(await listNames(stable)).toEqual(['Falcon', 'Pepper']);
  });

  it('keeps the parent of a horse added later', async () => {
    const stable = await createImportedStable();
    await insertFoal(stable.database, { sireId: (await findHorse(stable, 'Falcon')).id });

    await stable.runUndo();

    expect(await listNames(stable)).toEqual(['Cinnamon', 'Falcon']);
  });

  it('does not count a horse that was already deleted', async () => {
    const stable = await createImportedStable();
    await deleteHorse(stable.database, stable.services, (await findHorse(stable, 'Falcon')).id);

    expect(await stable.runUndo()).toEqual({ deletedCount: 3, keptCount: 0 });
  });

  it('deletes only the imported horses after a later backup is restored', async () => {
    const stable = await createImportedStable();
    await insertMare(stable.database, { name: 'Vega' });
    await restoreBackupText(stable, await createBackupText(stable));

    await stable.runUndo();

    expect(await listNames(stable)).toEqual(['Vega']);
  });

  it('stays available when its commit fails', async () => {
    const stable = await createImportedStable();
    stable.services.faults.failWhen((operation) => operation === 'COMMIT');

    await expect(stable.runUndo()).rejects.toThrow('disk is full');

    expect((await getLastImport(stable.database, stable.services))?.horseIds).toHaveLength(4);
  });

  it('leaves nothing to undo', async () => {
    const stable = await createImportedStable();

    await stable.runUndo();

    expect(await getLastImport(stable.database, stable.services)).toBeNull();
  });
});
