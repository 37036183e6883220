import { type BackupHeader, createRefusal } from '@/models/backup/backupFormat';
import { findCycleCandidates } from '@/models/pedigree/ancestrySearch';

import { countRowsByTable, listReferencedPaths } from '../tableContents';
import { queryNumber } from '../tableRows';
import type { StagingArea } from './stagingArea';

type ParentRow = [id: string, sireId: string | null, damId: string | null];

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
}

async function assertAcyclicAncestry({ connection }: StagingArea): Promise<void> {
  const rows = (await connection.query(
    'SELECT id, sireId, damId FROM horses WHERE coalesce(sireId, damId) IS NOT NULL',
  )) as ParentRow[];
  const parentsById = new Map(rows.map(([id, sireId, damId]) => [id, { sireId, damId }]));
  if (findCycleCandidates(parentsById).size > 0) {
    throw createRefusal('ancestryCycle', 'Expected acyclic sireId and damId links, found a cycle');
  }
}

/** Runs the checks that need the whole backup. */
export async function assertConsistentBackup(area: StagingArea, header: BackupHeader): Promise<void> {
  await assertRowCounts(area, header);
  await assertFileCounts(area, header);
  await assertReferences(area);
  await assertAcyclicAncestry(area);
}
