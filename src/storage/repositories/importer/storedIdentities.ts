import type { Sex } from '@/models/horses/horse';
import type { StoredIdentity } from '@/models/importer/importRow';
import type { Database } from '@/storage/database';
import { queryRows } from '@/storage/rows';

type Text = string | null;

/** Lists every horse, archived and pedigree-only ones included, with its parents' names whether linked or not. */
export function listStoredIdentities(database: Database): Promise<StoredIdentity[]> {
  return database.read(async (session) => {
    const rows = await queryRows<[string, string, Sex, Text, Text, Text, Text, Text, number]>(
      session,
      `SELECT horse.id, horse.name, horse.sex, horse.birthDate, horse.microchip, horse.registrationNo,
              coalesce(sire.name, horse.sireName), coalesce(dam.name, horse.damName), horse.isPedigreeOnly
       FROM horses horse
       LEFT JOIN horses sire ON sire.id = horse.sireId
       LEFT JOIN horses dam ON dam.id = horse.damId`,
    );
    return rows.map(([id, name, sex, birthDate, microchip, registrationNo, sireName, damName, pedigreeOnlyFlag]) => ({
      id,
      name,
      sex,
      birthDate,
      microchip,
      registrationNo,
      sireName,
      damName,
      isPedigreeOnly: pedigreeOnlyFlag === 1,
    }));
  });
}
