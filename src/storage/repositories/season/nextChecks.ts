import { eq, sql } from 'drizzle-orm';

import { createEmptyTreatment } from '@/models/care/healthRecord';
import type { PlanItem } from '@/models/care/planItem';
import type { IsoDate } from '@/models/dates';
import type { Session } from '@/storage/database';
import {
  completePlanItem,
  getPlanItem,
  removePlanItem,
  reopenPlanItem,
  savePlanItem,
} from '@/storage/repositories/care/planItems';
import { mareExams, planItems } from '@/storage/schema';

interface NextCheck {
  item: PlanItem;
  followingExamDate: IsoDate | null;
}

async function listNextChecks({ orm }: Session, mareId: string): Promise<NextCheck[]> {
  const rows = await orm
    .select({ date: mareExams.date, item: planItems })
    .from(mareExams)
    .leftJoin(planItems, eq(planItems.id, mareExams.nextCheckItemId))
    .where(eq(mareExams.mareId, mareId))
    .orderBy(mareExams.date, sql`mareExams.rowid`);
  return rows.flatMap(({ item }, index) => (item ? [{ item, followingExamDate: rows[index + 1]?.date ?? null }] : []));
}

/** Reopening deletes an item's health record, so an item that has one stays done. */
async function reopenCheck(session: Session, item: PlanItem): Promise<void> {
  if (item.state === 'done' && item.healthRecordId === null) await reopenPlanItem(session, item.id);
}

/** Creates, moves or, when `dueDate` is null, removes the plan item of a next check. Returns its id. */
export async function writeNextCheck(
  session: Session,
  itemId: string | null,
  { horseId, dueDate, title }: { horseId: string; dueDate: IsoDate | null; title: string },
): Promise<string | null> {
  if (dueDate === null) {
    if (itemId !== null) await removePlanItem(session, itemId);
    return null;
  }
  if (itemId === null) {
    // The kind `other` completes without a health record: the following exam is the record.
    return savePlanItem(session, { horseId, coveringId: null, kind: 'other', templateKey: null, title, dueDate });
  }
  const item = await getPlanItem(session, itemId);
  if (item.dueDate !== dueDate) await reopenCheck(session, item);
  return savePlanItem(session, { ...item, dueDate }, itemId);
}

/** Runs `changeExams`, then completes each check that an exam follows and reopens each whose following exam is gone. */
export async function runWithNextCheckSync<Result>(
  session: Session,
  mareId: string,
  changeExams: () => Promise<Result>,
): Promise<Result> {
  const previousChecks = await listNextChecks(session, mareId);
  const previousDates = new Map(previousChecks.map(({ item, followingExamDate }) => [item.id, followingExamDate]));
  const result = await changeExams();

  for (const { item, followingExamDate } of await listNextChecks(session, mareId)) {
    const wasCompletedByExam = item.doneDate === previousDates.get(item.id);
    if (wasCompletedByExam && item.doneDate !== followingExamDate) await reopenCheck(session, item);
  }
  for (const { item, followingExamDate } of await listNextChecks(session, mareId)) {
    if (item.state !== 'open' || followingExamDate === null) continue;
    await completePlanItem(session, item.id, {
      ...createEmptyTreatment(item.kind, followingExamDate),
      product: item.title,
    });
  }
  return result;
}
