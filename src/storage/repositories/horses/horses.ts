import { getFullBirthDate } from '@/models/care/foalOverview';
import { getLocalDate, type IsoDate } from '@/models/dates';
import {
  type ArchiveInput,
  archiveInputSchema,
  type Horse,
  type HorseInput,
  horseInputSchema,
} from '@/models/horses/horse';
import { assertNotInFuture } from '@/models/validation';
import type { Database, Session } from '@/storage/database';
import { assertBornBy } from '@/storage/repositories/breeding/breedingChecks';
import { syncFoalPlan } from '@/storage/repositories/care/syncPlans';
import { moveFoalingToBirthDate } from '@/storage/repositories/foaling/syncFoaling';
import { getRow, saveRow, updateRow } from '@/storage/rows';
import { horses } from '@/storage/schema';

import { assertParentsAreValid, assertRecordsStayValid } from './horseChecks';

export function getHorse(database: Database, horseId: string): Promise<Horse> {
  return getRow(database, horses, horseId);
}

/** Moves what shares the horse's new `birthDate`: its foal plan, its birth record and its twin. */
async function propagateBirthDate(session: Session, horseId: string, birthDate: IsoDate): Promise<void> {
  await syncFoalPlan(session, horseId);
  const twinBirth = await moveFoalingToBirthDate(session, horseId, birthDate);
  if (twinBirth?.foalId && twinBirth.bornAt) {
    const twin = await getHorse(session, twinBirth.foalId);
    await saveHorse(session, { ...twin, birthDate: getLocalDate(twinBirth.bornAt) }, twin.id);
  }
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
    const birthDate = getFullBirthDate(values);
    if (storedHorse && birthDate && birthDate !== storedHorse.birthDate)
      await propagateBirthDate(session, id, birthDate);
    return id;
  });
}

/** Sets columns that the horse editor does not own. The caller is responsible for their consistency. */
export function updateHorseColumns(
  database: Database,
  horseId: string,
  changes: Partial<Omit<Horse, keyof HorseInput | 'id' | 'createdAt' | 'updatedAt'>>,
): Promise<void> {
  return database.write((session) => updateRow(session, horses, horseId, { ...changes, updatedAt: session.getNow() }));
}

export function archiveHorse(database: Database, horseId: string, input: ArchiveInput): Promise<void> {
  return database.write(async (session) => {
    const values = archiveInputSchema.parse(input);
    assertNotInFuture('archiveDate', values.archiveDate, session.getToday());
    assertBornBy('archiveDate', values.archiveDate, await getHorse(session, horseId));
    await updateHorseColumns(session, horseId, values);
  });
}

export function unarchiveHorse(database: Database, horseId: string): Promise<void> {
  return updateHorseColumns(database, horseId, { archiveDate: null, archiveReason: null });
}
