import { eq } from 'drizzle-orm';

import type { DueItem, DueItemKey } from '@/models/care/dueItem';
import type { Treatment } from '@/models/care/healthRecord';
import type { DateRange, IsoDate } from '@/models/dates';
import { DomainError } from '@/models/DomainError';
import type { Database, Session } from '@/storage/database';
import { queryJsonRows } from '@/storage/rows';
import { healthRecords } from '@/storage/schema';

import { getHealthRecord, saveHealthRecord, syncDueStates } from './healthRecords';
import { completePlanItem, getPlanItem, reopenPlanItem, savePlanItem, skipPlanItem } from './planItems';

const MIN_DATE = '0000-01-01';
const MAX_DATE = '9999-12-31';

type DueItemRow = [
  source: DueItem['source'],
  id: string,
  horseId: string,
  horseName: string,
  dueDate: string,
  kind: DueItem['kind'],
  title: string | null,
  templateKey: DueItem['templateKey'],
  coveringId: string | null,
];

// Both partial indexes hold open rows only. INDEXED BY makes the query fail rather than scan the history.
const DUE_ITEMS_SQL = `
  SELECT json_array(source, due.id, horseId, horses.name, dueDate, kind, title, templateKey, coveringId)
  FROM (
    SELECT 'healthRecord' AS source, id, horseId, nextDue AS dueDate, kind,
      CASE WHEN kind NOT IN ('deworming', 'farrier') THEN product END AS title, NULL AS templateKey, NULL AS coveringId
    FROM healthRecords INDEXED BY healthRecords_open
    WHERE dueState = 'open' AND nextDue BETWEEN ?1 AND ?2 AND (?3 IS NULL OR horseId = ?3)
    UNION ALL
    SELECT 'planItem', id, horseId, dueDate, kind, title, templateKey, coveringId
    FROM planItems INDEXED BY planItems_open
    WHERE state = 'open' AND dueDate BETWEEN ?1 AND ?2 AND (?3 IS NULL OR horseId = ?3)
  ) AS due
  CROSS JOIN horses ON horses.id = due.horseId
  WHERE horses.archiveDate IS NULL AND NOT horses.isPedigreeOnly
  ORDER BY dueDate, horses.name, kind`;

/** Lists the open next-due dates and plan items of the stable's current horses, earliest first. */
export function listDueItems(
  database: Database,
  { horseId, startDate = MIN_DATE, endDate = MAX_DATE }: { horseId?: string } & Partial<DateRange> = {},
): Promise<DueItem[]> {
  return database.read(async (session) => {
    const rows = await queryJsonRows<DueItemRow>(session, DUE_ITEMS_SQL, [startDate, endDate, horseId ?? null]);
    return rows.map((row) => ({
      source: row[0],
      id: row[1],
      horseId: row[2],
      horseName: row[3],
      dueDate: row[4],
      kind: row[5],
      title: row[6],
      templateKey: row[7],
      coveringId: row[8],
    }));
  });
}

async function setDueState(session: Session, recordId: string, dueState: 'open' | 'dismissed'): Promise<void> {
  const record = await getHealthRecord(session, recordId);
  if (record.nextDue === null) return;
  await session.orm.update(healthRecords).set({ dueState }).where(eq(healthRecords.id, recordId));
  await syncDueStates(session, record);
}

async function moveNextDue(session: Session, recordId: string, nextDue: IsoDate): Promise<void> {
  const record = await getHealthRecord(session, recordId);
  if (nextDue <= record.date) {
    throw new DomainError(
      'care:errors.nextDueNotAfterDate',
      `Expected nextDue after ${record.date}, received ${nextDue}`,
    );
  }
  await saveHealthRecord(session, { ...record, nextDue }, recordId);
}

/** Marks the item done by `treatment`. Returns the id of the new health record, or null if the item needs none. */
export function completeDueItem(
  database: Database,
  { source, id }: DueItemKey,
  treatment: Treatment,
): Promise<string | null> {
  return database.write(async (session) => {
    if (source === 'planItem') return completePlanItem(session, id, treatment);
    const previousRecord = await getHealthRecord(session, id);
    const recordId = await saveHealthRecord(session, { ...treatment, horseId: previousRecord.horseId });
    await session.orm.update(healthRecords).set({ previousRecordId: id }).where(eq(healthRecords.id, recordId));
    await syncDueStates(session, previousRecord);
    return recordId;
  });
}

export function moveDueItem(database: Database, { source, id }: DueItemKey, dueDate: IsoDate): Promise<void> {
  return database.write(async (session) => {
    if (source === 'planItem') await savePlanItem(session, { ...(await getPlanItem(session, id)), dueDate }, id);
    else await moveNextDue(session, id, dueDate);
  });
}

export function skipDueItem(database: Database, { source, id }: DueItemKey): Promise<void> {
  return database.write((session) =>
    source === 'planItem' ? skipPlanItem(session, id) : setDueState(session, id, 'dismissed'),
  );
}

/** Undoes `skipDueItem`. For a plan item it also undoes `completeDueItem`. */
export function reopenDueItem(database: Database, { source, id }: DueItemKey): Promise<void> {
  return database.write((session) =>
    source === 'planItem' ? reopenPlanItem(session, id) : setDueState(session, id, 'open'),
  );
}
