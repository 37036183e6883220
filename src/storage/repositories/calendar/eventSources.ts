import type { EventSources } from '@/models/calendar/deriveEvents';
import { getMonth, MONTHS_PER_YEAR, shiftMonth } from '@/models/calendar/month';
import { addCalendarDays, type DateRange } from '@/models/dates';
import type { Session } from '@/storage/database';
import { queryJsonRows } from '@/storage/rows';

import { listBreedingMares } from '../breeding/mareStates';
import { listDueItems } from '../care/dueItems';

/** Births are stored in UTC. This margin covers every time zone, and the interval between twins. */
const BIRTH_MARGIN_DAYS = 2;

const STORED_EVENTS_SQL = `
  SELECT json_object('kind', 'heat', 'sourceId', heat.id, 'date', startDate, 'horseId', mareId, 'horseName', name)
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
    'horseName', coalesce(name, mareName))
  FROM (SELECT foalingId, min(bornAt) AS firstBornAt FROM births NOT INDEXED
        WHERE bornAt BETWEEN ? AND ? GROUP BY foalingId)
  CROSS JOIN foalings ON foalings.id = foalingId
  LEFT JOIN horses ON horses.id = mareId
  WHERE isPedigreeOnly IS NOT TRUE`;

const BIRTH_DATES_SQL = `
  SELECT json_object('horseId', id, 'horseName', name, 'birthDate', birthDate)
  FROM horses
  WHERE archiveDate IS NULL AND NOT isExternal AND NOT isPedigreeOnly
    AND substr(birthDate, 6, 2) IN (SELECT value FROM json_each(?))`;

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

export async function loadEventSources(session: Session, range: DateRange): Promise<EventSources> {
  const { startDate, endDate } = range;
  return {
    mares: await listBreedingMares(session),
    birthDates: await queryJsonRows(session, BIRTH_DATES_SQL, [JSON.stringify(listMonthNumbers(range))]),
    foalings: await queryJsonRows(session, FOALINGS_SQL, [
      addCalendarDays(startDate, -BIRTH_MARGIN_DAYS),
      addCalendarDays(endDate, BIRTH_MARGIN_DAYS),
    ]),
    dueItems: await listDueItems(session, range),
    storedEvents: await queryJsonRows(session, STORED_EVENTS_SQL, [startDate, endDate]),
  };
}
