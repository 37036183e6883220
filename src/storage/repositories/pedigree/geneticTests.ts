import { eq } from 'drizzle-orm';

import {
  GENETIC_CONDITIONS,
  type GeneticCondition,
  type GeneticProfile,
  geneticProfileSchema,
  type TestResult,
  UNTESTED_PROFILE,
} from '@/models/pedigree/geneticTest';
import type { Database, Session } from '@/storage/database';
import { getHorse } from '@/storage/repositories/horses/horses';
import { deleteRow, queryRows, saveRow } from '@/storage/rows';
import { geneticTests } from '@/storage/schema';

/** Loads the profiles of `horseIds` in one query, and returns a function that looks one up. */
export async function loadGeneticProfiles(
  session: Session,
  horseIds: readonly string[],
): Promise<(horseId: string) => GeneticProfile> {
  const rows = await queryRows<[horseId: string, condition: GeneticCondition, result: TestResult]>(
    session,
    'SELECT horseId, condition, result FROM geneticTests WHERE horseId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(horseIds)],
  );
  const profiles = new Map<string, GeneticProfile>();
  const getProfile = (horseId: string): GeneticProfile => profiles.get(horseId) ?? UNTESTED_PROFILE;
  for (const [horseId, condition, result] of rows) {
    profiles.set(horseId, { ...getProfile(horseId), [condition]: result });
  }
  return getProfile;
}

export function getGeneticProfile(database: Database, horseId: string): Promise<GeneticProfile> {
  return database.read(async (session) => {
    const { id } = await getHorse(session, horseId);
    const getProfile = await loadGeneticProfiles(session, [id]);
    return getProfile(id);
  });
}

/** Stores one row per tested condition, and deletes the rows of conditions that are now `untested`. */
export function saveGeneticProfile(database: Database, horseId: string, input: GeneticProfile): Promise<void> {
  return database.write(async (session) => {
    const profile = geneticProfileSchema.parse(input);
    const { id } = await getHorse(session, horseId);
    const storedTests = await session.orm.select().from(geneticTests).where(eq(geneticTests.horseId, id));
    for (const condition of GENETIC_CONDITIONS) {
      const result = profile[condition];
      const testId = storedTests.find((test) => test.condition === condition)?.id;
      if (result !== 'untested') await saveRow(session, geneticTests, testId, { horseId, condition, result });
      else if (testId !== undefined) await deleteRow(session, geneticTests, testId);
    }
  });
}
