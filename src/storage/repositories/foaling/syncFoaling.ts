import { eq } from 'drizzle-orm';

import { assertNotBeforeCovering, getFoaledOutcome } from '@/models/breeding/coveringOutcomes';
import { countDaysBetween, getLocalDate, type Instant, type IsoDate } from '@/models/dates';
import { type Birth, type FoalingDetail, listBirthTimes } from '@/models/foaling/foaling';
import {
  assertFoalingTimes,
  BIRTH_TIME_FIELDS,
  FOALING_TIME_FIELDS,
  getMonotonicNow,
  shiftTimes,
} from '@/models/foaling/foalingTimes';
import type { Database, Session } from '@/storage/database';
import { syncCoverings } from '@/storage/repositories/breeding/syncCoverings';
import { getRow, updateRow } from '@/storage/rows';
import { births, coverings, diaryEntries, foalings } from '@/storage/schema';

import { getFoaling } from './foalingQueries';

/** Checks the stored times against `now`, and moves the covering's foaling date with them. */
export async function syncFoaling(session: Session, foalingId: string, now: Instant): Promise<void> {
  const foaling = await getFoaling(session, foalingId);
  assertFoalingTimes(foaling, now);
  if (foaling.coveringId === null) return;

  const covering = await getRow(session, coverings, foaling.coveringId);
  assertNotBeforeCovering('startedAt', getLocalDate(foaling.startedAt), covering);
  const foalingDate = getLocalDate(listBirthTimes(foaling)[0] ?? foaling.startedAt);
  if (foaling.isFinished && foalingDate !== covering.closedDate) {
    await updateRow(session, coverings, covering.id, getFoaledOutcome(covering, foalingDate));
    await syncCoverings(session, covering.mareId);
  }
}

/** Runs `writeChanges` and then `syncFoaling` in one transaction. Every change to a foaling's times uses it. */
export function changeFoaling(
  database: Database,
  foalingId: string,
  writeChanges: (session: Session, storedFoaling: FoalingDetail) => Promise<void>,
): Promise<void> {
  return database.write(async (session) => {
    const storedFoaling = await getFoaling(session, foalingId);
    await writeChanges(session, storedFoaling);
    await syncFoaling(session, foalingId, getMonotonicNow(storedFoaling, session.getNow()));
  });
}

function shiftFoaling(database: Database, foalingId: string, dayCount: number): Promise<void> {
  return changeFoaling(database, foalingId, async (session, foaling) => {
    await updateRow(session, foalings, foalingId, shiftTimes(foaling, FOALING_TIME_FIELDS, dayCount));
    for (const birth of foaling.births)
      await updateRow(session, births, birth.id, shiftTimes(birth, BIRTH_TIME_FIELDS, dayCount));
    for (const entry of foaling.diary)
      await updateRow(session, diaryEntries, entry.id, shiftTimes(entry, ['time'], dayCount));
  });
}

/** Moves the foal's foaling by whole days so that its birth falls on `birthDate`. Returns the twin's birth if it moved. */
export async function moveFoalingToBirthDate(
  session: Session,
  foalId: string,
  birthDate: IsoDate,
): Promise<Birth | null> {
  const [birth] = await session.orm.select().from(births).where(eq(births.foalId, foalId));
  if (!birth?.bornAt || getLocalDate(birth.bornAt) === birthDate) return null;

  const { coveringId } = await getRow(session, foalings, birth.foalingId);
  if (coveringId !== null)
    assertNotBeforeCovering('birthDate', birthDate, await getRow(session, coverings, coveringId));
  await shiftFoaling(session, birth.foalingId, countDaysBetween(getLocalDate(birth.bornAt), birthDate));
  return (await getFoaling(session, birth.foalingId)).births.find(({ id }) => id !== birth.id) ?? null;
}
