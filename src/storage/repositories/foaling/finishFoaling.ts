import { eq } from 'drizzle-orm';

import type { Covering } from '@/models/breeding/covering';
import { NO_OUTCOME } from '@/models/breeding/coveringOutcomes';
import { getLocalDate, getYear } from '@/models/dates';
import { DomainError } from '@/models/DomainError';
import { type Birth, listBirthTimes } from '@/models/foaling/foaling';
import { HORSE_INPUT_DEFAULTS } from '@/models/horses/horse';
import type { Database, Session } from '@/storage/database';
import { setCoveringOutcome } from '@/storage/repositories/breeding/coveringOutcomes';
import { getCovering } from '@/storage/repositories/breeding/coverings';
import { startFoalPlan } from '@/storage/repositories/care/syncPlans';
import { getHorse, saveHorse, updateHorseColumns } from '@/storage/repositories/horses/horses';
import { births, foalings } from '@/storage/schema';

import { getFoaling } from './foalingQueries';
import { getFoalParents } from './foalParents';

/** Leaves room for the rest of a default name within the 60 characters of a name. */
const MAX_DAM_NAME_LENGTH = 32;

/** Returns a foal's default name in the user's language. */
export type FoalNameFormatter = (values: { damName: string; year: number }) => string;

async function createFoalFromBirth(
  session: Session,
  covering: Covering,
  birth: Birth,
  formatName: FoalNameFormatter,
): Promise<string | null> {
  if (birth.bornAt === null)
    throw new DomainError('foaling:errors.birthTimeMissing', `Expected bornAt for birth ${birth.id}, received null`);
  if (birth.outcome === 'stillborn') return null;
  if (birth.sex === null)
    throw new DomainError('foaling:errors.sexMissing', `Expected sex for birth ${birth.id}, received null`);

  const parents = getFoalParents(covering);
  const dam = parents.damId === null ? null : await getHorse(session, parents.damId);
  const damName = (dam?.name ?? parents.damName ?? '').slice(0, MAX_DAM_NAME_LENGTH);
  const birthDate = getLocalDate(birth.bornAt);
  const foalId = await saveHorse(session, {
    ...HORSE_INPUT_DEFAULTS,
    ...parents,
    name: formatName({ damName, year: getYear(birthDate) }),
    sex: birth.sex,
    breedCode: dam?.breedCode ?? null,
    birthDate,
    isFoal: true,
  });
  await session.orm.update(births).set({ foalId }).where(eq(births.id, birth.id));
  await startFoalPlan(session, foalId);
  return foalId;
}

/** Creates the live foals with their plans, once, and sets the covering to `foaled`. Returns the ids of the foals. */
export function finishFoaling(
  database: Database,
  foalingId: string,
  formatFoalName: FoalNameFormatter,
): Promise<string[]> {
  return database.write(async (session) => {
    const foaling = await getFoaling(session, foalingId);
    if (foaling.isFinished || foaling.coveringId === null) return foaling.births.flatMap(({ foalId }) => foalId ?? []);

    const covering = await getCovering(session, foaling.coveringId);
    const hasLiveTwins = foaling.births.filter(({ outcome }) => outcome === 'live').length === 2;
    const foalIds: string[] = [];
    for (const birth of foaling.births) {
      const suffix = hasLiveTwins ? ` (${birth.position})` : '';
      const foalId = await createFoalFromBirth(session, covering, birth, (values) => formatFoalName(values) + suffix);
      if (foalId !== null) foalIds.push(foalId);
    }
    const [firstFoalId, secondFoalId] = foalIds;
    if (firstFoalId && secondFoalId) {
      await updateHorseColumns(session, firstFoalId, { twinOfId: secondFoalId });
      await updateHorseColumns(session, secondFoalId, { twinOfId: firstFoalId });
    }

    const [firstBornAt = foaling.startedAt, lastBornAt = firstBornAt] = listBirthTimes(foaling);
    await session.orm
      .update(foalings)
      .set({ isFinished: true, endedAt: foaling.endedAt ?? foaling.placentaAt ?? lastBornAt })
      .where(eq(foalings.id, foalingId));
    const closedDate = getLocalDate(firstBornAt);
    // An old pregnancy is often confirmed with the default date, today, just before its foaling is entered.
    const confirmedDate =
      covering.confirmedDate && covering.confirmedDate <= closedDate ? covering.confirmedDate : null;
    await setCoveringOutcome(session, covering, { ...NO_OUTCOME, pregnancyState: 'foaled', confirmedDate, closedDate });
    return foalIds;
  });
}
