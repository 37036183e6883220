import type { HorseSummary } from '@/models/horses/horse';
import type { HorseListItem } from '@/models/horses/horseList';
import type { Language } from '@/models/settings/settings';
import { sortByName } from '@/models/sorting';
import type { SqlValue } from '@/services/SqlDriver';
import type { Database, Session } from '@/storage/database';
import { listBreedingMares } from '@/storage/repositories/breeding/mareStates';
import { queryJsonRows, queryRows } from '@/storage/rows';

type SummaryRow = [
  id: string,
  name: string,
  sex: HorseSummary['sex'],
  breedCode: HorseSummary['breedCode'],
  colour: string | null,
  birthDate: string | null,
  microchip: string | null,
  registrationNo: string | null,
  thumbnailPath: string | null,
  isExternal: number,
  isFoal: number,
  isPedigreeOnly: number,
  foalStatus: HorseSummary['foalStatus'],
  archiveReason: HorseSummary['archiveReason'],
];

async function selectHorses(session: Session, clauses: string, parameters?: SqlValue[]): Promise<HorseListItem[]> {
  const rows = await queryJsonRows<SummaryRow>(
    session,
    `SELECT json_array(id, name, sex, breedCode, colour, birthDate, microchip, registrationNo, thumbnailPath,
            isExternal, isFoal, isPedigreeOnly, foalStatus, archiveReason)
     FROM horses ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    id: row[0],
    name: row[1],
    sex: row[2],
    breedCode: row[3],
    colour: row[4],
    birthDate: row[5],
    microchip: row[6],
    registrationNo: row[7],
    thumbnailPath: row[8],
    isExternal: row[9] === 1,
    isFoal: row[10] === 1,
    isPedigreeOnly: row[11] === 1,
    foalStatus: row[12],
    archiveReason: row[13],
    mareState: null,
  }));
}

/** Lists the stable's current horses with their status, or its archived ones, in the alphabetical order of `language`. */
export function listHorses(
  database: Database,
  { language, isArchived = false }: { language: Language; isArchived?: boolean },
): Promise<HorseListItem[]> {
  return database.read(async (session) => {
    const archiveCondition = isArchived ? 'archiveDate IS NOT NULL' : 'archiveDate IS NULL';
    const items = await selectHorses(session, `WHERE ${archiveCondition} AND NOT isPedigreeOnly`);
    if (!isArchived) {
      const statesByMareId = new Map((await listBreedingMares(session)).map(({ state }) => [state.mareId, state]));
      for (const item of items) item.mareState = statesByMareId.get(item.id) ?? null;
    }
    return sortByName(items, language);
  });
}

/** Lists every horse, archived and pedigree-only ones included, for pickers. */
export function listAllHorses(database: Database, language: Language): Promise<HorseSummary[]> {
  return database.read(async (session) => sortByName(await selectHorses(session, ''), language));
}

/** Lists the horse's offspring, youngest first. */
export function listOffspring(database: Database, horseId: string): Promise<HorseListItem[]> {
  return database.read((session) =>
    selectHorses(session, 'WHERE sireId = ?1 OR damId = ?1 ORDER BY birthDate DESC, name', [horseId]),
  );
}

export function hasArchivedHorses(database: Database): Promise<boolean> {
  return database.read(async (session) => {
    const rows = await queryRows(
      session,
      'SELECT 1 FROM horses WHERE archiveDate IS NOT NULL AND NOT isPedigreeOnly LIMIT 1',
    );
    return rows.length > 0;
  });
}
