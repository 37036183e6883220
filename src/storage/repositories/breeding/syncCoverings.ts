import { getCoveringStatus } from '@/models/breeding/covering';
import { applyImpliedOutcomes } from '@/models/breeding/coveringOutcomes';
import { DomainError } from '@/models/DomainError';
import type { Session } from '@/storage/database';
import { syncPregnancyPlans } from '@/storage/repositories/care/syncPlans';
import { saveRow } from '@/storage/rows';
import { coverings } from '@/storage/schema';

import { listMareCoverings } from './mareCoverings';

/** Updates everything that derives from the mare's coverings. Every change to a covering ends with this call. */
export async function syncCoverings(session: Session, mareId: string): Promise<void> {
  const storedCoverings = await listMareCoverings(session, mareId);
  const confirmedCount = storedCoverings.filter(({ pregnancyState }) => pregnancyState === 'confirmed').length;
  if (confirmedCount > 1) {
    throw new DomainError(
      'breeding:errors.otherPregnancyConfirmed',
      `Expected at most 1 confirmed covering for mare ${mareId}, found ${confirmedCount}`,
    );
  }

  const storedStatuses = new Map(storedCoverings.map((covering) => [covering.id, getCoveringStatus(covering)]));
  for (const { id, ...values } of applyImpliedOutcomes(storedCoverings)) {
    if (getCoveringStatus(values) !== storedStatuses.get(id)) await saveRow(session, coverings, id, values);
  }
  await syncPregnancyPlans(session, mareId);
}
