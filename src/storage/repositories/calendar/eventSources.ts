import type { EventSources } from '@/models/calendar/deriveEvents';
import { getMonth, MONTHS_PER_YEAR, shiftMonth } from '@/models/calendar/month';
import { addCalendarDays, type DateRange } from '@/models/dates';
import type { SqlValue } from '@/services/SqlDriver';
import type { Session } from '@/storage/database';
import { queryRows } from '@/storage/rows';

import { listMareStates } from '../breeding/mareStates';
import { listDueItems } from '../care/dueItems';

/** Births are stored in UTC. This margin covers every time zone, and the interval between twins. */
const BIRTH_MARGIN_DAYS = 2;

const STORED_EVENTS_SQL = `
  SELECT json_object('kind', 'heat', 'sourceId', heat.id, 'date', startDate, 'horseId', mareId, 'horseName', name) AS item
  FROM heatCycles AS heat CROSS JOIN horses ON horses.id = mareId
  WHERE startDate BETWEEN ?1 AND ?2 AND NOT isPedigreeOnly
  UNION ALL
  SELECT json_object('kind', 'manual', 'sourceId', event.id, 'date', date, 'horseId', horseId, 'horseName', name,
    'title', title, 'isHorseArchived', json(iif(archiveDate IS NULL, 'false', 'true')))
  FROM manualEvents AS event LEFT JOIN horses ON horses.id = horseId
  WHERE date BETWEEN ?1 AND ?2 AND isPedigreeOnly IS NOT TRUE
  UNION ALL
  SELECT json_object('kind', 'treatment', 'sourceId', record.id, 'date', date, 'horseId', horseId, 'horseName', name,
    'healthKind', kind, 'product', product)
  FROM healthRecords AS record CROSS JOIN horses ON horses.id = horseId
  WHERE date BETWEEN ?1 AND ?2 AND kind IN ('vaccination', 'deworming') AND NOT isPedigreeOnly`;

const FOALINGS_SQL = `
  SELECT json_object('id', foalingId, 'firstBornAt', firstBornAt, 'horseId', mareId,
    'horseName', coalesce(name, mareName)) AS item
  FROM (SELECT foalingId, min(bornAt) AS firstBornAt FROM births NOT INDEXED
        WHERE bornAt BETWEEN ? AND ? GROUP BY foalingId)
  CROSS JOIN foalings ON foalings.id = foalingId
  LEFT JOIN horses ON horses.id = mareId
  WHERE isPedigreeOnly IS NOT TRUE`;

const BIRTH_DATES_SQL = `
  SELECT json_object('horseId', id, 'horseName', name, 'birthDate', birthDate) AS item
  FROM horses
  WHERE archiveDate IS NULL AND NOT isExternal AND NOT isPedigreeOnly
    AND substr(birthDate, 6, 2) IN (SELECT value FROM json_each(?))`;

const BREEDING_MARE_NAMES_SQL = `
  SELECT json_array(id, name) AS item
  FROM horses
  WHERE archiveDate IS NULL AND sex = 'mare'
    AND (EXISTS (SELECT 1 FROM heatCycles WHERE mareId = horses.id)
      OR EXISTS (SELECT 1 FROM coverings WHERE mareId = horses.id))`;

/** `sql` selects one JSON column, `item`. One JSON array crosses the driver much faster than a row per item. */
async function queryJsonItems<Item>(session: Session, sql: string, parameters: SqlValue[]): Promise<Item[]> {
  const rows = await queryRows<[json: string]>(
    session,
    `SELECT json_group_array(json(item)) FROM (${sql})`,
    parameters,
  );
  return rows.flatMap(([json]) => JSON.parse(json) as Item[]);
}

/** Returns the two-digit numbers of the months that `range` touches. */
function listMonthNumbers({ startDate, endDate }: DateRange): string[] {
  const monthNumbers: string[] = [];
  let month = getMonth(startDate);
  while (month <= getMonth(endDate) && monthNumbers.length < MONTHS_PER_YEAR) {
    monthNumbers.push(month.slice(5));
    month = shiftMonth(month, 1);
  }
  return monthNumbers;
}

async function listBreedingMares(session: Session): Promise<EventSources['mares']> {
  const names = new Map(await queryJsonItems<[id: string, name: string]>(session, BREEDING_MARE_NAMES_SQL, []));
  return (await listMareStates(session)).flatMap((state) => {
    const name = names.get(state.mareId);
    return name === undefined ? [] : [{ name, state }];
  });
}

export async function loadEventSources(session: Session, range: DateRange): Promise<EventSources> {
  const { startDate, endDate } = range;
  return {
    mares: await listBreedingMares(session),
    birthDates: await queryJsonItems(session, BIRTH_DATES_SQL, [JSON.stringify(listMonthNumbers(range))]),
    foalings: await queryJsonItems(session, FOALINGS_SQL, [
      addCalendarDays(startDate, -BIRTH_MARGIN_DAYS),
      addCalendarDays(endDate, BIRTH_MARGIN_DAYS),
    ]),
    dueItems: await listDueItems(session, range),
    storedEvents: await queryJsonItems(session, STORED_EVENTS_SQL, [startDate, endDate]),
  };
}
