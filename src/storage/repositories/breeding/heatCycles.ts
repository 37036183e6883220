import { type HeatCycle, type HeatCycleInput, heatCycleInputSchema } from '@/models/breeding/heatCycle';
import { assertNotInFuture } from '@/models/validation';
import type { Database } from '@/storage/database';
import { getHorse } from '@/storage/repositories/horses/horses';
import { deleteRow, getRow, saveRow } from '@/storage/rows';
import { heatCycles } from '@/storage/schema';

import { assertBornBy, assertSex } from './breedingChecks';

export function getHeatCycle(database: Database, heatId: string): Promise<HeatCycle> {
  return getRow(database, heatCycles, heatId);
}

export function saveHeatCycle(database: Database, input: HeatCycleInput, heatId?: string): Promise<string> {
  return database.write(async (session) => {
    const values = heatCycleInputSchema.parse(input);
    const mare = await getHorse(session, values.mareId);
    assertSex('mareId', mare, 'mare');
    assertBornBy('startDate', values.startDate, mare);
    assertNotInFuture('startDate', values.startDate, session.getToday());
    return saveRow(session, heatCycles, heatId, values);
  });
}

export function deleteHeatCycle(database: Database, heatId: string): Promise<void> {
  return deleteRow(database, heatCycles, heatId);
}
