import { type Measurement, type MeasurementInput, measurementInputSchema } from '@/models/care/measurement';
import type { Database } from '@/storage/database';
import { deleteRow, getRow } from '@/storage/rows';
import { measurements } from '@/storage/schema';

import { listDatedRecords, saveDatedRecord } from './datedRecords';

export function getMeasurement(database: Database, measurementId: string): Promise<Measurement> {
  return getRow(database, measurements, measurementId);
}

/** Lists the horse's measurements, newest first. */
export function listMeasurements(database: Database, horseId: string): Promise<Measurement[]> {
  return listDatedRecords(database, measurements, horseId);
}

export function saveMeasurement(database: Database, input: MeasurementInput, measurementId?: string): Promise<string> {
  return database.write((session) =>
    saveDatedRecord(session, measurements, measurementId, measurementInputSchema.parse(input)),
  );
}

export function deleteMeasurement(database: Database, measurementId: string): Promise<void> {
  return deleteRow(database, measurements, measurementId);
}
