import {
  BACKUP_FORMAT_NAME,
  BACKUP_SCHEMA_VERSION,
  type BackupHeader,
  MAX_EMBEDDED_FILE_BYTES,
} from '@/models/backup/backupFormat';
import type { FileStore } from '@/services/FileStore';
import type { SqlConnection } from '@/services/SqlDriver';
import { deleteUnreferencedFiles } from '@/storage/photos/storedFiles';

import type { BackupServices } from './backupServices';
import { assertFreeSpace } from './diskSpace';
import { createProgressCounter, type ProgressListener } from './progress';
import { readSnapshot } from './snapshot';
import { countRowsByTable, listReferencedPaths, sumNumbers } from './tableContents';
import { readRowBatches } from './tableRows';
import { listTables } from './tables';

const ESTIMATED_ROW_BYTES = 200;
const BASE64_EXPANSION = 4 / 3;
const BASE64_CHUNK_LENGTH = 1 << 20;

export interface WrittenBackup {
  /** The number of files that rows refer to but the backup does not contain. */
  missingFileCount: number;
}

type TextWriter = (text: string) => Promise<void>;

/** Returns null for a file that is missing, or so large that a restore would refuse the backup. */
async function getEmbeddableSize(fileStore: FileStore, path: string): Promise<number | null> {
  if (!(await fileStore.hasFile(path))) return null;
  const sizeBytes = await fileStore.getSize(path);
  return sizeBytes <= MAX_EMBEDDED_FILE_BYTES ? sizeBytes : null;
}

async function estimateBackupSize(fileStore: FileStore, header: BackupHeader, paths: string[]): Promise<number> {
  const countProgress = createProgressCounter(paths.length);
  let sizeBytes = sumNumbers(Object.values(header.rowCounts)) * ESTIMATED_ROW_BYTES;
  for (const path of paths) {
    sizeBytes += ((await getEmbeddableSize(fileStore, path)) ?? 0) * BASE64_EXPANSION;
    await countProgress(1);
  }
  return sizeBytes;
}

async function readFileContent(fileStore: FileStore, path: string): Promise<{ md5: string; base64: string } | null> {
  try {
    if ((await getEmbeddableSize(fileStore, path)) === null) return null;
    return { md5: await fileStore.getMd5(path), base64: await fileStore.readBase64(path) };
  } catch (error) {
    // The user can delete a photo while an automatic backup reads it.
    if (await fileStore.hasFile(path)) throw error;
    return null;
  }
}

async function writeTables(writeText: TextWriter, snapshot: SqlConnection): Promise<void> {
  for (const [index, table] of listTables().entries()) {
    await writeText(`${index > 0 ? ',' : ''}\n"${table.name}":[\n${JSON.stringify(table.columnNames)}`);
    for await (const { rowsJson } of readRowBatches(snapshot, table)) await writeText(`,\n${rowsJson}`);
    await writeText(']');
  }
}

async function writeFiles(writeText: TextWriter, fileStore: FileStore, paths: string[]): Promise<WrittenBackup> {
  let missingFileCount = 0;
  for (const [index, path] of paths.entries()) {
    await writeText(`${index > 0 ? ',' : ''}\n{"path":${JSON.stringify(path)},`);
    const content = await readFileContent(fileStore, path);
    if (content === null) {
      missingFileCount++;
      await writeText('"isMissing":true}');
      continue;
    }
    await writeText(`"md5":"${content.md5}","base64":"`);
    for (let offset = 0; offset < content.base64.length; offset += BASE64_CHUNK_LENGTH) {
      await writeText(content.base64.slice(offset, offset + BASE64_CHUNK_LENGTH));
    }
    await writeText('"}');
  }
  return { missingFileCount };
}

async function writeDocument(
  { appInfo, clock, fileStore }: BackupServices,
  snapshot: SqlConnection,
  outputPath: string,
  onProgress?: ProgressListener,
): Promise<WrittenBackup> {
  const paths = await listReferencedPaths(snapshot);
  const header: BackupHeader = {
    format: BACKUP_FORMAT_NAME,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    appVersion: appInfo.getVersion(),
    createdAt: clock.getNow().toISOString(),
    rowCounts: await countRowsByTable(snapshot),
    fileCount: paths.length,
  };
  const estimatedBytes = await estimateBackupSize(fileStore, header, paths);
  await assertFreeSpace(fileStore, estimatedBytes);

  // Android stops timers once the phone is locked, so an automatic backup must not wait for the counter's timer.
  // Reading each batch and file already yields to the event loop.
  const countProgress = onProgress && createProgressCounter(estimatedBytes, onProgress);
  const encoder = new TextEncoder();
  const writer = await fileStore.openWriter(outputPath);
  async function writeText(text: string): Promise<void> {
    await writer.writeChunk(encoder.encode(text));
    await countProgress?.(text.length);
  }

  try {
    const headerMembers = JSON.stringify(header).slice(1, -1);
    await writeText(`{${headerMembers},\n"tables":{`);
    await writeTables(writeText, snapshot);
    await writeText('},\n"files":[');
    const result = await writeFiles(writeText, fileStore, paths);
    await writeText(']}\n');
    return result;
  } finally {
    await writer.close();
  }
}

/** Streams one snapshot of all tables and their files to `outputPath`. A failure leaves no file there. */
export async function writeBackup(
  services: BackupServices,
  outputPath: string,
  onProgress?: ProgressListener,
): Promise<WrittenBackup> {
  try {
    return await readSnapshot(services, (snapshot) => writeDocument(services, snapshot, outputPath, onProgress));
  } catch (error) {
    await deleteUnreferencedFiles(services, [outputPath]);
    throw error;
  }
}
