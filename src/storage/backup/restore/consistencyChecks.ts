import { hasAncestryCycle, type ParentLinks } from '@/models/backup/ancestryCycle';
import { type BackupHeader, createRefusal } from '@/models/backup/backupFormat';

import { countRowsByTable, listReferencedPaths } from '../tableContents';
import { queryNumber } from '../tableRows';
import type { StagingArea } from './stagingArea';

function assertCount(subject: string, expectedCount: number | undefined, actualCount: number | undefined): void {
  if (expectedCount !== actualCount) {
    throw createRefusal('countMismatch', `Expected ${expectedCount} ${subject}, found ${actualCount}`);
  }
}

async function assertRowCounts({ connection, tables }: StagingArea, header: BackupHeader): Promise<void> {
  const rowCounts = await countRowsByTable(connection);
  assertCount('tables', Object.keys(rowCounts).length, tables.size);
  for (const tableName of Object.keys({ ...rowCounts, ...header.rowCounts })) {
    assertCount(`rows in ${tableName}`, header.rowCounts[tableName], rowCounts[tableName]);
  }
  assertCount('rows in settings', 1, rowCounts.settings);
}

async function assertFileCounts({ connection, files }: StagingArea, header: BackupHeader): Promise<void> {
  const referencedPaths = await listReferencedPaths(connection);
  assertCount('file entries', header.fileCount, files.size);
  assertCount('referenced files', header.fileCount, referencedPaths.length);
  assertCount('referenced files without an entry', 0, referencedPaths.filter((path) => !files.has(path)).length);
}

async function assertReferences({ connection }: StagingArea): Promise<void> {
  const violationCount = await queryNumber(connection, 'SELECT count(*) FROM pragma_foreign_key_check');
  if (violationCount > 0) {
    throw createRefusal('brokenReference', `Expected 0 foreign key violations, found ${violationCount}`);
  }
  const links = await connection.query(
    'SELECT id, sireId, damId FROM horses WHERE coalesce(sireId, damId) IS NOT NULL',
  );
  if (hasAncestryCycle(links as ParentLinks[])) {
    throw createRefusal('ancestryCycle', 'Expected acyclic sireId and damId links, found a cycle');
  }
}

/** Runs the checks that need the whole backup. */
export async function assertConsistentBackup(area: StagingArea, header: BackupHeader): Promise<void> {
  await assertRowCounts(area, header);
  await assertFileCounts(area, header);
  await assertReferences(area);
}
