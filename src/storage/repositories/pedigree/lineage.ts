import type { HorsesById, PedigreeHorse } from '@/models/pedigree/lineage';
import type { Session } from '@/storage/database';
import { queryRows, requireRow } from '@/storage/rows';

type LineageRow = [
  id: string,
  sireId: string | null,
  sireName: string | null,
  damId: string | null,
  damName: string | null,
  name: string,
  sex: PedigreeHorse['sex'],
  birthDate: string | null,
  breedCode: PedigreeHorse['breedCode'],
  colour: string | null,
  registrationNo: string | null,
  thumbnailPath: string | null,
];

/** Loads the horses with `horseIds` and all their ancestors in one query. */
export async function loadLineage(session: Session, horseIds: readonly string[]): Promise<HorsesById> {
  const rows = await queryRows<LineageRow>(
    session,
    `WITH RECURSIVE lineage(id) AS (
       SELECT value FROM json_each(?)
       UNION SELECT sireId FROM lineage JOIN horses USING (id)
       UNION SELECT damId FROM lineage JOIN horses USING (id)
     )
     SELECT id, sireId, sireName, damId, damName, name, sex, birthDate, breedCode, colour, registrationNo, thumbnailPath
     FROM lineage JOIN horses USING (id)`,
    [JSON.stringify(horseIds)],
  );
  const horsesById = new Map<string, PedigreeHorse>();
  for (const row of rows) {
    horsesById.set(row[0], {
      id: row[0],
      sireId: row[1],
      sireName: row[2],
      damId: row[3],
      damName: row[4],
      name: row[5],
      sex: row[6],
      birthDate: row[7],
      breedCode: row[8],
      colour: row[9],
      registrationNo: row[10],
      thumbnailPath: row[11],
    });
  }
  return horsesById;
}

/** Returns the horse with `horseId`, or throws `recordNotFound`. */
export function requireHorse(horsesById: HorsesById, horseId: string): PedigreeHorse {
  const horse = horsesById.get(horseId);
  return requireRow(horse ? [horse] : [], horseId);
}
