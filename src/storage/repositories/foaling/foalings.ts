import { and, eq } from 'drizzle-orm';

import { assertNotBeforeCovering, getPreviousOutcome, NO_OUTCOME } from '@/models/breeding/coveringOutcomes';
import { getLocalDate, type Instant, truncateToMinute } from '@/models/dates';
import { DomainError } from '@/models/DomainError';
import {
  type BirthChanges,
  birthSchema,
  type FoalingChanges,
  foalingSchema,
  type FoalingWithBirths,
  listBirthTimes,
} from '@/models/foaling/foaling';
import { assertFoalingTimes } from '@/models/foaling/foalingTimes';
import type { Milestone } from '@/models/foaling/milestones';
import type { Database, Session } from '@/storage/database';
import {
  assertStatusIsOneOf,
  findOtherPregnancy,
  setCoveringOutcome,
} from '@/storage/repositories/breeding/coveringOutcomes';
import { getCovering } from '@/storage/repositories/breeding/coverings';
import { getHorse, saveHorse } from '@/storage/repositories/horses/horses';
import { deleteRow, getRow, saveRow } from '@/storage/rows';
import { births, coverings, foalings } from '@/storage/schema';

import { getFoaling } from './foalingQueries';

/** Checks the stored times, and moves the covering's foaling date with them. Ends every change to a foaling. */
async function syncFoalingTimes(session: Session, foalingId: string): Promise<void> {
  const foaling = await getFoaling(session, foalingId);
  assertFoalingTimes(foaling, session.getNow());
  if (foaling.coveringId === null) return;

  assertNotBeforeCovering('startedAt', getLocalDate(foaling.startedAt), await getCovering(session, foaling.coveringId));
  const [firstBornAt] = listBirthTimes(foaling);
  if (foaling.isFinished && firstBornAt) {
    await session.orm
      .update(coverings)
      .set({ closedDate: getLocalDate(firstBornAt) })
      .where(eq(coverings.id, foaling.coveringId));
  }
}

function assertHasNoFoals({ id, births: foalingBirths }: FoalingWithBirths): void {
  const foalCount = foalingBirths.filter(({ foalId }) => foalId !== null).length;
  if (foalCount > 0)
    throw new DomainError('foaling:errors.foalsExist', `Expected 0 foals for foaling ${id}, found ${foalCount}`);
}

/**
 * Starts a live foaling now, or a past one at `pastStartedAt`. Returns its id, or the id of the covering's existing
 * foaling, so that a second tap does no harm.
 */
export function startFoaling(database: Database, coveringId: string, pastStartedAt?: Instant): Promise<string> {
  return database.write(async (session) => {
    const [existing] = await session.orm.select().from(foalings).where(eq(foalings.coveringId, coveringId));
    if (existing) return existing.id;

    const covering = await getCovering(session, coveringId);
    assertStatusIsOneOf(covering, ['confirmed']);
    const foalingId = await saveRow(session, foalings, undefined, {
      coveringId,
      mareId: covering.mareId,
      startedAt: pastStartedAt ?? truncateToMinute(session.getNow()),
      isLive: pastStartedAt === undefined,
    });
    await saveRow(session, births, undefined, { foalingId, position: 1, bornAt: pastStartedAt });
    await syncFoalingTimes(session, foalingId);
    return foalingId;
  });
}

export function updateFoaling(database: Database, foalingId: string, changes: FoalingChanges): Promise<void> {
  return database.write(async (session) => {
    await session.orm.update(foalings).set(foalingSchema.partial().parse(changes)).where(eq(foalings.id, foalingId));
    await syncFoalingTimes(session, foalingId);
  });
}

/** A birth time before the start of the foaling moves the start. A changed birth time moves the foal's birth date. */
export function updateBirth(database: Database, birthId: string, changes: BirthChanges): Promise<void> {
  return database.write(async (session) => {
    const { foalingId, foalId } = await getRow(session, births, birthId);
    await session.orm.update(births).set(birthSchema.partial().parse(changes)).where(eq(births.id, birthId));

    const { bornAt } = changes;
    const { startedAt } = await getRow(session, foalings, foalingId);
    await updateFoaling(session, foalingId, { startedAt: bornAt && bornAt < startedAt ? bornAt : startedAt });
    if (bornAt && foalId)
      await saveHorse(session, { ...(await getHorse(session, foalId)), birthDate: getLocalDate(bornAt) }, foalId);
  });
}

export function updateMilestone(
  database: Database,
  { foalingId, birthId, kind }: Pick<Milestone, 'foalingId' | 'birthId' | 'kind'>,
  { occurredAt, isDismissed = false }: { occurredAt: Instant | null; isDismissed?: boolean },
): Promise<void> {
  const changes = { [`${kind}At`]: occurredAt, [`${kind}Dismissed`]: isDismissed };
  return birthId === null ? updateFoaling(database, foalingId, changes) : updateBirth(database, birthId, changes);
}

/** Adds or removes the second twin of an unfinished foaling. */
export function setFoalCount(database: Database, foalingId: string, foalCount: 1 | 2): Promise<void> {
  return database.write(async (session) => {
    const foaling = await getFoaling(session, foalingId);
    assertHasNoFoals(foaling);
    if (foalCount === 1) {
      await session.orm.delete(births).where(and(eq(births.foalingId, foalingId), eq(births.position, 2)));
    } else if (foaling.births.length === 1) {
      await saveRow(session, births, undefined, {
        foalingId,
        position: 2,
        bornAt: foaling.isLive ? null : listBirthTimes(foaling)[0],
      });
    }
  });
}

/** Discards a false alarm, or undoes a finished foaling whose foals no longer exist. */
export function deleteFoaling(database: Database, foalingId: string): Promise<void> {
  return database.write(async (session) => {
    const foaling = await getFoaling(session, foalingId);
    assertHasNoFoals(foaling);
    await deleteRow(session, foalings, foalingId);
    if (!foaling.isFinished || foaling.coveringId === null) return;

    const covering = await getCovering(session, foaling.coveringId);
    const isInFoalAgain = (await findOtherPregnancy(session, covering)) !== null;
    await setCoveringOutcome(session, covering, isInFoalAgain ? NO_OUTCOME : getPreviousOutcome(covering));
  });
}
