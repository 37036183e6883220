import type { Covering } from '../breeding/covering';
import { groupByHeat, hasOwnOutcome } from '../breeding/coveringOutcomes';
import { getGestationStartDate } from '../breeding/gestation';
import type { IsoDate } from '../dates';
import { isFirstScan, type PlanItem } from './planItem';
import { addTemplateItems, getInitialPlanState, type PlanContext, reschedulePlan } from './planSchedule';
import { type PlanTemplateKey, PREGNANCY_TEMPLATE_KEYS } from './planTemplates';

/** Returns the confirmed covering, and the latest unconfirmed one since the last foaling. */
function listPlannedCoverings(sortedCoverings: readonly Covering[]): Covering[] {
  const confirmed = sortedCoverings.filter(({ pregnancyState }) => pregnancyState === 'confirmed');
  const unconfirmed = sortedCoverings.filter(({ pregnancyState }) => pregnancyState === 'unknown').at(-1);
  if (!unconfirmed) return confirmed;
  const hasFoaledSince = sortedCoverings.some(
    ({ pregnancyState, closedDate }) => pregnancyState === 'foaled' && (closedDate ?? '') > unconfirmed.date,
  );
  return hasFoaledSince ? confirmed : [...confirmed, unconfirmed];
}

/** A late confirmation stands for the follow-up scans that were due by then. */
function applyLateConfirmation(item: PlanItem, { confirmedDate }: Covering): PlanItem {
  const isScheduledScan = item.state === 'open' && item.kind === 'vet' && !item.isMoved;
  return isScheduledScan && item.dueDate <= (confirmedDate ?? '') ? { ...item, state: 'elapsed' } : item;
}

/** The covering's result completes the first scan, and undoing the result reopens it. */
function applyScanResult(item: PlanItem, covering: Covering, today: IsoDate): PlanItem {
  if (!isFirstScan(item) || item.state === 'removed') return item;
  const doneDate = covering.confirmedDate ?? (covering.closeReason === 'notPregnant' ? covering.closedDate : null);
  if (doneDate === item.doneDate) return item;
  return { ...item, doneDate, state: doneDate === null ? getInitialPlanState(item.dueDate, today) : 'done' };
}

/** An elapsed item is dropped, because it holds nothing that the user entered. */
function suspendItem(item: PlanItem): PlanItem[] {
  if (item.state === 'elapsed') return [];
  return [item.state === 'open' ? { ...item, state: 'suspended' } : item];
}

function resumeItem(item: PlanItem): PlanItem {
  return item.state === 'suspended' ? { ...item, state: 'open' } : item;
}

/** Two coverings of one heat can each have had a plan. Merging them keeps one item per template, a done one first. */
function removeDuplicateTemplates(items: readonly PlanItem[]): PlanItem[] {
  const itemsByKey = new Map<string, PlanItem>();
  for (const item of items) {
    const key = item.templateKey ?? item.id;
    if (itemsByKey.get(key)?.state !== 'done') itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

function scheduleCovering(covering: Covering, items: readonly PlanItem[], context: PlanContext): PlanItem[] {
  const startDate = getGestationStartDate(covering);
  const plan = { horseId: covering.mareId, coveringId: covering.id, startDate };
  const templateKeys: readonly PlanTemplateKey[] =
    covering.pregnancyState === 'confirmed' ? PREGNANCY_TEMPLATE_KEYS : ['scanDay14'];
  const currentItems = addTemplateItems(removeDuplicateTemplates(items), templateKeys, plan, context)
    .map((item) => (item.coveringId === covering.id ? item : { ...item, coveringId: covering.id }))
    .flatMap((item) =>
      item.templateKey === null || templateKeys.includes(item.templateKey) ? resumeItem(item) : suspendItem(item),
    )
    .map((item) => applyScanResult(item, covering, context.today));
  return reschedulePlan(currentItems, startDate, context.today).map((item) => applyLateConfirmation(item, covering));
}

/**
 * Returns the items that one mare's pregnancy plans must have, given all her `coverings` and stored `items`.
 * The coverings of one heat share a plan, which follows the confirmed or latest one. Unchanged items keep their identity.
 */
export function schedulePregnancyPlans(
  coverings: readonly Covering[],
  items: readonly PlanItem[],
  context: PlanContext,
): PlanItem[] {
  const heats = groupByHeat(coverings);
  const plannedCoverings = listPlannedCoverings(heats.flat());
  const listItems = (covering: Covering): PlanItem[] => items.filter((item) => item.coveringId === covering.id);

  return heats.flatMap((heat) => {
    const planned = heat.find((covering) => plannedCoverings.includes(covering));
    const sharingCoverings = planned ? heat.filter((covering) => covering === planned || !hasOwnOutcome(covering)) : [];
    const closedItems = heat
      .filter((covering) => !sharingCoverings.includes(covering))
      .flatMap((covering) => listItems(covering).map((item) => applyScanResult(item, covering, context.today)))
      .flatMap(suspendItem);
    return planned
      ? [...closedItems, ...scheduleCovering(planned, sharingCoverings.flatMap(listItems), context)]
      : closedItems;
  });
}
