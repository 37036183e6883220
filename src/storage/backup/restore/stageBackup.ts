import {
  assertSupportedFormat,
  type BackupHeader,
  backupHeaderSchema,
  parseBackupValue,
} from '@/models/backup/backupFormat';
import { DomainError } from '@/models/DomainError';

import type { BackupServices } from '../backupServices';
import { assertFreeSpace } from '../diskSpace';
import { createProgressCounter, type ProgressListener } from '../progress';
import { sumNumbers } from '../tableContents';
import { assertConsistentBackup } from './consistencyChecks';
import type { ParsedValues } from './documentParser';
import { readLines } from './readLines';
import { stageFile, stageRows, type StagingArea } from './stagingArea';

/** Stages `values`, and returns the refusal of the first invalid one, or null. */
async function stageValues(
  area: StagingArea,
  services: BackupServices,
  values: ParsedValues,
): Promise<DomainError | null> {
  try {
    for (const [tableName, rows] of values.rowsByTable) await stageRows(area, tableName, rows);
    for (const file of values.files) await stageFile(area, services, file);
    return null;
  } catch (error) {
    if (error instanceof DomainError) return error;
    throw error;
  }
}

/** Reads the backup at `path` once into `area` and validates all of it. The app's data is not touched. */
export async function stageBackup(
  area: StagingArea,
  services: BackupServices,
  path: string,
  onProgress: ProgressListener,
): Promise<BackupHeader> {
  const sizeBytes = await services.fileStore.getSize(path);
  await assertFreeSpace(services.fileStore, sizeBytes);
  const countProgress = createProgressCounter(sizeBytes, onProgress);

  // Imported on demand, so that startup does not evaluate the stream parser.
  const parser = (await import('./documentParser')).createDocumentParser();
  let refusal: DomainError | null = null;
  for await (const lines of readLines(services.fileStore, path)) {
    const values = parser.parseLines(lines);
    refusal ??= await stageValues(area, services, values);
    // With reordered keys the version can come last, and a newer backup must not be reported as damaged.
    if (refusal && parser.isFormatKnown()) throw refusal;
    await countProgress(sumNumbers(lines.map((line) => line.length)));
  }

  const headerMembers = parser.finishParsing();
  assertSupportedFormat(headerMembers);
  if (refusal) throw refusal;
  const header = parseBackupValue(backupHeaderSchema, headerMembers, 'malformedFile');
  await assertConsistentBackup(area, header);
  return header;
}
