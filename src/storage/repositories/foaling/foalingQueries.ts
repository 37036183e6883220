import { and, asc, desc, eq, getTableColumns, gte, inArray, isNull, or, type SQL } from 'drizzle-orm';

import { addCalendarDays } from '@/models/dates';
import type { FoalingDetail, FoalingWithBirths } from '@/models/foaling/foaling';
import { dismissInactiveMilestones, isFoalingActive } from '@/models/foaling/milestones';
import type { Database, Session } from '@/storage/database';
import { selectLinkedName } from '@/storage/repositories/horses/linkedName';
import { requireRow } from '@/storage/rows';
import { births, diaryEntries, foalings, horses } from '@/storage/schema';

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

/** Selects the ids of the mares and foals of `candidates` that are not archived. */
async function selectActiveHorseIds({ orm }: Session, candidates: readonly FoalingWithBirths[]): Promise<Set<string>> {
  const horseIds = candidates
    .flatMap((foaling) => [foaling.mareId, ...foaling.births.map(({ foalId }) => foalId)])
    .filter((id) => id !== null);
  const rows = await orm
    .select({ id: horses.id })
    .from(horses)
    .where(and(inArray(horses.id, horseIds), isNull(horses.archiveReason)));
  return new Set(rows.map(({ id }) => id));
}

/** Lists foalings in progress, and finished ones in which an unarchived horse still waits for a milestone. */
export function listActiveFoalings(database: Database): Promise<FoalingWithBirths[]> {
  return database.read(async (session) => {
    const isRecent = gte(foalings.endedAt, addCalendarDays(session.getToday(), -RECENT_DAYS));
    const candidates = await selectFoalings(
      session,
      or(eq(foalings.isFinished, false), and(eq(foalings.isFinished, true), isRecent)),
    );
    if (candidates.length === 0) return [];

    const activeHorseIds = await selectActiveHorseIds(session, candidates);
    return candidates
      .map((foaling) => dismissInactiveMilestones(foaling, activeHorseIds))
      .filter((foaling) => isFoalingActive(foaling, session.getNow()));
  });
}
