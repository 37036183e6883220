import type { HorseInput } from '@/models/horses/horse';
import { type GeneticProfile, UNTESTED_PROFILE } from '@/models/pedigree/geneticTest';
import type { Database } from '@/storage/database';
import { saveGeneticProfile } from '@/storage/repositories/pedigree/geneticTests';

import { insertMare, insertStallion } from './horses';

export async function insertSire(database: Database, name = 'Orion', overrides: Partial<HorseInput> = {}) {
  return (await insertStallion(database, { name, isPedigreeOnly: true, ...overrides })).id;
}

/** Inserts two unrelated pedigree-only horses. */
export async function insertParents(database: Database) {
  const dam = await insertMare(database, { name: 'Luna', isPedigreeOnly: true });
  return { sireId: await insertSire(database, 'Baron'), damId: dam.id };
}

/** Inserts Bella and Comet, both with `overrides`. */
export async function insertPair(database: Database, overrides: Partial<HorseInput> = {}) {
  return { mare: await insertMare(database, overrides), stallion: await insertStallion(database, overrides) };
}

/** Inserts Bella and Comet, both by Orion and out of different dams. */
export async function insertHalfSiblings(database: Database) {
  const sireId = await insertSire(database);
  return {
    mare: await insertMare(database, { ...(await insertParents(database)), sireId }),
    stallion: await insertStallion(database, { ...(await insertParents(database)), sireId }),
  };
}

export function saveTestResults(database: Database, horseId: string, results: Partial<GeneticProfile>) {
  return saveGeneticProfile(database, horseId, { ...UNTESTED_PROFILE, ...results });
}
