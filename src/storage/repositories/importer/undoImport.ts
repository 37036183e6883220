import type { ImportReceipt, UndoResult } from '@/models/importer/importReceipt';
import { collectLineage } from '@/models/pedigree/ancestrySearch';
import type { JsonFileServices } from '@/services/jsonFiles';
import type { Database, Session } from '@/storage/database';
import { listHorseReferences } from '@/storage/repositories/horses/horseReferences';
import { queryRows } from '@/storage/rows';

import { deleteReceipt } from './lastImport';

const PARENT_COLUMNS = ['horses.sireId', 'horses.damId'];

/** Lists the horses that any row refers to, other than as a sire or dam. */
async function listReferencedHorseIds(session: Session): Promise<string[]> {
  const queries = listHorseReferences()
    .filter(({ tableName, columnName }) => !PARENT_COLUMNS.includes(`${tableName}.${columnName}`))
    .map(({ tableName, columnName }) => `SELECT "${columnName}" FROM "${tableName}" WHERE "${columnName}" IS NOT NULL`);
  return (await queryRows<[string]>(session, queries.join(' UNION '))).flat();
}

/** Deletes the imported horses, except those edited or given a record since, and the ancestors of any remaining horse. */
function deleteImportedHorses(database: Database, receipt: ImportReceipt): Promise<UndoResult> {
  return database.write(async (session) => {
    const rows = await queryRows<[string, string | null, string | null, string]>(
      session,
      'SELECT id, sireId, damId, updatedAt FROM horses',
    );
    const horsesById = new Map(rows.map(([id, sireId, damId, updatedAt]) => [id, { sireId, damId, updatedAt }]));
    const importedIds = receipt.horseIds.filter((id) => horsesById.has(id));
    const uneditedIds = new Set(importedIds.filter((id) => horsesById.get(id)?.updatedAt === receipt.importedAt));
    const otherIds = [...horsesById.keys()].filter((id) => !uneditedIds.has(id));

    const keptIds = collectLineage(horsesById, [...otherIds, ...(await listReferencedHorseIds(session))]);
    const deletedIds = importedIds.filter((id) => !keptIds.has(id));
    await session.connection.query('DELETE FROM horses WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(deletedIds),
    ]);
    return { deletedCount: deletedIds.length, keptCount: importedIds.length - deletedIds.length };
  });
}

/** The receipt is deleted after the commit, so that a failed undo can be repeated. */
export async function undoImport(
  database: Database,
  { fileStore, logger }: JsonFileServices,
  receipt: ImportReceipt,
): Promise<UndoResult> {
  const result = await deleteImportedHorses(database, receipt);
  await deleteReceipt(fileStore).catch((error: unknown) => logger.logError('Deleting the import receipt', error));
  return result;
}
