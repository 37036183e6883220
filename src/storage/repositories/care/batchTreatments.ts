import { eq, inArray } from 'drizzle-orm';

import type { Treatment } from '@/models/care/healthRecord';
import type { Database } from '@/storage/database';
import { healthRecords } from '@/storage/schema';

import { deleteHealthRecord, saveHealthRecord } from './healthRecords';

/** Writes one health record per horse, all or none. Returns the id of the batch. */
export function saveBatchTreatment(
  database: Database,
  horseIds: readonly string[],
  treatment: Treatment,
): Promise<string> {
  return database.write(async (session) => {
    const recordIds: string[] = [];
    for (const horseId of new Set(horseIds)) recordIds.push(await saveHealthRecord(session, { ...treatment, horseId }));
    const batchId = session.createId();
    await session.orm.update(healthRecords).set({ batchId }).where(inArray(healthRecords.id, recordIds));
    return batchId;
  });
}

export function listBatchRecordIds(database: Database, batchId: string): Promise<string[]> {
  return database.read(async ({ orm }) => {
    const rows = await orm
      .select({ id: healthRecords.id })
      .from(healthRecords)
      .where(eq(healthRecords.batchId, batchId));
    return rows.map(({ id }) => id);
  });
}

export function deleteBatchTreatment(database: Database, batchId: string): Promise<void> {
  return database.write(async (session) => {
    for (const recordId of await listBatchRecordIds(session, batchId)) await deleteHealthRecord(session, recordId);
  });
}
