import { getGestationStartDate } from '@/models/breeding/gestation';
import type { BreedingMare, MareState } from '@/models/breeding/mareState';
import type { SqlValue } from '@/services/SqlDriver';
import type { Database, Session } from '@/storage/database';
import { queryJsonRows, requireRow } from '@/storage/rows';

type MareStateRow = [
  mareId: string,
  name: string,
  lastFoalingDate: string | null,
  lastHeatDate: string | null,
  lastPregnancyLossDate: string | null,
  coveringId: string | null,
  coveringDate: string | null,
  embryoAgeDays: number | null,
  pregnancyState: string | null,
];

function createBreedingMare(row: MareStateRow): BreedingMare {
  const [mareId, name, lastFoalingDate, lastHeatDate, lastPregnancyLossDate, id, date, embryoAgeDays, state] = row;
  const activeCovering =
    id && date
      ? { id, gestationStartDate: getGestationStartDate({ date, embryoAgeDays }), isConfirmed: state === 'confirmed' }
      : null;
  return { name, state: { mareId, lastFoalingDate, lastHeatDate, lastPregnancyLossDate, activeCovering } };
}

async function selectMares(session: Session, condition: string, parameters?: SqlValue[]): Promise<BreedingMare[]> {
  const rows = await queryJsonRows<MareStateRow>(
    session,
    `WITH mares AS MATERIALIZED (
       SELECT id, name,
              (SELECT max(closedDate) FROM coverings
               WHERE mareId = horses.id AND pregnancyState = 'foaled' AND closeReason IS NULL) AS lastFoalingDate
       FROM horses WHERE ${condition}
     )
     SELECT json_array(mares.id, name, lastFoalingDate,
            (SELECT max(startDate) FROM heatCycles WHERE mareId = mares.id),
            (SELECT max(closedDate) FROM coverings
             WHERE mareId = mares.id AND pregnancyState = 'lost' AND closeReason = 'pregnancyLoss'),
            active.id, active.date, active.embryoAgeDays, active.pregnancyState)
     FROM mares
     LEFT JOIN coverings AS active ON active.rowid = coalesce(
       (SELECT rowid FROM coverings WHERE mareId = mares.id AND pregnancyState = 'confirmed'),
       (SELECT rowid FROM coverings
        WHERE mareId = mares.id AND pregnancyState = 'unknown' AND date >= coalesce(lastFoalingDate, '')
        ORDER BY date DESC, rowid DESC LIMIT 1)
     )`,
    parameters,
  );
  return rows.map(createBreedingMare);
}

/** Lists the stable's current mares that have a heat or a covering. The others have no status to show. */
export function listBreedingMares(session: Session): Promise<BreedingMare[]> {
  return selectMares(
    session,
    `archiveDate IS NULL AND sex = 'mare' AND NOT isPedigreeOnly
     AND (EXISTS (SELECT 1 FROM heatCycles WHERE mareId = horses.id)
       OR EXISTS (SELECT 1 FROM coverings WHERE mareId = horses.id))`,
  );
}

export function getMareState(database: Database, mareId: string): Promise<MareState> {
  return database.read(async (session) => requireRow(await selectMares(session, 'id = ?', [mareId]), mareId).state);
}
