import { asc, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import type { BreedingHistory, CoveringDetail, PregnancyRecords } from '@/models/breeding/breedingHistory';
import type { Database, Session } from '@/storage/database';
import { getHorse } from '@/storage/repositories/horses/horses';
import { selectLinkedName } from '@/storage/repositories/horses/linkedName';
import { listMareExams } from '@/storage/repositories/season/mareExams';
import { requireRow } from '@/storage/rows';
import { coverings, foalings, heatCycles, horses, pregnancyNotes, pregnancyReadings } from '@/storage/schema';

import { getMareState } from './mareStates';

/** Lists the coverings that match `condition`, newest first. */
export function selectCoveringDetails({ orm }: Session, condition: SQL): Promise<CoveringDetail[]> {
  return orm
    .select({
      ...getTableColumns(coverings),
      mareName: horses.name,
      stallionName: selectLinkedName(coverings.stallionId, coverings.stallionName),
      donorMareName: selectLinkedName(coverings.donorMareId, coverings.donorMareName),
      foalingId: foalings.id,
      foalNames: sql<string | null>`(
        SELECT group_concat(coalesce(foals.name, births.foalName), ', ')
        FROM births LEFT JOIN horses AS foals ON foals.id = births.foalId WHERE births.foalingId = foalings.id
      )`,
    })
    .from(coverings)
    .innerJoin(horses, eq(horses.id, coverings.mareId))
    .leftJoin(foalings, eq(foalings.coveringId, coverings.id))
    .where(condition)
    .orderBy(desc(coverings.date));
}

export function getCoveringDetail(database: Database, coveringId: string): Promise<CoveringDetail> {
  return database.read(async (session) =>
    requireRow(await selectCoveringDetails(session, eq(coverings.id, coveringId)), coveringId),
  );
}

export function listStallionCoverings(database: Database, stallionId: string): Promise<CoveringDetail[]> {
  return database.read((session) => selectCoveringDetails(session, eq(coverings.stallionId, stallionId)));
}

export function getBreedingHistory(database: Database, mareId: string): Promise<BreedingHistory> {
  return database.read(async (session) => ({
    mareName: (await getHorse(session, mareId)).name,
    mareState: await getMareState(session, mareId),
    coverings: await selectCoveringDetails(session, eq(coverings.mareId, mareId)),
    heats: await session.orm
      .select()
      .from(heatCycles)
      .where(eq(heatCycles.mareId, mareId))
      .orderBy(desc(heatCycles.startDate)),
    exams: await listMareExams(session, mareId),
  }));
}

export function getPregnancyRecords(database: Database, coveringId: string): Promise<PregnancyRecords> {
  return database.read(async ({ orm }) => ({
    readings: await orm
      .select()
      .from(pregnancyReadings)
      .where(eq(pregnancyReadings.coveringId, coveringId))
      .orderBy(asc(pregnancyReadings.measuredAt)),
    notes: await orm.select().from(pregnancyNotes).where(eq(pregnancyNotes.coveringId, coveringId)),
  }));
}
