import { eq } from 'drizzle-orm';

import {
  type ArchiveInput,
  archiveInputSchema,
  type Horse,
  type HorseInput,
  horseInputSchema,
} from '@/models/horses/horse';
import { assertNotInFuture } from '@/models/validation';
import type { Database } from '@/storage/database';
import { syncFoalPlan } from '@/storage/repositories/care/syncPlans';
import { getRow, requireRow, saveRow } from '@/storage/rows';
import { horses } from '@/storage/schema';

import { assertParentsAreValid, assertRecordsStayValid } from './horseChecks';

export function getHorse(database: Database, horseId: string): Promise<Horse> {
  return getRow(database, horses, horseId);
}

/** Creates a horse, or updates the one with `horseId`. Returns its id. */
export function saveHorse(database: Database, input: HorseInput, horseId?: string): Promise<string> {
  return database.write(async (session) => {
    const values = horseInputSchema.parse(input);
    const storedHorse = horseId === undefined ? null : await getHorse(session, horseId);
    if (values.birthDate) assertNotInFuture('birthDate', values.birthDate, session.getToday());
    await assertParentsAreValid(session, values, horseId);
    if (storedHorse) await assertRecordsStayValid(session, storedHorse, values);

    const now = session.getNow();
    const id = await saveRow(session, horses, horseId, {
      ...values,
      sireName: values.sireId ? null : values.sireName,
      damName: values.damId ? null : values.damName,
      // The status outlives the foal flag, so that a grown foal's records stay reachable.
      foalStatus: storedHorse?.foalStatus ?? (values.isFoal ? 'available' : null),
      createdAt: storedHorse?.createdAt ?? now,
      updatedAt: now,
    });
    if (storedHorse && storedHorse.birthDate !== values.birthDate) await syncFoalPlan(session, id);
    return id;
  });
}

/** Sets columns that the horse editor does not own. The caller is responsible for their consistency. */
export function updateHorseColumns(
  database: Database,
  horseId: string,
  changes: Partial<Omit<Horse, keyof HorseInput | 'id' | 'createdAt' | 'updatedAt'>>,
): Promise<void> {
  return database.write(async ({ orm, getNow }) => {
    const updatedRows = await orm
      .update(horses)
      .set({ ...changes, updatedAt: getNow() })
      .where(eq(horses.id, horseId))
      .returning({ id: horses.id });
    requireRow(updatedRows, horseId);
  });
}

export function archiveHorse(database: Database, horseId: string, input: ArchiveInput): Promise<void> {
  return database.write(async (session) => {
    const values = archiveInputSchema.parse(input);
    assertNotInFuture('archiveDate', values.archiveDate, session.getToday());
    await updateHorseColumns(session, horseId, values);
  });
}

export function unarchiveHorse(database: Database, horseId: string): Promise<void> {
  return updateHorseColumns(database, horseId, { archiveDate: null, archiveReason: null });
}
