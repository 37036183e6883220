import { getGestationStartDate } from '@/models/breeding/gestation';
import type { MareState } from '@/models/breeding/mareState';
import type { SqlValue } from '@/services/SqlDriver';
import type { Database, Session } from '@/storage/database';
import { queryRows, requireRow } from '@/storage/rows';

type MareStateRow = [
  mareId: string,
  lastFoalingDate: string | null,
  lastHeatDate: string | null,
  lastPregnancyLossDate: string | null,
  coveringId: string | null,
  coveringDate: string | null,
  embryoAgeDays: number | null,
  pregnancyState: string | null,
];

async function selectMareStates(session: Session, condition: string, parameters?: SqlValue[]): Promise<MareState[]> {
  const rows = await queryRows<MareStateRow>(
    session,
    `WITH mares AS MATERIALIZED (
       SELECT id, (SELECT max(closedDate) FROM coverings
                   WHERE mareId = horses.id AND pregnancyState = 'foaled' AND closeReason IS NULL) AS lastFoalingDate
       FROM horses WHERE ${condition}
     )
     SELECT mares.id, lastFoalingDate,
            (SELECT max(startDate) FROM heatCycles WHERE mareId = mares.id),
            (SELECT max(closedDate) FROM coverings
             WHERE mareId = mares.id AND pregnancyState = 'lost' AND closeReason = 'pregnancyLoss'),
            active.id, active.date, active.embryoAgeDays, active.pregnancyState
     FROM mares
     LEFT JOIN coverings AS active ON active.rowid = coalesce(
       (SELECT rowid FROM coverings WHERE mareId = mares.id AND pregnancyState = 'confirmed'),
       (SELECT rowid FROM coverings
        WHERE mareId = mares.id AND pregnancyState = 'unknown' AND date >= coalesce(lastFoalingDate, '')
        ORDER BY date DESC, rowid DESC LIMIT 1)
     )`,
    parameters,
  );
  return rows.map(([mareId, lastFoalingDate, lastHeatDate, lastPregnancyLossDate, id, date, embryoAgeDays, state]) => ({
    mareId,
    lastFoalingDate,
    lastHeatDate,
    lastPregnancyLossDate,
    activeCovering:
      id && date
        ? { id, gestationStartDate: getGestationStartDate({ date, embryoAgeDays }), isConfirmed: state === 'confirmed' }
        : null,
  }));
}

/** Lists the state of every mare in the stable: not archived and not pedigree-only. */
export function listMareStates(database: Database): Promise<MareState[]> {
  return database.read((session) =>
    selectMareStates(session, "archiveDate IS NULL AND sex = 'mare' AND NOT isPedigreeOnly"),
  );
}

export function getMareState(database: Database, mareId: string): Promise<MareState> {
  return database.read(async (session) => requireRow(await selectMareStates(session, 'id = ?', [mareId]), mareId));
}
