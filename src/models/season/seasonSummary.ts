import { FOALING_WINDOW_END_DAY, getGestationStartDate } from '../breeding/gestation';
import type { DueTask } from '../care/dueItem';
import { addCalendarDays, addCalendarMonths, compareDates, type DateRange, getYear, type IsoDate } from '../dates';
import type { Horse } from '../horses/horse';
import { type CoveredHeat, hasConceived, type SeasonCovering } from './coveredHeat';
import type { SeasonStatistics } from './statistics';

export const SEASON_GROUPS = ['open', 'covered', 'inFoal', 'foaled'] as const;
export type SeasonGroup = (typeof SEASON_GROUPS)[number];

/** A mare without breeding records joins the board in the year in which she reaches this age. */
export const MIN_BROODMARE_AGE_YEARS = 3;
const MIN_HISTORY_MONTHS = 3;
const MIN_DATE = '0001-01-01';

/** `heat` is the covered heat that puts the mare in `group`; for an open mare, her last one of the year if it failed. */
export type SeasonStatus =
  { group: 'open'; heat: CoveredHeat | null } | { group: Exclude<SeasonGroup, 'open'>; heat: CoveredHeat };

export interface Broodmare extends Pick<Horse, 'id' | 'name' | 'colour' | 'thumbnailPath' | 'archiveReason'> {
  /** The first days of her heats on the axis, oldest first. */
  heatDates: IsoDate[];
  lastExamDate: IsoDate | null;
  /** The due date of her open next check. */
  nextCheckDate: IsoDate | null;
}

export interface SeasonEntry {
  mare: Broodmare;
  status: SeasonStatus;
  coverings: SeasonCovering[];
  coveredHeats: CoveredHeat[];
  /** The earliest open item of her pregnancy plan. */
  nextPlanItem: DueTask | null;
}

export interface SeasonSummary {
  year: number;
  /** Every year from the current one back to the first breeding record. */
  years: number[];
  axis: DateRange;
  /** In alphabetical order. */
  entries: SeasonEntry[];
  groups: Record<SeasonGroup, SeasonEntry[]>;
  /** Until the current year has a covering, these are the statistics of the year before, whose foals are now due. */
  statistics: SeasonStatistics;
}

/** Returns the calendar year, extended back to keep three whole months of history on the board early in the year. */
export function getSeasonAxis(year: number, today: IsoDate): DateRange {
  const historyStartDate = addCalendarMonths(`${today.slice(0, 7)}-01`, -MIN_HISTORY_MONTHS);
  return { startDate: getYear(historyStartDate) < year ? historyStartDate : `${year}-01-01`, endDate: `${year}-12-31` };
}

/** A covering that was never closed stays on the current board. In past years it ends with its foaling window. */
export function getEarliestOngoingDate(year: number, today: IsoDate): IsoDate {
  return year === getYear(today) ? MIN_DATE : addCalendarDays(`${year}-01-01`, -FOALING_WINDOW_END_DAY);
}

/** Returns the status at the end of `year`, which for the current year is today's. `heats` are in date order. */
export function getSeasonStatus(heats: readonly CoveredHeat[], year: number): SeasonStatus {
  const endDate = `${year}-12-31`;
  const startedHeats = heats.filter(({ date }) => date <= endDate);
  const pregnancy = startedHeats.findLast(
    (heat) => hasConceived(heat) && (heat.closedDate === null || heat.closedDate > endDate),
  );
  if (pregnancy) return { group: 'inFoal', heat: pregnancy };

  // A covering without a result cannot be current if she has foaled since.
  const lastFoalingDate = findLastClosedDate(startedHeats, 'foaled') ?? '';
  const heat = startedHeats.findLast(({ status, date }) => status !== 'unknown' || date >= lastFoalingDate);
  if (heat?.status === 'unknown') return { group: 'covered', heat };
  if (!heat || getYear(heat.closedDate ?? heat.date) < year) return { group: 'open', heat: null };
  return { group: heat.status === 'foaled' ? 'foaled' : 'open', heat };
}

export function findLastClosedDate(heats: readonly CoveredHeat[], status: CoveredHeat['status']): IsoDate | null {
  return heats.findLast((heat) => heat.status === status)?.closedDate ?? null;
}

function getSortDate({ group, heat }: SeasonStatus): IsoDate {
  if (group === 'open') return '';
  return group === 'foaled' ? (heat.closedDate ?? '') : getGestationStartDate(heat);
}

/** Sorts covered and pregnant mares by due date and foaled ones by foaling date. Open mares keep their order. */
export function groupSeasonEntries(entries: readonly SeasonEntry[]): SeasonSummary['groups'] {
  const groups: SeasonSummary['groups'] = { open: [], covered: [], inFoal: [], foaled: [] };
  const sortedEntries = entries
    .map((entry) => ({ entry, sortDate: getSortDate(entry.status) }))
    .sort((first, second) => compareDates(first.sortDate, second.sortDate));
  for (const { entry } of sortedEntries) groups[entry.status.group].push(entry);
  return groups;
}
