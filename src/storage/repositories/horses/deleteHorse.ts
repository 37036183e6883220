import { isOneOf } from '@/models/collections';
import { OWN_RECORD_TABLES, type RecordCount } from '@/models/horses/horseDetail';
import type { Database } from '@/storage/database';
import { deleteUnreferencedFiles, type FileServices, runWithStoredFilesLock } from '@/storage/photos/storedFiles';
import { listAttachments } from '@/storage/repositories/documents/attachments';
import { deleteOrphanedFoalings } from '@/storage/repositories/foaling/orphanedFoalings';
import { deleteRow } from '@/storage/rows';
import { horses } from '@/storage/schema';

import { countHorseReferences } from './horseReferences';
import { getHorse } from './horses';

/** Counts, per table, the horse's own records, which `deleteHorse` removes. */
export function countOwnRecords(database: Database, horseId: string): Promise<RecordCount[]> {
  return database.read(async (session) => {
    const references = await countHorseReferences(session, horseId);
    return references.flatMap(({ tableName, rowCount, isCascading }) =>
      isCascading && isOneOf(OWN_RECORD_TABLES, tableName) ? [{ tableName, rowCount }] : [],
    );
  });
}

/** Returns the paths of the files that the deleted rows referred to. */
function deleteHorseRows(database: Database, horseId: string): Promise<(string | null)[]> {
  return database.write(async (session) => {
    const horse = await getHorse(session, horseId);
    const attachments = await listAttachments(session, horseId);
    for (const { tableName, columnName, nameColumnName } of await countHorseReferences(session, horseId)) {
      if (nameColumnName === null) continue;
      // coalesce keeps a name that was stored on purpose, such as the one printed on a contract.
      await session.connection.query(
        `UPDATE "${tableName}" SET "${nameColumnName}" = coalesce("${nameColumnName}", ?) WHERE "${columnName}" = ?`,
        [horse.name, horseId],
      );
    }
    await deleteRow(session, horses, horseId);
    await deleteOrphanedFoalings(session);
    return [horse.photoPath, horse.thumbnailPath, ...attachments.map(({ path }) => path)];
  });
}

/** Deletes a horse with its own records and files. Records that merely link to it keep its name as text. */
export function deleteHorse(database: Database, services: FileServices, horseId: string): Promise<void> {
  return runWithStoredFilesLock(services.fileStore, async () =>
    deleteUnreferencedFiles(services, await deleteHorseRows(database, horseId)),
  );
}
