import { seedDemoStable } from '@dev/demo/seedDemoStable';
import {
  createBackupText,
  createDeviceWithMare,
  createImportRequest,
  readAllData,
  restoreBackupText,
} from '@test/factories/backup';
import { insertAttachment, PDF_BYTES } from '@test/factories/documents';
import { insertMare } from '@test/factories/horses';
import { createStableArbitrary, insertRandomStable } from '@test/factories/randomStable';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import fc from 'fast-check';

import { openDatabase } from '@/storage/openDatabase';
import { saveHorseWithPhoto } from '@/storage/photos/saveHorseWithPhoto';
import { getHorse } from '@/storage/repositories/horses/horses';
import { updateSettings } from '@/storage/repositories/settings/settings';
import { heatCycles } from '@/storage/schema';

import { readBackupState } from './backupState';
import { listBackups } from './backupTargets';
import { importBackup, recoverFromBackup } from './importBackup';
import { saveManualBackup } from './saveBackup';

async function transferToNewDevice(source: TestDevice, transformText = (text: string) => text) {
  const target = await createTestDevice();
  await restoreBackupText(target, transformText(await createBackupText(source)));
  return readAllData(target);
}

/** `target` holds Luna, and `request` restores Bella onto it. */
async function prepareRestore() {
  const source = await createDeviceWithMare('Bella');
  const target = await createDeviceWithMare('Luna');
  return { source, target, request: createImportRequest(target, await createBackupText(source)) };
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('a round trip', () => {
  it('keeps every value and file of random stables', async () => {
    const property = fc.asyncProperty(createStableArbitrary(), async (stable) => {
      const source = await createTestDevice();
      await insertRandomStable(source, stable);

      expect(await transferToNewDevice(source)).toEqual(await readAllData(source));
    });
    await fc.assert(property, { seed: 6, numRuns: 30, endOnFailure: true });
  });

  it('keeps every value of random stables after minification', async () => {
    const property = fc.asyncProperty(createStableArbitrary(), async (stable) => {
      const source = await createTestDevice();
      await insertRandomStable(source, stable);

      expect(await transferToNewDevice(source, (text) => text.replaceAll('\n', ''))).toEqual(await readAllData(source));
    });
    await fc.assert(property, { seed: 7, numRuns: 10, endOnFailure: true });
  });

  it('keeps the demo stable', async () => {
    const source = await createTestDevice();
    await source.database.write((session) => seedDemoStable(session, source.services));

    expect(await transferToNewDevice(source)).toEqual(await readAllData(source));
  });

  it.each([499, 500, 1200])('keeps a table with %i further rows, across batches and chunks', async (length) => {
    const source = await createDeviceWithMare();
    const heat = { mareId: source.mare.id, startDate: '2025-01-01', notes: 'Říje 🐴'.repeat(20) };
    const rows = Array.from({ length }, (_, index) => ({ ...heat, id: `heat-${index}` }));
    await source.database.write(({ orm }) => orm.insert(heatCycles).values(rows));

    expect(await transferToNewDevice(source)).toEqual(await readAllData(source));
  });

  it('keeps a photo that spans several chunks', async () => {
    const source = await createDeviceWithMare();
    source.services.fileStore.files.set(
      source.photoPath,
      Uint8Array.from({ length: 900_001 }, (_, index) => index % 251),
    );

    expect(await transferToNewDevice(source)).toEqual(await readAllData(source));
  });

  it.each<[string, (text: string) => string]>([
    ['re-indented', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
    ['given a BOM', (text) => `\ufeff${text}`],
    ['given CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['given reordered keys', (text) => JSON.stringify(JSON.parse(text), reverseKeys)],
  ])('restores the same from a backup that was %s', async (_change, transformText) => {
    const source = await createDeviceWithMare();

    expect(await transferToNewDevice(source, transformText)).toEqual(await readAllData(source));
  });

  it('keeps a photo whose line is too long to parse at once', async () => {
    const source = await createDeviceWithMare();
    source.services.fileStore.files.set(source.photoPath, new Uint8Array(1_700_000).fill(7));

    expect(await transferToNewDevice(source)).toEqual(await readAllData(source));
  });

  it('keeps an attachment of exactly 20 MB', async () => {
    const source = await createDeviceWithMare();
    const target = await createTestDevice();
    const bytes = new Uint8Array(20_000_000);
    bytes.set(PDF_BYTES);
    const { path } = await insertAttachment(source, source.mare.id, bytes);

    await restoreBackupText(target, await createBackupText(source));

    expect(Buffer.compare(await target.services.fileStore.readBytes(path), bytes)).toBe(0);
  });

  it('keeps the rows of a backup whose photo was missing', async () => {
    const source = await createDeviceWithMare();
    source.services.fileStore.files.delete(source.photoPath);

    expect(await transferToNewDevice(source)).toEqual(await readAllData(source));
  });
});

describe('importBackup', () => {
  it('shows the date and both sets of counts before changing anything', async () => {
    const { target, request } = await prepareRestore();
    await insertMare(target.database, { name: 'Vega' });
    const confirmRestore = jest.fn(async () => false);

    await importBackup(target.database, target.services, { ...request, confirmRestore });

    const otherCounts = { coverings: 0, foalings: 0, healthRecords: 0, transactions: 0, otherRecords: 1, files: 1 };
    expect(confirmRestore).toHaveBeenCalledWith({
      createdAt: '2026-01-23T09:00:00.000Z',
      backupCounts: { horses: 1, ...otherCounts },
      currentCounts: { horses: 2, ...otherCounts },
      missingFileCount: 0,
      hasSafetyBackup: true,
    });
  });

  it('leaves no trace when it is not confirmed', async () => {
    const { target, request } = await prepareRestore();
    const oldState = [await readAllData(target), [...target.services.fileStore.files.keys()]];

    await importBackup(target.database, target.services, { ...request, confirmRestore: async () => false });

    expect([await readAllData(target), [...target.services.fileStore.files.keys()]]).toEqual(oldState);
  });

  it('deletes the photos of the replaced data', async () => {
    const { source, target, request } = await prepareRestore();

    await importBackup(target.database, target.services, request);

    expect((await target.services.fileStore.listFiles('photos')).sort()).toEqual([
      source.mare.thumbnailPath,
      source.photoPath,
    ]);
  });

  it('is undone by restoring its safety backup', async () => {
    const { target, request } = await prepareRestore();
    const oldData = await readAllData(target);
    await importBackup(target.database, target.services, request);
    const [safetyBackup] = await listBackups(target.services, 'device');

    await importBackup(target.database, target.services, { ...request, path: `backups/${safetyBackup?.fileName}` });

    expect(await readAllData(target)).toEqual(oldData);
  });

  it('restores the same backup twice in a row', async () => {
    const { source, target, request } = await prepareRestore();

    await importBackup(target.database, target.services, request);
    await importBackup(target.database, target.services, request);

    expect(await readAllData(target)).toEqual(await readAllData(source));
  });

  it('repairs a photo that was corrupted on the device', async () => {
    const device = await createDeviceWithMare();
    const text = await createBackupText(device);
    device.services.fileStore.files.set(device.photoPath, Uint8Array.of(0));

    await restoreBackupText(device, text);

    const { photoPath } = await getHorse(device.database, device.mare.id);
    expect(device.services.fileStore.files.get(String(photoPath))?.join()).toBe('255,216,255,1,1');
  });

  it('waits for a photo save that is under way', async () => {
    const { source, target, request } = await prepareRestore();
    const { database, services, mare } = target;
    const photo = await services.photoPicker.createPhoto();
    const { copyFile } = services.fileStore;
    services.fileStore.copyFile = (...paths) =>
      new Promise((resolve) => setTimeout(resolve, 20)).then(() => copyFile(...paths));
    let photoSave: Promise<string> | undefined;
    async function confirmRestore() {
      photoSave = saveHorseWithPhoto(database, services, { ...mare, name: 'Vega', photo });
      return true;
    }

    await importBackup(database, services, { ...request, confirmRestore });
    await photoSave;

    expect(await readAllData(target)).toEqual(await readAllData(source));
  });

  it('does not restore per-device state', async () => {
    const source = await createDeviceWithMare();
    await saveManualBackup(source.services);
    const target = await createTestDevice();

    await restoreBackupText(target, await createBackupText(source));

    expect((await readBackupState(target.services)).device.lastBackupAt).toBeNull();
  });

  it('saves no safety backup during onboarding', async () => {
    const target = await createTestDevice();
    await updateSettings(target.database, { isOnboarded: false });

    await restoreBackupText(target, await createBackupText(await createDeviceWithMare()));

    expect(await listBackups(target.services, 'device')).toEqual([]);
  });

  it('refuses to start without enough free space', async () => {
    const { target, request } = await prepareRestore();
    target.services.fileStore.getFreeBytes = async () => 1_000_000;

    await expect(importBackup(target.database, target.services, request)).rejects.toMatchObject({
      code: 'backup:errors.notEnoughSpace',
      details: { values: { megabytes: 51 } },
    });
  });
});

describe('recoverFromBackup', () => {
  it('replaces a damaged database', async () => {
    const { source, target, request } = await prepareRestore();
    await target.database.write(({ connection }) => connection.executeScript('DROP TABLE settings'));

    await recoverFromBackup(target.services, request);

    expect(await readAllData({ ...target, database: await openDatabase(target.services) })).toEqual(
      await readAllData(source),
    );
  });

  it('keeps the photos of the archived database', async () => {
    const { target, request } = await prepareRestore();

    await recoverFromBackup(target.services, request);

    expect(await target.services.fileStore.hasFile(target.photoPath)).toBe(true);
  });
});
