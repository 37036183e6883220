import type { Covering } from '@/models/breeding/covering';
import { getFoaledOutcome, NO_OUTCOME } from '@/models/breeding/coveringOutcomes';
import { getLocalDate, getYear, type IsoDate } from '@/models/dates';
import { DomainError } from '@/models/DomainError';
import { type Birth, listBirthTimes } from '@/models/foaling/foaling';
import { HORSE_INPUT_DEFAULTS } from '@/models/horses/horse';
import type { Database, Session } from '@/storage/database';
import { findOtherPregnancy, setCoveringOutcome } from '@/storage/repositories/breeding/coveringOutcomes';
import { getCovering } from '@/storage/repositories/breeding/coverings';
import { listSameHeatCoverings } from '@/storage/repositories/breeding/mareCoverings';
import { startFoalPlan } from '@/storage/repositories/care/syncPlans';
import { getHorse, saveHorse, updateHorseColumns } from '@/storage/repositories/horses/horses';
import { updateRow } from '@/storage/rows';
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
  await updateRow(session, births, birth.id, { foalId });
  await startFoalPlan(session, foalId);
  return foalId;
}

/** A mare is not in foal after foaling, so no covering from before `foalingDate` may stay confirmed. */
async function closeOtherPregnancy(session: Session, covering: Covering, foalingDate: IsoDate): Promise<void> {
  const other = await findOtherPregnancy(session, covering);
  if (!other || other.date >= foalingDate) return;
  if (!(await listSameHeatCoverings(session, covering)).some(({ id }) => id === other.id)) {
    const message = `Expected no other confirmed covering before foalingDate ${foalingDate}, found ${other.id}`;
    throw new DomainError('breeding:errors.otherPregnancyConfirmed', message);
  }
  // It is the same pregnancy. Without an outcome of its own, the foaling closes it as `sameHeat`.
  await setCoveringOutcome(session, other, NO_OUTCOME);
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

    const { placentaAt } = foaling;
    const [firstBornAt = foaling.startedAt, lastBornAt = firstBornAt] = listBirthTimes(foaling);
    const endedAt = foaling.endedAt ?? (placentaAt && placentaAt > lastBornAt ? placentaAt : lastBornAt);
    await updateRow(session, foalings, foalingId, { isFinished: true, endedAt });

    const foalingDate = getLocalDate(firstBornAt);
    await closeOtherPregnancy(session, covering, foalingDate);
    await setCoveringOutcome(session, covering, getFoaledOutcome(covering, foalingDate));
    return foalIds;
  });
}
