import type { DueTask } from '@/models/care/dueItem';
import { type DateRange, getYear } from '@/models/dates';
import type { SeasonCovering } from '@/models/season/coveredHeat';
import { type Broodmare, getEarliestOngoingDate, MIN_BROODMARE_AGE_YEARS } from '@/models/season/seasonSummary';
import type { SqlValue } from '@/services/SqlDriver';
import type { Session } from '@/storage/database';
import { queryJsonRows, queryRows } from '@/storage/rows';

type CoveringRow = [
  id: string,
  date: string,
  status: SeasonCovering['status'],
  closedDate: string | null,
  stallionId: string | null,
  stallionName: string,
  donorMareId: string | null,
  embryoAgeDays: number | null,
  liveFoalCount: number,
  mareId: string,
];

type BroodmareRow = [
  id: string,
  name: string,
  colour: string | null,
  thumbnailPath: string | null,
  archiveReason: Broodmare['archiveReason'],
  heatDates: string | null,
  lastExamDate: string | null,
  nextCheckDate: string | null,
];

type PlanItemRow = [
  id: string,
  horseId: string,
  coveringId: string,
  kind: DueTask['kind'],
  templateKey: DueTask['templateKey'],
  title: string | null,
  dueDate: string,
];

export async function selectSeasonCoverings(
  session: Session,
  condition: string,
  parameters: SqlValue[],
): Promise<SeasonCovering[]> {
  const rows = await queryJsonRows<CoveringRow>(
    session,
    `SELECT json_array(
       id, date, iif(pregnancyState = 'lost', coalesce(closeReason, 'notPregnant'), pregnancyState), closedDate,
       stallionId, coalesce((SELECT name FROM horses WHERE horses.id = stallionId), stallionName, ''),
       donorMareId, embryoAgeDays,
       iif(pregnancyState = 'foaled', (
         SELECT count(*) FROM foalings JOIN births ON births.foalingId = foalings.id
         WHERE foalings.coveringId = coverings.id AND births.outcome = 'live'
       ), 0),
       mareId
     ) FROM coverings WHERE ${condition}`,
    parameters,
  );
  return rows.map((row) => ({
    id: row[0],
    date: row[1],
    status: row[2],
    closedDate: row[3],
    stallionId: row[4],
    stallionName: row[5],
    donorMareId: row[6],
    embryoAgeDays: row[7],
    liveFoalCount: row[8],
    mareId: row[9],
  }));
}

/**
 * Selects the broodmares of `year`: in the current year the stable's own unarchived mares of breeding age, and in any
 * year the mares with a heat, exam, covering or outcome in it, or carrying into it and not archived before it.
 * A horse flagged as a foal is selected only through a covering, which shows that the flag is out of date.
 */
export async function selectBroodmares(session: Session, year: number, axis: DateRange): Promise<Broodmare[]> {
  const rows = await queryJsonRows<BroodmareRow>(
    session,
    `SELECT json_array(
       id, name, colour, thumbnailPath, archiveReason,
       (SELECT group_concat(startDate) FROM heatCycles WHERE mareId = horses.id AND startDate BETWEEN ?1 AND ?3),
       (SELECT max(date) FROM mareExams WHERE mareId = horses.id),
       checks.dueDate
     ) FROM horses
     LEFT JOIN (
       SELECT horseId, min(dueDate) AS dueDate FROM planItems INDEXED BY planItems_open
       WHERE state = 'open' AND templateKey IS NULL
         AND EXISTS (SELECT 1 FROM mareExams WHERE nextCheckItemId = planItems.id)
       GROUP BY horseId
     ) AS checks ON checks.horseId = horses.id
     WHERE sex = 'mare' AND (
       NOT isFoal AND NOT isPedigreeOnly AND (
         ?4 AND archiveDate IS NULL AND NOT isExternal AND coalesce(birthDate, '') <= ?5
         OR EXISTS (SELECT 1 FROM heatCycles WHERE mareId = horses.id AND startDate BETWEEN ?2 AND ?3)
         OR EXISTS (SELECT 1 FROM mareExams WHERE mareId = horses.id AND date BETWEEN ?2 AND ?3)
       )
       OR EXISTS (
         SELECT 1 FROM coverings WHERE mareId = horses.id AND date <= ?3 AND (
           coalesce(closedDate, date) >= ?2
           OR pregnancyState IN ('unknown', 'confirmed') AND date >= ?6 AND coalesce(archiveDate, ?2) >= ?2
         )
       )
     )`,
    [
      axis.startDate,
      `${year}-01-01`,
      axis.endDate,
      Number(year === getYear(session.getToday())),
      `${year - MIN_BROODMARE_AGE_YEARS}-12-31`,
      getEarliestOngoingDate(year, session.getToday()),
    ],
  );
  return rows.map((row) => ({
    id: row[0],
    name: row[1],
    colour: row[2],
    thumbnailPath: row[3],
    archiveReason: row[4],
    heatDates: row[5]?.split(',').sort() ?? [],
    lastExamDate: row[6],
    nextCheckDate: row[7],
  }));
}

/** Selects the earliest open pregnancy plan item of each mare. */
export async function selectNextPlanItems(session: Session): Promise<DueTask[]> {
  // Beside min(), SQLite takes the other columns from the row that holds the minimum.
  const rows = await queryJsonRows<PlanItemRow>(
    session,
    `SELECT json_array(id, horseId, coveringId, kind, templateKey, title, dueDate) FROM (
       SELECT rowid AS itemRowid, min(dueDate) FROM planItems INDEXED BY planItems_open
       WHERE state = 'open' AND coveringId IS NOT NULL GROUP BY horseId
     ) CROSS JOIN planItems ON planItems.rowid = itemRowid`,
  );
  return rows.map((row) => ({
    source: 'planItem',
    id: row[0],
    horseId: row[1],
    coveringId: row[2],
    kind: row[3],
    templateKey: row[4],
    title: row[5],
    dueDate: row[6],
  }));
}

/** Lists the years from the current one back to that of the first heat, covering or exam. */
export async function selectSeasonYears(session: Session): Promise<number[]> {
  const currentYear = getYear(session.getToday());
  const rows = await queryRows<[firstDate: string | null]>(
    session,
    `SELECT min(date) FROM coverings
     UNION ALL SELECT min(startDate) FROM heatCycles
     UNION ALL SELECT min(date) FROM mareExams`,
  );
  const firstYear = Math.min(currentYear, ...rows.flatMap(([date]) => (date === null ? [] : getYear(date))));
  return Array.from({ length: currentYear - firstYear + 1 }, (_, index) => currentYear - index);
}

/** Returns `year`, or the year before while `year` is the current one and has no covering yet. */
export async function selectStatisticsYear(session: Session, year: number): Promise<number> {
  if (year !== getYear(session.getToday())) return year;
  const rows = await queryRows(session, 'SELECT 1 FROM coverings WHERE date >= ? LIMIT 1', [`${year}-01-01`]);
  return rows.length > 0 ? year : year - 1;
}
