import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';

import { getFullBirthDate } from '@/models/care/foalOverview';
import type { PlanItem, PlanOwner } from '@/models/care/planItem';
import { addTemplateItems, reschedulePlan } from '@/models/care/planSchedule';
import { FOAL_TEMPLATE_KEYS } from '@/models/care/planTemplates';
import { schedulePregnancyPlans } from '@/models/care/pregnancyPlan';
import { DomainError } from '@/models/DomainError';
import type { Database, Session } from '@/storage/database';
import { listMareCoverings } from '@/storage/repositories/breeding/mareCoverings';
import { deleteRow, getRow, saveRow } from '@/storage/rows';
import { horses, planItems } from '@/storage/schema';

export function createPlanCondition({ horseId, coveringId }: PlanOwner): SQL | undefined {
  return and(
    eq(planItems.horseId, horseId),
    coveringId === null ? isNull(planItems.coveringId) : eq(planItems.coveringId, coveringId),
  );
}

/** Replaces the items that match `condition` with the result of `schedule`, writing only the differences. */
async function updatePlanItems(
  session: Session,
  condition: SQL | undefined,
  schedule: (items: PlanItem[]) => PlanItem[],
): Promise<void> {
  const storedItems = await session.orm.select().from(planItems).where(condition);
  const scheduledItems = new Map(schedule(storedItems).map((item) => [item.id, item]));
  for (const storedItem of storedItems) {
    const item = scheduledItems.get(storedItem.id);
    if (!item) await deleteRow(session, planItems, storedItem.id);
    else if (item !== storedItem) await saveRow(session, planItems, item.id, item);
    scheduledItems.delete(storedItem.id);
  }
  if (scheduledItems.size > 0) await session.orm.insert(planItems).values([...scheduledItems.values()]);
}

export async function syncPregnancyPlans(session: Session, mareId: string): Promise<void> {
  const mareCoverings = await listMareCoverings(session, mareId);
  await updatePlanItems(session, and(eq(planItems.horseId, mareId), isNotNull(planItems.coveringId)), (items) =>
    schedulePregnancyPlans(mareCoverings, items, { today: session.getToday(), createId: session.createId }),
  );
}

/** Moves the items of an existing foal plan with the birth date and with late doses. It never starts a plan. */
export async function syncFoalPlan(session: Session, horseId: string): Promise<void> {
  const birthDate = getFullBirthDate(await getRow(session, horses, horseId));
  if (birthDate === null) return;
  await updatePlanItems(session, createPlanCondition({ horseId, coveringId: null }), (items) =>
    reschedulePlan(items, birthDate, session.getToday()),
  );
}

/** Every change to a plan item ends with this call. */
export function syncPlan(session: Session, { horseId, coveringId }: PlanOwner): Promise<void> {
  return coveringId === null ? syncFoalPlan(session, horseId) : syncPregnancyPlans(session, horseId);
}

/** Adds the default items that the foal's plan lacks, removed ones included. */
export function startFoalPlan(database: Database, horseId: string): Promise<void> {
  return database.write(async (session) => {
    const startDate = getFullBirthDate(await getRow(session, horses, horseId));
    if (startDate === null) {
      throw new DomainError(
        'care:errors.birthDateMissing',
        `Expected a full birthDate for horse ${horseId}, found none`,
      );
    }
    const plan = { horseId, coveringId: null, startDate };
    const context = { today: session.getToday(), createId: session.createId };
    await updatePlanItems(session, createPlanCondition(plan), (items) => {
      const keptItems = items.filter(({ state }) => state !== 'removed');
      return addTemplateItems(keptItems, FOAL_TEMPLATE_KEYS, plan, context);
    });
  });
}
