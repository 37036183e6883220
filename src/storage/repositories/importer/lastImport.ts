import { type ImportReceipt, importReceiptSchema } from '@/models/importer/importReceipt';
import type { FileStore } from '@/services/FileStore';
import type { Database } from '@/storage/database';
import { queryRows } from '@/storage/rows';

/** A file, not a table: the receipt is undo state of this phone and does not belong in a backup. */
const RECEIPT_PATH = 'importer/last-import.json';

export function writeReceipt(fileStore: FileStore, receipt: ImportReceipt): Promise<void> {
  return fileStore.writeBytes(RECEIPT_PATH, new TextEncoder().encode(JSON.stringify(receipt)));
}

export function deleteReceipt(fileStore: FileStore): Promise<void> {
  return fileStore.deleteFile(RECEIPT_PATH);
}

/** Returns the last import with those of its horses that still exist, or null when there is nothing to undo. */
export function getLastImport(database: Database, fileStore: FileStore): Promise<ImportReceipt | null> {
  return database.read(async (session) => {
    if (!(await fileStore.hasFile(RECEIPT_PATH))) return null;
    const json = new TextDecoder().decode(await fileStore.readBytes(RECEIPT_PATH));
    const receipt = importReceiptSchema.parse(JSON.parse(json));
    const rows = await queryRows<[string]>(
      session,
      'SELECT id FROM horses WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(receipt.horseIds)],
    );
    return rows.length === 0 ? null : { ...receipt, horseIds: rows.flat() };
  });
}
