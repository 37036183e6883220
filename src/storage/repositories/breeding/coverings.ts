import { and, desc, eq, isNull } from 'drizzle-orm';

import { type Covering, type CoveringInput, coveringInputSchema } from '@/models/breeding/covering';
import { NO_OUTCOME } from '@/models/breeding/coveringOutcomes';
import { getLocalDate, type IsoDate } from '@/models/dates';
import { DomainError } from '@/models/DomainError';
import { HORSE_INPUT_DEFAULTS } from '@/models/horses/horse';
import { assertNotInFuture } from '@/models/validation';
import type { Database, Session } from '@/storage/database';
import { updateFoalParents } from '@/storage/repositories/foaling/foalParents';
import { getHorse, saveHorse } from '@/storage/repositories/horses/horses';
import { deleteRow, getRow, saveRow } from '@/storage/rows';
import { coverings, foalings, horses, planItems } from '@/storage/schema';

import { assertBornBy, assertHasNoFoaling, assertSex } from './breedingChecks';
import { listSameHeatCoverings } from './mareCoverings';
import { syncCoverings } from './syncCoverings';

const PARTNER_SEXES = { stallion: 'stallion', donorMare: 'mare' } as const;

export function getCovering(database: Database, coveringId: string): Promise<Covering> {
  return getRow(database, coverings, coveringId);
}

/** Returns the values of a new covering: today, with the stallion and method of the mare's last one. */
export function getCoveringDefaults(database: Database, mareId: string): Promise<CoveringInput> {
  return database.read(async ({ orm, getToday }) => {
    const [last] = await orm
      .select({ method: coverings.method, stallionId: horses.id, sex: horses.sex, archiveDate: horses.archiveDate })
      .from(coverings)
      .leftJoin(horses, eq(horses.id, coverings.stallionId))
      .where(eq(coverings.mareId, mareId))
      .orderBy(desc(coverings.date))
      .limit(1);
    const stallionId = last?.sex === 'stallion' && last.archiveDate === null ? last.stallionId : null;
    return {
      mareId,
      stallionId,
      stallionName: null,
      date: getToday(),
      method: last?.method ?? 'natural',
      donorMareId: null,
      donorMareName: null,
      embryoAgeDays: null,
      notes: '',
    };
  });
}

/** Returns the id of the covering's stallion or donor mare. A newly typed name creates an external horse. */
async function resolvePartnerId(
  session: Session,
  role: keyof typeof PARTNER_SEXES,
  input: CoveringInput,
  storedCovering: Covering | null,
): Promise<string | null> {
  const field = `${role}Id` as const;
  const horseId = input[field];
  const name = input[`${role}Name`];
  if (horseId === null) {
    if (name === null || name === storedCovering?.[`${role}Name`]) return null;
    return saveHorse(session, { ...HORSE_INPUT_DEFAULTS, name, sex: PARTNER_SEXES[role], isExternal: true });
  }

  const horse = await getHorse(session, horseId);
  // A stallion that was gelded later stays on his old coverings.
  if (horseId !== storedCovering?.[field]) assertSex(field, horse, PARTNER_SEXES[role]);
  assertBornBy('date', input.date, horse);
  return horseId;
}

/** The start of a foaling counts as an outcome, also while the foaling is in progress. */
async function assertNotAfterOutcome(
  { orm }: Session,
  date: IsoDate,
  { id, confirmedDate, closedDate }: Covering,
): Promise<void> {
  const [foaling] = await orm.select().from(foalings).where(eq(foalings.coveringId, id));
  const outcomeDates = [confirmedDate, closedDate, foaling && getLocalDate(foaling.startedAt)];
  const outcomeDate = outcomeDates.find((candidate) => candidate && candidate < date);
  if (outcomeDate) {
    throw new DomainError(
      'breeding:errors.afterOutcome',
      `Expected date of covering ${id} on or before ${outcomeDate}, received ${date}`,
      { field: 'date' },
    );
  }
}

/** Creates a covering, or updates the one with `coveringId`. Returns its id. */
export function saveCovering(database: Database, input: CoveringInput, coveringId?: string): Promise<string> {
  return database.write(async (session) => {
    const values = coveringInputSchema.parse(input);
    const storedCovering = coveringId === undefined ? null : await getCovering(session, coveringId);
    const mare = await getHorse(session, values.mareId);
    assertSex('mareId', mare, 'mare');
    assertBornBy('date', values.date, mare);
    assertNotInFuture('date', values.date, session.getToday());
    if (storedCovering) await assertNotAfterOutcome(session, values.date, storedCovering);

    const isTransfer = values.method === 'embryoTransfer';
    const stallionId = await resolvePartnerId(session, 'stallion', values, storedCovering);
    const donorMareId = isTransfer ? await resolvePartnerId(session, 'donorMare', values, storedCovering) : null;
    const id = await saveRow(session, coverings, coveringId, {
      ...(storedCovering ?? NO_OUTCOME),
      ...values,
      stallionId,
      stallionName: stallionId === null ? values.stallionName : null,
      donorMareId,
      donorMareName: isTransfer && donorMareId === null ? values.donorMareName : null,
      embryoAgeDays: isTransfer ? values.embryoAgeDays : null,
    });
    if (storedCovering) await updateFoalParents(session, storedCovering, await getCovering(session, id));
    await syncCoverings(session, values.mareId);
    return id;
  });
}

/** The coverings of one heat share a plan, so the items that the user added outlive any one of them. */
async function transferCustomPlanItems(session: Session, covering: Covering): Promise<void> {
  const target = (await listSameHeatCoverings(session, covering)).at(-1);
  if (!target) return;
  await session.orm
    .update(planItems)
    .set({ coveringId: target.id })
    .where(and(eq(planItems.coveringId, covering.id), isNull(planItems.templateKey)));
}

export function deleteCovering(database: Database, coveringId: string): Promise<void> {
  return database.write(async (session) => {
    const covering = await getCovering(session, coveringId);
    await assertHasNoFoaling(session, coveringId);
    await transferCustomPlanItems(session, covering);
    await deleteRow(session, coverings, coveringId);
    await syncCoverings(session, covering.mareId);
  });
}
