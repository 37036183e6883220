import { countDaysBetween, type IsoDate } from '../dates';
import type { PlanItem, PlanOwner } from './planItem';
import { calculateTemplateDate, PLAN_TEMPLATES, type PlanTemplateKey } from './planTemplates';

/** An item that is scheduled further in the past than this is history, not an overdue task. */
const MAX_BACKDATED_DAYS = 7;

export interface PlanContext {
  today: IsoDate;
  createId: () => string;
}

export function getInitialPlanState(dueDate: IsoDate, today: IsoDate): 'open' | 'elapsed' {
  return countDaysBetween(dueDate, today) > MAX_BACKDATED_DAYS ? 'elapsed' : 'open';
}

/** Returns one plan's `items` with a new item for each of `templateKeys` that has none. */
export function addTemplateItems(
  items: readonly PlanItem[],
  templateKeys: readonly PlanTemplateKey[],
  { startDate, ...owner }: PlanOwner & { startDate: IsoDate },
  { today, createId }: PlanContext,
): PlanItem[] {
  const missingKeys = templateKeys.filter((key) => !items.some((item) => item.templateKey === key));
  const newItems = missingKeys.map((templateKey): PlanItem => {
    const dueDate = calculateTemplateDate(templateKey, startDate, items);
    return {
      ...owner,
      id: createId(),
      kind: PLAN_TEMPLATES[templateKey].kind,
      templateKey,
      title: null,
      dueDate,
      state: getInitialPlanState(dueDate, today),
      isMoved: false,
      doneDate: null,
      healthRecordId: null,
    };
  });
  return [...items, ...newItems];
}

/** Recomputes the dates of one plan's template items, except those that are done or were moved by the user. */
export function reschedulePlan(items: readonly PlanItem[], startDate: IsoDate, today: IsoDate): PlanItem[] {
  return items.map((item) => {
    if (item.templateKey === null || item.isMoved || item.state === 'done') return item;
    const dueDate = calculateTemplateDate(item.templateKey, startDate, items);
    if (dueDate === item.dueDate) return item;

    // An item that is already overdue stays open: correcting a date must not end its reminder.
    const isUpcoming = item.state === 'open' && item.dueDate >= today;
    const state = isUpcoming || item.state === 'elapsed' ? getInitialPlanState(dueDate, today) : item.state;
    return { ...item, dueDate, state };
  });
}

/** Returns `items` as they read for an archived horse, which has no reminders and so nothing overdue. */
export function markOverdueAsElapsed(items: readonly PlanItem[], today: IsoDate): PlanItem[] {
  return items.map((item) => (item.state === 'open' && item.dueDate < today ? { ...item, state: 'elapsed' } : item));
}
