import { and, eq, ne } from 'drizzle-orm';

import {
  type Covering,
  type CoveringStatus,
  getCoveringStatus,
  type NegativeOutcome,
  type OutcomeInput,
  outcomeInputSchema,
} from '@/models/breeding/covering';
import {
  assertNotBeforeCovering,
  type CoveringOutcome,
  getPreviousOutcome,
  hasOwnOutcome,
  NO_OUTCOME,
} from '@/models/breeding/coveringOutcomes';
import type { IsoDate } from '@/models/dates';
import { DomainError } from '@/models/DomainError';
import { assertNotInFuture, dateSchema } from '@/models/validation';
import type { Database, Session } from '@/storage/database';
import { updateRow } from '@/storage/rows';
import { coverings } from '@/storage/schema';

import { assertHasNoFoaling } from './breedingChecks';
import { getCovering } from './coverings';
import { syncCoverings } from './syncCoverings';

interface Confirmation {
  coveringId: string;
  confirmedDate: IsoDate;
  /** What became of the mare's other confirmed pregnancy. Required when there is one. */
  otherPregnancyOutcome?: NegativeOutcome;
}

export async function setCoveringOutcome(
  session: Session,
  covering: Covering,
  outcome: CoveringOutcome,
): Promise<void> {
  await updateRow(session, coverings, covering.id, outcome);
  await syncCoverings(session, covering.mareId);
}

/** A covering without an outcome of its own accepts any outcome. */
export function assertStatusIsOneOf(covering: Covering, expectedStatuses: readonly CoveringStatus[]): void {
  const status = getCoveringStatus(covering);
  if (hasOwnOutcome(covering) && !expectedStatuses.includes(status)) {
    throw new DomainError(
      'breeding:errors.outcomeAlreadyRecorded',
      `Expected status ${expectedStatuses.join(' or ')} for covering ${covering.id}, received "${status}"`,
    );
  }
}

function getClosedOutcome(
  { confirmedDate }: Covering,
  closeReason: NegativeOutcome,
  { date, note }: OutcomeInput,
): CoveringOutcome {
  return { ...NO_OUTCOME, pregnancyState: 'lost', confirmedDate, closeReason, closedDate: date, closeNote: note };
}

export function findOtherPregnancy(database: Database, { id, mareId }: Covering): Promise<Covering | null> {
  return database.read(async ({ orm }) => {
    const [other] = await orm
      .select()
      .from(coverings)
      .where(and(eq(coverings.mareId, mareId), eq(coverings.pregnancyState, 'confirmed'), ne(coverings.id, id)));
    return other ?? null;
  });
}

export function confirmCovering(
  database: Database,
  { coveringId, confirmedDate, otherPregnancyOutcome }: Confirmation,
): Promise<void> {
  return database.write(async (session) => {
    const covering = await getCovering(session, coveringId);
    assertStatusIsOneOf(covering, ['confirmed']);
    assertNotInFuture('date', dateSchema.parse(confirmedDate), session.getToday());
    assertNotBeforeCovering('date', confirmedDate, covering);

    const other = await findOtherPregnancy(session, covering);
    if (other && otherPregnancyOutcome) {
      await assertHasNoFoaling(session, other.id);
      // The exact end is unknown. It had happened by the new covering, and not before its own confirmation.
      const date = other.confirmedDate && other.confirmedDate > covering.date ? other.confirmedDate : covering.date;
      await updateRow(session, coverings, other.id, getClosedOutcome(other, otherPregnancyOutcome, { date, note: '' }));
    }
    await setCoveringOutcome(session, covering, { ...NO_OUTCOME, pregnancyState: 'confirmed', confirmedDate });
  });
}

/** Records "not in foal" or a lost pregnancy, or corrects the date and note of that outcome. */
export function closeCovering(
  database: Database,
  { coveringId, closeReason, ...input }: OutcomeInput & { coveringId: string; closeReason: NegativeOutcome },
): Promise<void> {
  return database.write(async (session) => {
    const values = outcomeInputSchema.parse(input);
    const covering = await getCovering(session, coveringId);
    assertStatusIsOneOf(covering, closeReason === 'pregnancyLoss' ? ['confirmed', closeReason] : [closeReason]);
    await assertHasNoFoaling(session, coveringId);
    assertNotInFuture('date', values.date, session.getToday());
    assertNotBeforeCovering('date', values.date, covering);
    if (covering.confirmedDate !== null && values.date < covering.confirmedDate) {
      const message = `Expected date on or after confirmedDate ${covering.confirmedDate}, received ${values.date}`;
      throw new DomainError('breeding:errors.beforeConfirmation', message, { field: 'date' });
    }
    await setCoveringOutcome(session, covering, getClosedOutcome(covering, closeReason, values));
  });
}

/** Undoes the covering's last state change. `foaled` is undone by deleting the foaling. */
export function undoCoveringOutcome(database: Database, coveringId: string): Promise<void> {
  return database.write(async (session) => {
    const covering = await getCovering(session, coveringId);
    await assertHasNoFoaling(session, coveringId);
    await setCoveringOutcome(session, covering, getPreviousOutcome(covering));
  });
}
