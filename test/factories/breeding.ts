import type { CoveringInput } from '@/models/breeding/covering';
import { addCalendarDays } from '@/models/dates';
import type { BirthChanges } from '@/models/foaling/foaling';
import type { Database } from '@/storage/database';
import { confirmCovering } from '@/storage/repositories/breeding/coveringOutcomes';
import { getCovering, getCoveringDefaults, saveCovering } from '@/storage/repositories/breeding/coverings';
import { saveHeatCycle } from '@/storage/repositories/breeding/heatCycles';
import { finishFoaling, type FoalNameFormatter } from '@/storage/repositories/foaling/finishFoaling';
import { getFoaling } from '@/storage/repositories/foaling/foalingQueries';
import { setFoalCount, startFoaling, updateBirth } from '@/storage/repositories/foaling/foalings';
import { getHorse } from '@/storage/repositories/horses/horses';

import { createTestDevice } from '../testDevice';
import { insertMare, insertStallion } from './horses';

export const formatTestFoalName: FoalNameFormatter = ({ damName, year }) => `${damName} ${year}`;

/** Converts a local time such as `2026-01-23T02:14`. */
export function parseLocalTime(localTime: string) {
  return new Date(localTime).toISOString();
}

export function insertHeat(database: Database, mareId: string, startDate: string) {
  return saveHeatCycle(database, { mareId, startDate, notes: '' });
}

/** Without `stallionId`, uses the mare's last stallion or creates the external stallion Comet. */
export async function insertCovering(
  database: Database,
  values: Partial<CoveringInput> & { mareId: string; date: string },
) {
  const defaults = await getCoveringDefaults(database, values.mareId);
  return getCovering(database, await saveCovering(database, { ...defaults, stallionName: 'Comet', ...values }));
}

/** Inserts Bella, confirmed in foal to the external stallion Comet. By default she is due on 4 February 2026. */
export async function insertPregnancy(database: Database, date = '2025-03-01') {
  const mare = await insertMare(database, { breedCode: 'hanoverian' });
  const stallion = await insertStallion(database, { isExternal: true });
  const { id: coveringId } = await insertCovering(database, { mareId: mare.id, stallionId: stallion.id, date });
  await confirmCovering(database, { coveringId, confirmedDate: addCalendarDays(date, 16) });
  return { mare, stallion, covering: await getCovering(database, coveringId) };
}

/** Returns a device with Bella in her foaling window, at 03:00 on 23 January 2026. */
export async function createMareAtTerm() {
  const device = await createTestDevice('2026-01-23T03:00');
  return { ...device, coveringId: (await insertPregnancy(device.database)).covering.id };
}

/** Starts a live foaling with one or two births. By default each is a filly, born now. */
export async function insertFoaling(database: Database, coveringId: string, births: BirthChanges[] = [{}]) {
  const foalingId = await startFoaling(database, coveringId);
  if (births.length === 2) await setFoalCount(database, foalingId, 2);
  const { startedAt, births: storedBirths } = await getFoaling(database, foalingId);
  for (const [index, { id }] of storedBirths.entries())
    await updateBirth(database, id, { bornAt: startedAt, sex: 'mare', ...births[index] });
  return getFoaling(database, foalingId);
}

export async function insertFinishedFoaling(database: Database, coveringId: string, births?: BirthChanges[]) {
  const { id } = await insertFoaling(database, coveringId, births);
  const foalIds = await finishFoaling(database, id, formatTestFoalName);
  return {
    foaling: await getFoaling(database, id),
    foals: await Promise.all(foalIds.map((foalId) => getHorse(database, foalId))),
  };
}
