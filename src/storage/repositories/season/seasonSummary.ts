import { groupItems } from '@/models/collections';
import { addCalendarDays, type DateRange, getYear } from '@/models/dates';
import { type CoveredHeat, listCoveredHeats, type SeasonCovering } from '@/models/season/coveredHeat';
import {
  getEarliestOngoingDate,
  getSeasonAxis,
  getSeasonStatus,
  groupSeasonEntries,
  type SeasonEntry,
  type SeasonSummary,
} from '@/models/season/seasonSummary';
import { type BreedingRates, calculateRates, calculateSeasonStatistics } from '@/models/season/statistics';
import type { Language } from '@/models/settings/settings';
import { sortByName } from '@/models/sorting';
import type { Database, Session } from '@/storage/database';

import {
  selectBroodmares,
  selectNextPlanItems,
  selectSeasonCoverings,
  selectSeasonYears,
  selectStatisticsYear,
} from './seasonQueries';

/** Loaded on both sides of a range, so that a heat that spans its edge is seen whole. */
const HEAT_MARGIN_DAYS = 21;

type MareCoverings = Pick<SeasonEntry, 'coverings' | 'coveredHeats'>;

interface SeasonOptions {
  year: number;
  language: Language;
}

/** Selects the coverings that took place, ended or were still open during `range`. */
function selectCoveringsInRange(session: Session, { startDate, endDate }: DateRange): Promise<SeasonCovering[]> {
  // The unary plus disables the date index: most rows precede the end date, so a table scan is faster.
  return selectSeasonCoverings(
    session,
    "(date >= ?1 OR closedDate >= ?1 OR pregnancyState IN ('unknown', 'confirmed') AND date >= ?3) AND +date <= ?2",
    [
      addCalendarDays(startDate, -HEAT_MARGIN_DAYS),
      addCalendarDays(endDate, HEAT_MARGIN_DAYS),
      getEarliestOngoingDate(getYear(endDate), session.getToday()),
    ],
  );
}

function groupByMare(allCoverings: readonly SeasonCovering[]): Map<string, MareCoverings> {
  const coveringsByMareId = new Map<string, MareCoverings>();
  for (const [mareId, coverings] of groupItems(allCoverings, (covering) => covering.mareId))
    coveringsByMareId.set(mareId, { coverings, coveredHeats: listCoveredHeats(coverings) });
  return coveringsByMareId;
}

function listHerdHeats(coveringsByMareId: ReadonlyMap<string, MareCoverings>): CoveredHeat[] {
  return [...coveringsByMareId.values()].flatMap(({ coveredHeats }) => coveredHeats);
}

async function listSeasonEntries(
  session: Session,
  { year, language, axis }: SeasonOptions & { axis: DateRange },
  coveringsByMareId: ReadonlyMap<string, MareCoverings>,
): Promise<SeasonEntry[]> {
  const mares = await selectBroodmares(session, year, axis);
  const planItems = year === getYear(session.getToday()) ? await selectNextPlanItems(session) : [];
  const planItemsByMareId = new Map(planItems.map((item) => [item.horseId, item]));

  return sortByName(mares, language).map((mare) => {
    const { coverings = [], coveredHeats = [] } = coveringsByMareId.get(mare.id) ?? {};
    const nextPlanItem = planItemsByMareId.get(mare.id) ?? null;
    return { mare, coverings, coveredHeats, nextPlanItem, status: getSeasonStatus(coveredHeats, year) };
  });
}

export function getSeasonSummary(database: Database, { year, language }: SeasonOptions): Promise<SeasonSummary> {
  return database.read(async (session) => {
    const axis = getSeasonAxis(year, session.getToday());
    const statisticsYear = await selectStatisticsYear(session, year);
    const startDate = statisticsYear < year ? `${statisticsYear}-01-01` : axis.startDate;
    const coveringsByMareId = groupByMare(await selectCoveringsInRange(session, { ...axis, startDate }));
    const entries = await listSeasonEntries(session, { year, language, axis }, coveringsByMareId);
    return {
      year,
      years: await selectSeasonYears(session),
      axis,
      entries,
      groups: groupSeasonEntries(entries),
      statistics: calculateSeasonStatistics(listHerdHeats(coveringsByMareId), statisticsYear),
    };
  });
}

/** Returns the stallion's rates over all years. A mare counts once for each season in which he covered her. */
export function getStallionRates(database: Database, stallionId: string): Promise<BreedingRates> {
  return database.read(async (session) => {
    // His mares' other coverings are needed too: a heat shared by two stallions counts for the one with its result.
    const condition = 'mareId IN (SELECT mareId FROM coverings WHERE stallionId = ?)';
    const heats = listHerdHeats(groupByMare(await selectSeasonCoverings(session, condition, [stallionId])));
    return calculateRates(heats.filter((heat) => heat.stallionId === stallionId));
  });
}
