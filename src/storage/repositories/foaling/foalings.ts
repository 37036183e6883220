import { eq } from 'drizzle-orm';

import { getPreviousOutcome, NO_OUTCOME } from '@/models/breeding/coveringOutcomes';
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
import { clampMilestoneTime, fitPeriodToBirths } from '@/models/foaling/foalingTimes';
import type { Milestone } from '@/models/foaling/milestones';
import type { Database, Session } from '@/storage/database';
import {
  assertStatusIsOneOf,
  findOtherPregnancy,
  setCoveringOutcome,
} from '@/storage/repositories/breeding/coveringOutcomes';
import { getCovering } from '@/storage/repositories/breeding/coverings';
import { getHorse, saveHorse } from '@/storage/repositories/horses/horses';
import { deleteRow, getRow, saveRow, updateRow } from '@/storage/rows';
import { births, foalings } from '@/storage/schema';

import { getFoaling } from './foalingQueries';
import { changeFoaling, syncFoaling } from './syncFoaling';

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
    await syncFoaling(session, foalingId, session.getNow());
    return foalingId;
  });
}

export function updateFoaling(database: Database, foalingId: string, changes: FoalingChanges): Promise<void> {
  return changeFoaling(database, foalingId, (session) =>
    updateRow(session, foalings, foalingId, foalingSchema.partial().parse(changes)),
  );
}

/** A changed birth time moves the foal's birth date, and where necessary the start and end of the foaling. */
export function updateBirth(database: Database, birthId: string, changes: BirthChanges): Promise<void> {
  return database.write(async (session) => {
    const { foalingId, foalId, bornAt: previousBornAt } = await getRow(session, births, birthId);
    const { bornAt } = changes;
    await changeFoaling(session, foalingId, async () => {
      await updateRow(session, births, birthId, birthSchema.partial().parse(changes));
      if (!bornAt) return;
      const period = fitPeriodToBirths(await getFoaling(session, foalingId), previousBornAt);
      await updateRow(session, foalings, foalingId, period);
    });
    if (bornAt && foalId)
      await saveHorse(session, { ...(await getHorse(session, foalId)), birthDate: getLocalDate(bornAt) }, foalId);
  });
}

export function updateMilestone(
  database: Database,
  { foalingId, birthId, kind }: Pick<Milestone, 'foalingId' | 'birthId' | 'kind'>,
  { occurredAt, isDismissed = false }: { occurredAt: Instant | null; isDismissed?: boolean },
): Promise<void> {
  return database.write(async (session) => {
    const time = clampMilestoneTime(await getFoaling(session, foalingId), { birthId, occurredAt }, session.getNow());
    const changes = { [`${kind}At`]: time, [`${kind}Dismissed`]: isDismissed };
    await (birthId === null ? updateFoaling(session, foalingId, changes) : updateBirth(session, birthId, changes));
  });
}

async function removeSecondTwin(session: Session, foaling: FoalingWithBirths): Promise<void> {
  const [first, second] = foaling.births;
  if (!first || !second) return;
  await deleteRow(session, births, second.id);
  // A placenta that precedes the remaining birth belonged to the removed one, and would fail every later change.
  if (foaling.placentaAt && (first.bornAt === null || foaling.placentaAt < first.bornAt))
    await updateRow(session, foalings, foaling.id, { placentaAt: null });
}

/** Adds or removes the second twin of an unfinished foaling. */
export function setFoalCount(database: Database, foalingId: string, foalCount: 1 | 2): Promise<void> {
  return database.write(async (session) => {
    const foaling = await getFoaling(session, foalingId);
    if (foaling.isFinished) {
      const message = `Expected isFinished false for foaling ${foalingId}, received true`;
      throw new DomainError('breeding:errors.outcomeAlreadyRecorded', message);
    }
    if (foalCount === 1) {
      await removeSecondTwin(session, foaling);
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
