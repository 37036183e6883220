import { createEmptyTreatment, type Treatment } from '@/models/care/healthRecord';
import type { PlanOwner } from '@/models/care/planItem';
import type { PlanTemplateKey } from '@/models/care/planTemplates';
import type { Database } from '@/storage/database';
import { listDueItems } from '@/storage/repositories/care/dueItems';
import { getHealthRecord, saveHealthRecord } from '@/storage/repositories/care/healthRecords';
import { listPlanItems } from '@/storage/repositories/care/planItems';
import { requireRow } from '@/storage/rows';

/** By default a deworming on 23 January 2026. */
export function createTreatment(overrides: Partial<Treatment> = {}): Treatment {
  return { ...createEmptyTreatment('deworming', '2026-01-23'), ...overrides };
}

export async function insertHealthRecord(database: Database, horseId: string, overrides?: Partial<Treatment>) {
  return getHealthRecord(database, await saveHealthRecord(database, { ...createTreatment(overrides), horseId }));
}

export async function getTemplateItem(database: Database, owner: PlanOwner, templateKey: PlanTemplateKey) {
  const items = await listPlanItems(database, owner);
  return requireRow(
    items.filter((item) => item.templateKey === templateKey),
    templateKey,
  );
}

export async function listDueDates(database: Database, horseId?: string) {
  return (await listDueItems(database, { horseId })).map(({ dueDate }) => dueDate);
}
