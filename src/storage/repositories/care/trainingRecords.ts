import { type TrainingRecord, type TrainingRecordInput, trainingRecordInputSchema } from '@/models/care/trainingRecord';
import type { Database } from '@/storage/database';
import { deleteRow, getRow } from '@/storage/rows';
import { trainingRecords } from '@/storage/schema';

import { listDatedRecords, saveDatedRecord } from './datedRecords';

export function getTrainingRecord(database: Database, recordId: string): Promise<TrainingRecord> {
  return getRow(database, trainingRecords, recordId);
}

/** Returns the values of a new record: today, with the type and duration of the horse's last one. */
export function getTrainingDefaults(database: Database, horseId: string): Promise<TrainingRecordInput> {
  return database.read(async (session) => {
    const [last] = await listDatedRecords(session, trainingRecords, horseId, 1);
    const { type = 'riding', customName = null, durationMin = null } = last ?? {};
    return { horseId, date: session.getToday(), type, customName, durationMin, notes: '' };
  });
}

/** Lists the horse's training records, newest first. */
export function listTrainingRecords(database: Database, horseId: string): Promise<TrainingRecord[]> {
  return listDatedRecords(database, trainingRecords, horseId);
}

export function saveTrainingRecord(database: Database, input: TrainingRecordInput, recordId?: string): Promise<string> {
  return database.write((session) => {
    const values = trainingRecordInputSchema.parse(input);
    const customName = values.type === 'other' ? values.customName : null;
    return saveDatedRecord(session, trainingRecords, recordId, { ...values, customName });
  });
}

export function deleteTrainingRecord(database: Database, recordId: string): Promise<void> {
  return deleteRow(database, trainingRecords, recordId);
}
