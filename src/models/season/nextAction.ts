import { calculateFoalingDates, getGestationStartDate } from '../breeding/gestation';
import { getHeatStatus } from '../breeding/mareState';
import type { DueTask } from '../care/dueItem';
import { isFirstScan } from '../care/planItem';
import { calculateTemplateDate } from '../care/planTemplates';
import type { IsoDate } from '../dates';
import type { CoveredHeat } from './coveredHeat';
import { findLastClosedDate, type SeasonEntry } from './seasonSummary';

/** `date` is the day from which the action is due. */
export type NextAction =
  | { kind: 'unknownHeat'; date: null }
  | { kind: 'heat' | 'foalHeat' | 'covering' | 'check' | 'scan' | 'window'; date: IsoDate }
  | { kind: 'foaling' | 'lateFoaling'; date: IsoDate; coveringId: string }
  | { kind: 'planItem'; date: IsoDate; item: DueTask };

function getCycleAction({ mare, coveredHeats }: SeasonEntry, today: IsoDate): NextAction {
  const mareState = {
    mareId: mare.id,
    activeCovering: null,
    lastHeatDate: mare.heatDates.at(-1) ?? null,
    lastFoalingDate: findLastClosedDate(coveredHeats, 'foaled'),
    lastPregnancyLossDate: findLastClosedDate(coveredHeats, 'pregnancyLoss'),
  };
  const heatStatus = getHeatStatus(mareState, today);
  if (heatStatus === null) return { kind: 'unknownHeat', date: null };
  if (heatStatus.kind === 'inHeat') return { kind: 'covering', date: today };
  return { kind: heatStatus.isFoalHeat ? 'foalHeat' : 'heat', date: heatStatus.date };
}

function getGestationAction(entry: SeasonEntry, heat: CoveredHeat, today: IsoDate): NextAction {
  const item = entry.nextPlanItem;
  const startDate = getGestationStartDate(heat);
  const { windowStartDate, windowEndDate } = calculateFoalingDates(startDate);
  const hasReturnedToHeat = heat.status === 'unknown' && entry.mare.heatDates.some((date) => date > heat.date);
  if (hasReturnedToHeat) {
    const cycleAction = getCycleAction(entry, today);
    if (cycleAction.kind === 'covering') return cycleAction;
  } else if (today > windowEndDate) {
    return { kind: 'lateFoaling', date: windowEndDate, coveringId: heat.id };
  } else if (today >= windowStartDate) {
    return { kind: 'foaling', date: windowStartDate, coveringId: heat.id };
  }

  if (heat.status === 'unknown') {
    const date = item && isFirstScan(item) ? item.dueDate : calculateTemplateDate('scanDay14', startDate, []);
    return { kind: 'scan', date };
  }
  return item ? { kind: 'planItem', date: item.dueDate, item } : { kind: 'window', date: windowStartDate };
}

/** Returns the earliest step for an entry of the current year. A foaling that is due precedes everything else. */
export function getNextAction(entry: SeasonEntry, today: IsoDate): NextAction | null {
  const { mare, status } = entry;
  if (mare.archiveReason !== null) return null;

  const isCarrying = status.group === 'covered' || status.group === 'inFoal';
  const action = isCarrying ? getGestationAction(entry, status.heat, today) : getCycleAction(entry, today);
  if (mare.nextCheckDate === null || action.kind === 'foaling' || action.kind === 'lateFoaling') return action;
  return action.date === null || mare.nextCheckDate <= action.date
    ? { kind: 'check', date: mare.nextCheckDate }
    : action;
}

export type Urgency = 'upcoming' | 'due' | 'overdue';

/** A heat or a foaling window lasts several days, so it is still due after its first day. */
export function getUrgency({ kind, date }: NextAction, today: IsoDate): Urgency {
  if (date === null || date > today) return 'upcoming';
  const isPeriod = kind === 'heat' || kind === 'foalHeat' || kind === 'foaling';
  return isPeriod || date === today ? 'due' : 'overdue';
}
