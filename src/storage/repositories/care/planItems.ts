import { and, eq, inArray, notExists } from 'drizzle-orm';

import type { Treatment } from '@/models/care/healthRecord';
import {
  isFirstScan,
  isTreatment,
  type PlanItem,
  type PlanItemInput,
  planItemInputSchema,
  type PlanOwner,
  VISIBLE_PLAN_STATES,
} from '@/models/care/planItem';
import { DomainError } from '@/models/DomainError';
import { dateSchema } from '@/models/validation';
import type { Database, Session } from '@/storage/database';
import { deleteRow, getRow, saveRow, updateRow } from '@/storage/rows';
import { mareExams, planItems } from '@/storage/schema';

import { assertRecordDate } from './datedRecords';
import { deleteHealthRecord, writeHealthRecord } from './healthRecords';
import { createPlanCondition, syncPlan } from './syncPlans';

async function updatePlanItem(session: Session, item: PlanItem, changes: Partial<PlanItem>): Promise<void> {
  await updateRow(session, planItems, item.id, changes);
  await syncPlan(session, item);
}

function assertIsNotDone({ id, state }: PlanItem): void {
  if (state === 'done')
    throw new DomainError('care:errors.alreadyDone', `Expected a state other than "done" for plan item ${id}`);
}

function assertIsNotFirstScan(item: PlanItem): void {
  if (isFirstScan(item)) {
    const message = `The state of plan item ${item.id} derives from the outcome of covering ${item.coveringId}`;
    throw new DomainError('care:errors.scanFollowsOutcome', message);
  }
}

export function getPlanItem(database: Database, itemId: string): Promise<PlanItem> {
  return getRow(database, planItems, itemId);
}

/** Lists the visible items of one plan in order of due date. The next check of a mare exam belongs to no plan. */
export function listPlanItems(database: Database, owner: PlanOwner): Promise<PlanItem[]> {
  return database.read(({ orm }) => {
    const owningExams = orm.select().from(mareExams).where(eq(mareExams.nextCheckItemId, planItems.id));
    return orm
      .select()
      .from(planItems)
      .where(and(createPlanCondition(owner), inArray(planItems.state, VISIBLE_PLAN_STATES), notExists(owningExams)))
      .orderBy(planItems.dueDate, planItems.templateKey, planItems.title);
  });
}

/** Creates an item, or updates the one with `itemId`. A new date reopens an item that is not done. Returns its id. */
export function savePlanItem(database: Database, input: PlanItemInput, itemId?: string): Promise<string> {
  return database.write(async (session) => {
    const values = planItemInputSchema.parse(input);
    const storedItem = itemId === undefined ? null : await getPlanItem(session, itemId);
    const { state, isMoved } =
      storedItem?.dueDate === values.dueDate
        ? storedItem
        : ({ state: storedItem?.state === 'done' ? 'done' : 'open', isMoved: true } as const);
    const id = await saveRow(session, planItems, itemId, { ...values, state, isMoved });
    await syncPlan(session, values);
    return id;
  });
}

/** Marks an item done on `treatment.date`. Returns the id of its health record, or null if it is no treatment. */
export function completePlanItem(database: Database, itemId: string, treatment: Treatment): Promise<string | null> {
  return database.write(async (session) => {
    const item = await getPlanItem(session, itemId);
    assertIsNotFirstScan(item);
    assertIsNotDone(item);
    const doneDate = dateSchema.parse(treatment.date);
    await assertRecordDate(session, item.horseId, doneDate);
    const healthRecordId = isTreatment(item)
      ? await writeHealthRecord(session, { ...treatment, horseId: item.horseId })
      : null;
    await updatePlanItem(session, item, { state: 'done', doneDate, healthRecordId });
    return healthRecordId;
  });
}

/** Reopens a done or skipped item, and deletes the health record that completing it wrote. */
export function reopenPlanItem(database: Database, itemId: string): Promise<void> {
  return database.write(async (session) => {
    const item = await getPlanItem(session, itemId);
    if (item.state === 'done') assertIsNotFirstScan(item);
    if (item.healthRecordId === null) await updatePlanItem(session, item, { state: 'open', doneDate: null });
    else await deleteHealthRecord(session, item.healthRecordId);
  });
}

export function skipPlanItem(database: Database, itemId: string): Promise<void> {
  return database.write(async (session) => {
    const item = await getPlanItem(session, itemId);
    assertIsNotDone(item);
    await updatePlanItem(session, item, { state: 'skipped' });
  });
}

/** Removes an item from its plan. Its health record stays. */
export function removePlanItem(database: Database, itemId: string): Promise<void> {
  return database.write(async (session) => {
    const item = await getPlanItem(session, itemId);
    if (item.templateKey === null) await deleteRow(session, planItems, itemId);
    else await updatePlanItem(session, item, { state: 'removed', healthRecordId: null });
  });
}
