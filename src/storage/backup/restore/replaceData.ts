import { getBaseName } from '@/services/FileStore';
import type { SqlConnection } from '@/services/SqlDriver';
import type { Database } from '@/storage/database';
import { deleteUnreferencedFiles, runWithStoredFilesLock } from '@/storage/photos/storedFiles';

import type { BackupServices } from '../backupServices';
import { createProgressCounter, type ProgressCounter, type ProgressListener } from '../progress';
import { countRowsByTable, listReferencedPaths, sumNumbers } from '../tableContents';
import { insertJsonRows, readRowBatches } from '../tableRows';
import { listTables } from '../tables';
import type { StagingArea } from './stagingArea';

interface ReplacementOptions {
  /** Runs first inside the transaction, so that no write can fall between it and the replacement. */
  saveCurrentData?: () => Promise<unknown>;
  onProgress: ProgressListener;
}

/**
 * Returns the path to move a staged file to, or null when an identical file is at `path`. A different file there
 * belongs to the old data and must outlast a rollback, so the staged rows are pointed at a new name instead.
 */
async function reserveFilePath(
  { connection }: StagingArea,
  { fileStore, idGenerator }: BackupServices,
  path: string,
  md5: string,
): Promise<string | null> {
  if (!(await fileStore.hasFile(path))) return path;
  if ((await fileStore.getMd5(path)) === md5) return null;

  const [stem] = getBaseName(path).split('.');
  const newPath = path.replace(`/${stem}`, `/${idGenerator.createId()}`);
  for (const { name, filePathColumnNames } of listTables()) {
    for (const column of filePathColumnNames) {
      await connection.query(`UPDATE "${name}" SET "${column}" = ? WHERE "${column}" = ?`, [newPath, path]);
    }
  }
  return newPath;
}

async function replaceRows(
  source: SqlConnection,
  target: SqlConnection,
  countProgress: ProgressCounter,
): Promise<void> {
  // Tables refer to each other and to themselves, so foreign keys are checked at the commit.
  await target.executeScript('PRAGMA defer_foreign_keys = ON');
  for (const { name } of listTables()) await target.query(`DELETE FROM "${name}"`);
  for (const table of listTables()) {
    for await (const { rowsJson, rowCount } of readRowBatches(source, table)) {
      const insertedCount = await insertJsonRows(target, table, `[${rowsJson}]`);
      if (insertedCount !== rowCount) {
        throw new Error(`Expected to insert ${rowCount} rows into ${table.name}, inserted ${insertedCount}`);
      }
      await countProgress(rowCount);
    }
  }
}

/**
 * Replaces all data with the content of `area` in one transaction. New files are in place before the commit and old
 * ones are deleted after it, so the data is entirely old or entirely new wherever the process stops.
 */
export function replaceData(
  database: Database,
  services: BackupServices,
  area: StagingArea,
  { saveCurrentData, onProgress }: ReplacementOptions,
): Promise<void> {
  const addedPaths: string[] = [];

  async function addFiles(countProgress: ProgressCounter): Promise<void> {
    for (const [path, file] of area.files) {
      await countProgress(1);
      if (file === null) continue;
      const targetPath = await reserveFilePath(area, services, path, file.md5);
      if (targetPath === null) continue;
      addedPaths.push(targetPath);
      await services.fileStore.moveFile(file.temporaryPath, targetPath);
    }
  }

  return runWithStoredFilesLock(services.fileStore, async () => {
    try {
      const obsoletePaths = await database.write(async ({ connection }) => {
        await saveCurrentData?.();
        const oldPaths = await listReferencedPaths(connection);
        const rowCount = sumNumbers(Object.values(await countRowsByTable(area.connection)));
        const countProgress = createProgressCounter(area.files.size + rowCount, onProgress);
        await addFiles(countProgress);
        await replaceRows(area.connection, connection, countProgress);
        const newPaths = new Set(await listReferencedPaths(connection));
        return oldPaths.filter((path) => !newPaths.has(path));
      });
      await deleteUnreferencedFiles(services, obsoletePaths);
    } catch (error) {
      await deleteUnreferencedFiles(services, addedPaths);
      throw error;
    }
  });
}
