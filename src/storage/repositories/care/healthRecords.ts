import { eq, type SQL } from 'drizzle-orm';

import {
  type HealthKind,
  type HealthRecord,
  type HealthRecordInput,
  healthRecordInputSchema,
} from '@/models/care/healthRecord';
import { findClosedRecordIds } from '@/models/care/nextDue';
import { matchesPlanItem, type PlanItem } from '@/models/care/planItem';
import type { Database, Session } from '@/storage/database';
import { deleteRow, getRow, queryJsonRows, queryRows } from '@/storage/rows';
import { healthRecords, planItems } from '@/storage/schema';

import { listDatedRecords, saveDatedRecord } from './datedRecords';
import { syncPlan } from './syncPlans';

type DueRow = [
  id: string,
  date: string,
  product: string | null,
  previousRecordId: string | null,
  dueState: HealthRecord['dueState'],
];

/** Recomputes which next-due dates of `kind` are open. Every change to a health record ends with this call. */
export async function syncDueStates(
  session: Session,
  { horseId, kind }: Pick<HealthRecord, 'horseId' | 'kind'>,
): Promise<void> {
  const rows = await queryJsonRows<DueRow>(
    session,
    `SELECT json_array(id, date, product, previousRecordId, dueState)
     FROM healthRecords WHERE horseId = ? AND kind = ?`,
    [horseId, kind],
  );
  const records = rows.map(([id, date, product, previousRecordId, dueState]) => ({
    id,
    date,
    kind,
    product,
    previousRecordId,
    dueState,
  }));
  const closedIds = findClosedRecordIds(records);
  for (const { id, dueState } of records) {
    const expectedState = closedIds.has(id) ? 'closed' : 'open';
    if (dueState === null || dueState === 'dismissed' || dueState === expectedState) continue;
    await session.connection.query('UPDATE healthRecords SET dueState = ? WHERE id = ?', [expectedState, id]);
  }
}

async function updatePlanItemWhere(session: Session, condition: SQL, changes: Partial<PlanItem>): Promise<void> {
  const [item] = await session.orm.update(planItems).set(changes).where(condition).returning();
  if (item) await syncPlan(session, item);
}

export function getHealthRecord(database: Database, recordId: string): Promise<HealthRecord> {
  return getRow(database, healthRecords, recordId);
}

/** Lists the horse's health records, newest first. */
export function listHealthRecords(database: Database, horseId: string): Promise<HealthRecord[]> {
  return listDatedRecords(database, healthRecords, horseId);
}

export function getLastUsedHealthKind(database: Database): Promise<HealthKind> {
  return database.read(async (session) => {
    const [row] = await queryRows<[HealthKind]>(session, 'SELECT kind FROM healthRecords ORDER BY rowid DESC LIMIT 1');
    return row?.[0] ?? 'vaccination';
  });
}

/** Lists the products of the whole stable's records of `kind`, last used first. */
export function listUsedProducts(database: Database, kind: HealthKind): Promise<string[]> {
  return database.read(async (session) => {
    const rows = await queryRows<[product: string]>(
      session,
      'SELECT product FROM healthRecords WHERE kind = ? AND product IS NOT NULL GROUP BY product ORDER BY max(date) DESC',
      [kind],
    );
    return rows.map(([product]) => product);
  });
}

/** Like `saveHealthRecord`, but completes no plan item. */
export async function writeHealthRecord(
  session: Session,
  input: HealthRecordInput,
  recordId?: string,
): Promise<string> {
  const values = healthRecordInputSchema.parse(input);
  const storedRecord = recordId === undefined ? null : await getHealthRecord(session, recordId);
  const initialState = values.nextDue === null ? null : 'open';
  const dueState = storedRecord?.nextDue === values.nextDue ? storedRecord.dueState : initialState;
  const id = await saveDatedRecord(session, healthRecords, recordId, { ...values, dueState });

  await syncDueStates(session, values);
  if (storedRecord && storedRecord.kind !== values.kind) await syncDueStates(session, storedRecord);
  if (storedRecord) await updatePlanItemWhere(session, eq(planItems.healthRecordId, id), { doneDate: values.date });
  return id;
}

async function completeMatchingPlanItem(session: Session, recordId: string, record: HealthRecordInput): Promise<void> {
  const rows = await queryRows<[id: string, kind: HealthKind, dueDate: string]>(
    session,
    "SELECT id, kind, dueDate FROM planItems INDEXED BY planItems_horse WHERE horseId = ? AND state = 'open' ORDER BY dueDate",
    [record.horseId],
  );
  const [itemId] = rows.find(([, kind, dueDate]) => matchesPlanItem(record, { kind, dueDate })) ?? [];
  if (itemId === undefined) return;
  await updatePlanItemWhere(session, eq(planItems.id, itemId), {
    state: 'done',
    doneDate: record.date,
    healthRecordId: recordId,
  });
}

/** Creates a health record, which may complete a plan item, or updates the one with `recordId`. Returns its id. */
export function saveHealthRecord(database: Database, input: HealthRecordInput, recordId?: string): Promise<string> {
  return database.write(async (session) => {
    const id = await writeHealthRecord(session, input, recordId);
    if (recordId === undefined) await completeMatchingPlanItem(session, id, input);
    return id;
  });
}

/** Deletes a health record, and reopens the next-due date or plan item that it closed. */
export function deleteHealthRecord(database: Database, recordId: string): Promise<void> {
  return database.write(async (session) => {
    const record = await getHealthRecord(session, recordId);
    await updatePlanItemWhere(session, eq(planItems.healthRecordId, recordId), {
      state: 'open',
      doneDate: null,
      healthRecordId: null,
    });
    await deleteRow(session, healthRecords, recordId);
    await syncDueStates(session, record);
  });
}
