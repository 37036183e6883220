import { and, asc, desc, eq, getTableColumns, gte, inArray, or, type SQL } from 'drizzle-orm';

import { addCalendarDays } from '@/models/dates';
import type { FoalingDetail, FoalingWithBirths } from '@/models/foaling/foaling';
import { isFoalingActive } from '@/models/foaling/milestones';
import type { Database, Session } from '@/storage/database';
import { selectLinkedName } from '@/storage/repositories/horses/linkedName';
import { requireRow } from '@/storage/rows';
import { births, diaryEntries, foalings } from '@/storage/schema';

/** Exceeds the one day of timers in every time zone. */
const RECENT_DAYS = 3;

async function selectFoalings({ orm }: Session, condition: SQL | undefined): Promise<FoalingWithBirths[]> {
  const foalingRows = await orm
    .select({ ...getTableColumns(foalings), mareName: selectLinkedName(foalings.mareId, foalings.mareName) })
    .from(foalings)
    .where(condition)
    .orderBy(desc(foalings.startedAt));
  if (foalingRows.length === 0) return [];

  const foalingIds = foalingRows.map(({ id }) => id);
  const birthRows = await orm
    .select({ ...getTableColumns(births), foalName: selectLinkedName(births.foalId, births.foalName) })
    .from(births)
    .where(inArray(births.foalingId, foalingIds))
    .orderBy(asc(births.position));
  return foalingRows.map((foaling) => ({
    ...foaling,
    births: birthRows.filter(({ foalingId }) => foalingId === foaling.id),
  }));
}

export function getFoaling(database: Database, foalingId: string): Promise<FoalingDetail> {
  return database.read(async (session) => ({
    ...requireRow(await selectFoalings(session, eq(foalings.id, foalingId)), foalingId),
    diary: await session.orm
      .select()
      .from(diaryEntries)
      .where(eq(diaryEntries.foalingId, foalingId))
      .orderBy(desc(diaryEntries.time)),
  }));
}

/** Lists foalings in progress, and finished ones that still wait for a milestone. */
export function listActiveFoalings(database: Database): Promise<FoalingWithBirths[]> {
  return database.read(async (session) => {
    const isRecent = gte(foalings.endedAt, addCalendarDays(session.getToday(), -RECENT_DAYS));
    const candidates = await selectFoalings(
      session,
      or(eq(foalings.isFinished, false), and(eq(foalings.isFinished, true), isRecent)),
    );
    return candidates.filter((foaling) => isFoalingActive(foaling, session.getNow()));
  });
}
