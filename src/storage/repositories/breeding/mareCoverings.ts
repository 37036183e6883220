import { eq, sql } from 'drizzle-orm';

import type { Covering } from '@/models/breeding/covering';
import { groupByHeat } from '@/models/breeding/coveringOutcomes';
import type { Session } from '@/storage/database';
import { coverings } from '@/storage/schema';

/** Lists the mare's coverings in order of entry, which decides between two coverings of one day. */
export function listMareCoverings({ orm }: Session, mareId: string): Promise<Covering[]> {
  return orm
    .select()
    .from(coverings)
    .where(eq(coverings.mareId, mareId))
    .orderBy(sql`rowid`);
}

/** Lists the other coverings of the covering's heat, in date order. */
export async function listSameHeatCoverings(session: Session, { id, mareId }: Covering): Promise<Covering[]> {
  const heats = groupByHeat(await listMareCoverings(session, mareId));
  const heat = heats.find((candidate) => candidate.some((covering) => covering.id === id)) ?? [];
  return heat.filter((covering) => covering.id !== id);
}
