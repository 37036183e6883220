import { eq } from 'drizzle-orm';

import type { Covering } from '@/models/breeding/covering';
import type { HorseInput } from '@/models/horses/horse';
import type { Session } from '@/storage/database';
import { saveHorse } from '@/storage/repositories/horses/horses';
import { births, foalings, horses } from '@/storage/schema';

/** After an embryo transfer the foal's dam is the donor, not the mare that carried it. */
export function getFoalParents(covering: Covering): Pick<HorseInput, 'sireId' | 'sireName' | 'damId' | 'damName'> {
  const isTransfer = covering.method === 'embryoTransfer';
  return {
    sireId: covering.stallionId,
    sireName: covering.stallionName,
    damId: isTransfer ? covering.donorMareId : covering.mareId,
    damName: covering.donorMareName,
  };
}

/** Passes a corrected stallion or donor on to the foals that were born from the covering. */
export async function updateFoalParents(session: Session, oldCovering: Covering, newCovering: Covering): Promise<void> {
  const parents = getFoalParents(newCovering);
  if (JSON.stringify(parents) === JSON.stringify(getFoalParents(oldCovering))) return;

  const rows = await session.orm
    .select({ foal: horses })
    .from(foalings)
    .innerJoin(births, eq(births.foalingId, foalings.id))
    .innerJoin(horses, eq(horses.id, births.foalId))
    .where(eq(foalings.coveringId, newCovering.id));
  for (const { foal } of rows) await saveHorse(session, { ...foal, ...parents }, foal.id);
}
