import { type ImportReceipt, importReceiptSchema } from '@/models/importer/importReceipt';
import type { FileStore } from '@/services/FileStore';
import { type JsonFileServices, readJsonFile, saveJsonFile } from '@/services/jsonFiles';
import type { Database } from '@/storage/database';
import { queryRows } from '@/storage/rows';

/** A file, not a table: the receipt is undo state of this phone and does not belong in a backup. */
const RECEIPT_PATH = 'importer/last-import.json';

export function writeReceipt(services: JsonFileServices, receipt: ImportReceipt): Promise<void> {
  return saveJsonFile(services, RECEIPT_PATH, receipt);
}

export function deleteReceipt(fileStore: FileStore): Promise<void> {
  return fileStore.deleteFile(RECEIPT_PATH);
}

/** Returns the last import with those of its horses that still exist, or null when there is nothing to undo. */
export function getLastImport(database: Database, services: JsonFileServices): Promise<ImportReceipt | null> {
  return database.read(async (session) => {
    const receipt = await readJsonFile(services, RECEIPT_PATH, importReceiptSchema);
    if (receipt === null) return null;
    const rows = await queryRows<[string]>(
      session,
      'SELECT id FROM horses WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(receipt.horseIds)],
    );
    return rows.length === 0 ? null : { ...receipt, horseIds: rows.flat() };
  });
}
