import { z } from 'zod';

import { createRefusal, embeddedFileSchema, parseBackupValue } from '@/models/backup/backupFormat';
import { TEMPORARY_DIRECTORY } from '@/services/FileStore';
import type { SqlConnection } from '@/services/SqlDriver';
import migrationScripts from '@/storage/migrations/scripts.json';
import { PAGE_CACHE_PRAGMA } from '@/storage/openDatabase';
import { deleteUnreferencedFiles } from '@/storage/photos/storedFiles';

import type { BackupServices } from '../backupServices';
import { insertJsonRows } from '../tableRows';
import { listTables, type TableDescriptor } from '../tables';

const columnNamesSchema = z.array(z.string());
const NON_BASE64_PATTERN = /[^A-Za-z0-9+/=]|=[^=]/;

export interface StagedFile {
  temporaryPath: string;
  md5: string;
}

/** Holds a backup on disk, apart from the app's data, while it is validated and confirmed. */
export interface StagingArea {
  /** A scratch database with the app's tables. Foreign keys are off, because tables arrive in any order. */
  connection: SqlConnection;
  /** The tables read so far, each with `columnNames` in the order of the backup. */
  tables: Map<string, TableDescriptor>;
  /** By the path that rows refer to. Null stands for a file that was missing when the backup was written. */
  files: Map<string, StagedFile | null>;
}

async function createStagingTables(connection: SqlConnection): Promise<void> {
  await connection.executeScript(`PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; ${PAGE_CACHE_PRAGMA}`);
  for (const script of migrationScripts) await connection.executeScript(script);
  // Validation needs only the unique indexes. The transaction stays open, because the database is discarded anyway.
  const indexRows = await connection.query("SELECT name FROM sqlite_schema WHERE sql LIKE 'CREATE INDEX%'");
  const dropStatements = indexRows.map(([indexName]) => `DROP INDEX "${indexName}";`);
  await connection.executeScript(`PRAGMA foreign_keys = OFF; BEGIN; ${dropStatements.join(' ')}`);
}

/** Runs `operation` with an empty staging area, and discards whatever is left in it afterwards. */
export async function runWithStagingArea<Result>(
  services: BackupServices,
  operation: (area: StagingArea) => Promise<Result>,
): Promise<Result> {
  const connection = await services.sqlDriver.openScratchDatabase();
  const area: StagingArea = { connection, tables: new Map(), files: new Map() };
  try {
    await createStagingTables(connection);
    return await operation(area);
  } finally {
    const temporaryPaths = [...area.files.values()].map((file) => file?.temporaryPath ?? null);
    await deleteUnreferencedFiles(services, temporaryPaths);
    await connection.close().catch((error: unknown) => services.logger.logError('Closing the scratch database', error));
  }
}

function parseColumnNames(tableName: string, headerRow: unknown): TableDescriptor {
  const table = listTables().find(({ name }) => name === tableName);
  if (!table) throw createRefusal('malformedFile', `Expected a known table name, received "${tableName}"`);
  const columnNames = parseBackupValue(columnNamesSchema, headerRow, 'malformedFile');
  if (
    columnNames.length !== table.columnNames.length ||
    table.columnNames.some((name) => !columnNames.includes(name))
  ) {
    throw createRefusal('malformedFile', `Expected the columns ${table.columnNames.join(', ')} in ${tableName}`);
  }
  return { ...table, columnNames };
}

function assertValidRow({ name, columnNames, rowSchema }: TableDescriptor, row: unknown): void {
  if (!Array.isArray(row) || row.length !== columnNames.length) {
    throw createRefusal('invalidRecord', `Expected ${columnNames.length} values in each row of ${name}`);
  }
  const record: Record<string, unknown> = {};
  columnNames.forEach((columnName, index) => {
    record[columnName] = row[index];
  });
  parseBackupValue(rowSchema, record, 'invalidRecord');
}

/** Stages the next `values` of a table, whose very first value lists its columns. */
export async function stageRows(area: StagingArea, tableName: string, values: unknown[]): Promise<void> {
  const startedTable = area.tables.get(tableName);
  const table = startedTable ?? parseColumnNames(tableName, values[0]);
  area.tables.set(tableName, table);

  const rows = startedTable ? values : values.slice(1);
  for (const row of rows) assertValidRow(table, row);
  // The rows are stored as they were read, not as parsed, because a schema may trim or normalise values.
  const insertedCount = await insertJsonRows(area.connection, table, JSON.stringify(rows));
  if (insertedCount !== rows.length) {
    throw createRefusal('invalidRecord', `Expected ${rows.length} unique rows in ${tableName}, found ${insertedCount}`);
  }
}

export async function stageFile(area: StagingArea, services: BackupServices, value: unknown): Promise<void> {
  const file = parseBackupValue(embeddedFileSchema, value, 'invalidEmbeddedFile');
  if (area.files.has(file.path))
    throw createRefusal('invalidEmbeddedFile', `Expected ${file.path} once, found it twice`);
  if ('isMissing' in file) {
    area.files.set(file.path, null);
    return;
  }

  const temporaryPath = `${TEMPORARY_DIRECTORY}/${services.idGenerator.createId()}`;
  area.files.set(file.path, { temporaryPath, md5: file.md5 });
  try {
    await services.fileStore.writeBase64(temporaryPath, file.base64);
  } catch (error) {
    // Scanning the text is slow, so it is done only to tell bad input from a failing disk.
    if (file.base64.length % 4 === 0 && !NON_BASE64_PATTERN.test(file.base64)) throw error;
    throw createRefusal('invalidEmbeddedFile', `Expected base64 for ${file.path}, found other text`);
  }
  const md5 = await services.fileStore.getMd5(temporaryPath);
  if (md5 !== file.md5) {
    throw createRefusal('invalidEmbeddedFile', `Expected md5 ${file.md5} for ${file.path}, computed ${md5}`);
  }
}
