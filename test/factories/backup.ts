import { importBackup } from '@/storage/backup/importBackup';
import { listReferencedPaths } from '@/storage/backup/tableContents';
import { writeBackup } from '@/storage/backup/writeBackup';
import { saveHorseWithPhoto } from '@/storage/photos/saveHorseWithPhoto';
import { getHorse } from '@/storage/repositories/horses/horses';

import { createTestDevice, readAllRows, type TestDevice } from '../testDevice';
import { insertHeat } from './breeding';
import { insertMare } from './horses';

export const IMPORT_PATH = 'inbox/backup.json';

export async function insertMareWithPhoto({ database, services }: TestDevice, name = 'Bella') {
  const mare = await insertMare(database, { name });
  await saveHorseWithPhoto(database, services, { ...mare, photo: await services.photoPicker.createPhoto() }, mare.id);
  return getHorse(database, mare.id);
}

/** Returns a fake phone with one mare, her photo and one heat. */
export async function createDeviceWithMare(name = 'Bella') {
  const device = await createTestDevice();
  const mare = await insertMareWithPhoto(device, name);
  await insertHeat(device.database, mare.id, '2025-05-01');
  return { ...device, mare, photoPath: String(mare.photoPath) };
}

export async function createBackupText({ services }: TestDevice) {
  const path = 'outbox/backup.json';
  await writeBackup(services, path);
  const text = new TextDecoder().decode(await services.fileStore.readBytes(path));
  await services.fileStore.deleteFile(path);
  return text;
}

/** Places `text` in a file and returns a request that confirms its restore. */
export function createImportRequest({ services }: TestDevice, text: string) {
  services.fileStore.files.set(IMPORT_PATH, new TextEncoder().encode(text));
  return { path: IMPORT_PATH, confirmRestore: async () => true };
}

export function restoreBackupText(device: TestDevice, text: string) {
  return importBackup(device.database, device.services, createImportRequest(device, text));
}

/** Returns every row, and the bytes of every file that a row refers to. */
export async function readAllData({ database, services }: TestDevice) {
  const paths = await database.read(({ connection }) => listReferencedPaths(connection));
  return {
    rows: await readAllRows(database),
    files: Object.fromEntries(paths.map((path) => [path, services.fileStore.files.get(path)?.join()])),
  };
}
