import { eq } from 'drizzle-orm';

import { type FoalOverview, getFullBirthDate } from '@/models/care/foalOverview';
import { listMetricValues, type MetricValue } from '@/models/care/measurement';
import { markOverdueAsElapsed } from '@/models/care/planSchedule';
import type { Database, Session } from '@/storage/database';
import { getFoaling } from '@/storage/repositories/foaling/foalingQueries';
import { getHorse } from '@/storage/repositories/horses/horses';
import { births, handlingNotes } from '@/storage/schema';

import { listDatedRecords } from './datedRecords';
import { listMeasurements } from './measurements';
import { listPlanItems } from './planItems';

async function listWeights(session: Session, horseId: string): Promise<MetricValue[]> {
  return listMetricValues(await listMeasurements(session, horseId), 'weightKg');
}

export function getFoalOverview(database: Database, foalId: string): Promise<FoalOverview> {
  return database.read(async (session) => {
    const foal = await getHorse(session, foalId);
    const { damId, twinOfId } = foal;
    const [birth] = await session.orm
      .select({ foalingId: births.foalingId })
      .from(births)
      .where(eq(births.foalId, foalId));
    const damWeights = damId === null ? [] : await listWeights(session, damId);
    const planItems = await listPlanItems(session, { horseId: foalId, coveringId: null });
    return {
      birthDate: getFullBirthDate(foal),
      weights: await listWeights(session, foalId),
      matureWeightKg: damWeights.at(-1)?.value ?? null,
      planItems: foal.archiveDate === null ? planItems : markOverdueAsElapsed(planItems, session.getToday()),
      handlingNotes: await listDatedRecords(session, handlingNotes, foalId),
      foaling: birth ? await getFoaling(session, birth.foalingId) : null,
      twin: twinOfId === null ? null : await getHorse(session, twinOfId),
    };
  });
}
